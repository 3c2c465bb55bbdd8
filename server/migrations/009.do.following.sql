-- When each person last looked at Following.
create table feed_visits (
  user_id uuid primary key references users,
  seen_at timestamptz not null
);

-- Following steps from series to series, and so never reads the dates that it does not show.
create index on events (group_id, series_id, starts_at, id) where status = 'scheduled';
create index on listings (group_id, starts_at, id) where status = 'open';

-- The secret is kept readable, since its owner may ask for the address again.
create table calendar_secrets (
  user_id uuid primary key references users,
  secret text collate "C" not null unique
);
