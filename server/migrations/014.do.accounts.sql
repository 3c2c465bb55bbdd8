-- One row for each sign-in mail that has not been used, so that an address may have several.
alter table sign_in_codes
  drop constraint sign_in_codes_pkey,
  add id uuid primary key default gen_random_uuid(),
  add link_hash text,
  add return_to text,
  add sent_at timestamptz;
delete from sign_in_codes where code_hash is null or tries >= 5;
update sign_in_codes set sent_at = expires_at - interval '10 minutes';
alter table sign_in_codes alter sent_at set not null, drop tries;
create index on sign_in_codes (email);

-- One row for each open code that a wrong guess was compared with.
create table sign_in_misses (
  email_hash text not null,
  network_hash text not null,
  code_id uuid not null,
  missed_at timestamptz not null
);
create index on sign_in_misses (email_hash);

-- An address that a provider gives for one of its accounts, but does not vouch for. It has a
-- ticket until a mailed code proves it.
create table provider_addresses (
  email text not null,
  issuer text not null,
  subject text not null,
  ticket_hash text,
  claimed_at timestamptz not null,
  primary key (email, issuer, subject)
);

-- A picture at a smaller width, made when it is first asked for.
create table upload_widths (
  url text not null references uploads on delete cascade,
  size text not null,
  width int not null,
  bytes bytea not null,
  primary key (url, size, width)
);
alter table upload_widths alter bytes set storage external;
