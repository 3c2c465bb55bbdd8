-- A group's chat row is locked while a message is stored, so `seq` is also the order of commits.
create table chats (
  group_id uuid primary key references groups,
  last_seq int not null
);

-- A deleted message keeps its row, emptied, so that a late repeat of it is not stored again.
create table messages (
  group_id uuid not null references groups,
  seq int not null,
  id uuid not null unique,
  sender_id uuid not null references users,
  client_id text,
  body text not null,
  image_url text,
  created_at timestamptz not null,
  deleted_at timestamptz,
  primary key (group_id, seq),
  unique (sender_id, group_id, client_id)
);
create index on messages (created_at);
create index on messages (image_url) where image_url is not null;

create table posts (
  id uuid primary key,
  group_id uuid not null references groups,
  author_id uuid not null references users,
  body text not null,
  pinned boolean not null default false,
  created_at timestamptz not null
);
create index on posts (group_id, pinned, created_at, id);
create index on posts (author_id);

create table comments (
  id uuid primary key,
  post_id uuid not null references posts,
  group_id uuid not null references groups,
  author_id uuid not null references users,
  body text not null,
  created_at timestamptz not null
);
create index on comments (post_id, created_at, id);
create index on comments (author_id);

create table email_blasts (
  id uuid primary key,
  group_id uuid not null references groups,
  sender_id uuid not null references users,
  subject text not null,
  body text not null,
  recipient_count int not null default 0,
  failed_count int not null default 0,
  created_at timestamptz not null
);
create index on email_blasts (group_id, created_at, id);

-- The recipients who are still to be mailed. Their addresses are read when the mail goes out.
create table email_deliveries (
  id bigint generated always as identity primary key,
  blast_id uuid not null references email_blasts,
  group_id uuid not null,
  user_id uuid not null,
  attempts int not null default 0,
  due_at timestamptz not null
);
create index on email_deliveries (due_at);
create index on email_deliveries (blast_id);

create table blocks (
  blocker_id uuid not null references users,
  blocked_id uuid not null references users,
  primary key (blocker_id, blocked_id)
);
create index on blocks (blocked_id);

-- A report holds no copy of what it is about, so deleted words are gone from it too.
create table reports (
  id uuid primary key,
  reporter_id uuid not null references users,
  group_id uuid references groups,
  target_type text not null check (target_type in ('message', 'post', 'comment', 'person', 'group')),
  target_id uuid not null,
  -- Who wrote it, or who is reported. A group has nobody.
  person_id uuid references users,
  reason text not null,
  note text not null,
  created_at timestamptz not null,
  closed_at timestamptz
);
create index on reports (group_id, created_at, id) where closed_at is null;
create index on reports (target_id) where closed_at is null;
create index on reports (reporter_id);
