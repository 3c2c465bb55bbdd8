-- A deleted account keeps its row, emptied, so that its payments and messages keep an author.
create table users (
  id uuid primary key default gen_random_uuid(),
  email text unique,
  display_name text not null default '',
  -- The name as searches compare it.
  folded_name text not null default '',
  photo_url text,
  interests text[] not null default '{}',
  home_lat float8,
  home_lng float8,
  home_label text,
  radius_km int not null default 25,
  created_at timestamptz not null,
  suspended_at timestamptz,
  deleted_at timestamptz
);

create table sessions (
  token_hash text collate "C" primary key,
  user_id uuid not null references users,
  expires_at timestamptz not null
);
create index on sessions (user_id);
create index on sessions (expires_at);

create table sign_in_codes (
  email text primary key,
  code_hash text,
  tries int not null default 0,
  expires_at timestamptz not null
);
