create table notification_prefs (
  user_id uuid primary key references users,
  new_events boolean not null default true,
  chat boolean not null default true,
  board boolean not null default true,
  reminders boolean not null default true,
  receipts boolean not null default true
);

create table notifications (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null,
  kind text not null,
  title text not null,
  body text not null,
  link text not null,
  group_id uuid,
  event_id uuid,
  read_at timestamptz,
  created_at timestamptz not null
);
create index on notifications (user_id, created_at);
