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
  status text not null check (status in ('active', 'pending', 'expired', 'removed')),
  muted boolean not null default false,
  note text,
  expires_at timestamptz,
  joined_at timestamptz not null,
  primary key (group_id, user_id)
);
create index on memberships (user_id);
create unique index on memberships (group_id) where role = 'owner';
