-- Pictures live here so that every server process can serve them, and backups include them.
create table uploads (
  url text primary key,
  -- Null for a group's cover that has outlived the account which uploaded it.
  user_id uuid references users,
  large bytea not null,
  small bytea not null,
  created_at timestamptz not null
);
create index on uploads (user_id);
-- JPEG does not compress further.
alter table uploads alter large set storage external, alter small set storage external;

create index on users (photo_url) where photo_url is not null;
create index on groups (cover_url) where cover_url is not null;
