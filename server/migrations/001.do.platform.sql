create table installation (
  only_row boolean primary key default true check (only_row),
  mode text not null check (mode in ('demo', 'live')),
  clock_offset_ms bigint not null default 0,
  -- Signs links, such as the ones that unsubscribe.
  secret text not null default gen_random_uuid()::text || gen_random_uuid()::text
);

create table outbox (
  id bigint generated always as identity primary key,
  recipient text not null,
  message jsonb not null,
  attempts int not null default 0,
  due_at timestamptz not null,
  expires_at timestamptz not null
);
create index on outbox (due_at);

-- Where the demo delivers its mail. It stays empty on a live server.
create table demo_mailbox (
  id bigint generated always as identity primary key,
  recipient text not null,
  message jsonb not null,
  sent_at timestamptz not null
);
create index on demo_mailbox (recipient, id);

-- An instant as the API writes it, for use inside JSON.
create function iso(instant timestamptz) returns text language sql stable
return to_char(instant at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');
