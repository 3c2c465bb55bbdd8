-- A deleted group keeps its row, so that its payments and cancelled events stay readable.
create table groups (
  id uuid primary key,
  owner_id uuid not null references users,
  name text not null,
  -- The name as searches compare it.
  folded_name text not null,
  description text not null,
  activity_types text[] not null,
  lat float8,
  lng float8,
  city text not null,
  cover_url text,
  visibility text not null check (visibility in ('public', 'private')),
  currency text not null,
  member_count int not null default 0,
  payout_account_id text,
  created_at timestamptz not null,
  deleted_at timestamptz
) with (fillfactor = 90);

create table memberships (
  group_id uuid not null references groups,
  user_id uuid not null references users,
  id uuid not null default gen_random_uuid(),
  role text not null default 'member' check (role in ('owner', 'admin', 'member')),
  tier text not null default 'free' check (tier in ('free', 'paid')),
  -- 'none' is someone who left, was declined or was let back. The row keeps their paid time.
  status text not null check (status in ('active', 'pending', 'expired', 'removed', 'none')),
  muted boolean not null default false,
  note text,
  expires_at timestamptz,
  joined_at timestamptz not null,
  -- The person's, so that searching a large group does not look up each of its people.
  folded_name text not null,
  -- Orders the people of a group so that each list of them is one range of one index.
  section smallint not null generated always as (
    case when role = 'owner' then 0 when role = 'admin' then 1
      when status in ('active', 'expired') then 2
      when status = 'pending' then 3 when status = 'removed' then 4 else 5 end) stored,
  primary key (group_id, user_id),
  check (role = 'member' or status in ('active', 'expired'))
);
create index on memberships (user_id);
create index on memberships (group_id, section, joined_at, user_id);
create index on memberships (expires_at) where tier = 'paid';
create unique index on memberships (group_id) where role = 'owner';

create function copy_folded_name() returns trigger language plpgsql as $$
begin
  new.folded_name := (select folded_name from users where id = new.user_id);
  return new;
end $$;
create trigger name_on_insert before insert on memberships
for each row execute function copy_folded_name();

create table invites (
  id uuid primary key,
  group_id uuid not null references groups,
  code text not null unique,
  author_id uuid not null references users,
  joined_count int not null default 0,
  created_at timestamptz not null,
  revoked_at timestamptz
);
create index on invites (group_id, created_at, id);
