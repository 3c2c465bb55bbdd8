#!/bin/sh
# Makes the database, and puts the settings, the units and Caddy's site in their places.
# It may be run again: settings and a site that are there already are kept.
set -eu
cd "$(dirname "$0")"

settings=/etc/activity-group-events.env
site=/etc/caddy/activity-group-events.caddy

stop() { echo "$1" >&2; exit 1; }
as_postgres() { runuser -u postgres -- env --chdir=/ psql -XqAt -v ON_ERROR_STOP=1; }

name=$(echo "${1:-}" | tr A-Z a-z | sed -E 's,^https?://,,; s,/$,,')
echo "$name" | grep -Eqx '[a-z0-9.-]+' || stop "Give the name that people will open: sh $0 clubs.example.com"
[ "$(id -u)" = 0 ] || stop 'Run this as root.'
[ -f /etc/caddy/Caddyfile ] || stop 'Caddy is missing. Run "apt install caddy".'

if [ ! -e $settings ]; then
  port=$(echo 'show port' | as_postgres) || stop 'PostgreSQL does not answer. Run "systemctl start postgresql".'
  [ -z "$(echo "select 1 from pg_roles where rolname = 'clubs'" | as_postgres)" ] ||
    stop "PostgreSQL has a user named clubs already. Write $settings yourself, and run this again."
  password=$(od -An -N16 -tx1 /dev/urandom | tr -d ' ')
  as_postgres <<SQL
create user clubs password '$password';
create database clubs owner clubs template template0 encoding 'UTF8' locale 'C.UTF-8';
SQL
  # The script goes to sed as input, since every user can read a command line.
  echo "s/clubs.example.com/$name/; s/PASSWORD/$password/; s/:5432/:$port/" |
    (umask 077 && sed -f - activity-group-events.env >$settings)
fi

[ -e $site ] || (umask 022 && sed "s/clubs.example.com/$name/" Caddyfile >$site)
grep -qxF "import $site" /etc/caddy/Caddyfile || printf '\nimport %s\n' $site >>/etc/caddy/Caddyfile

install -m 644 ./*.service ./*.timer /etc/systemd/system/
systemctl enable activity-group-events.service activity-group-events-backup.timer
systemctl start activity-group-events-backup.timer

echo "Done. Next, fill in the mail settings: nano $settings"
