create table plans (
  id uuid primary key,
  group_id uuid not null references groups,
  name text not null,
  price_cents int not null,
  period_days int not null,
  created_at timestamptz not null,
  ended_at timestamptz
);
create index on plans (group_id);

create table listings (
  id uuid primary key,
  group_id uuid not null references groups,
  author_id uuid not null references users,
  kind text not null check (kind in ('tournament', 'competition', 'membership', 'other')),
  plan_id uuid references plans,
  title text not null,
  description text not null default '',
  price_cents int not null default 0,
  capacity int,
  -- Spots that are confirmed or held.
  taken_count int not null default 0,
  registration_deadline timestamptz not null,
  starts_at timestamptz not null,
  time_zone text not null,
  utc_offset_minutes int not null,
  deadline_utc_offset_minutes int not null default 0,
  venue_label text,
  lat float8,
  lng float8,
  status text not null default 'open' check (status in ('open', 'closed', 'cancelled')),
  revision int not null default 0,
  created_at timestamptz not null,
  updated_at timestamptz not null
);
create index on listings (group_id, starts_at, id);
create index on listings (registration_deadline) where status = 'open';

create table registrations (
  id uuid primary key,
  listing_id uuid not null references listings,
  group_id uuid not null,
  user_id uuid not null references users,
  quantity int not null default 1,
  -- The price of one spot when it was held.
  price_cents int not null default 0,
  payment_id uuid,
  status text not null check (status in ('pending_payment', 'confirmed', 'cancelled', 'refunded')),
  -- How many of the person's holds in a row went unpaid before this one.
  unpaid_holds int not null default 0,
  -- Cleared by paying, so a cancelled row that has it was an unpaid hold.
  hold_expires_at timestamptz,
  remind_at timestamptz,
  created_at timestamptz not null
);
create index on registrations (listing_id, user_id);
create unique index on registrations (listing_id, user_id)
  where status in ('pending_payment', 'confirmed');
create index on registrations (user_id);
create index on registrations (remind_at) where remind_at is not null;

create table experiences (
  id uuid primary key,
  group_id uuid not null references groups,
  host_id uuid not null references users,
  title text not null,
  description text not null default '',
  format text not null check (format in ('group', 'one_to_one')),
  price_cents int not null default 0,
  duration_min int not null,
  time_zone text not null,
  venue_label text,
  lat float8,
  lng float8,
  created_at timestamptz not null,
  ended_at timestamptz
);
create index on experiences (group_id);

create table slots (
  id uuid primary key,
  experience_id uuid not null references experiences,
  group_id uuid not null,
  starts_at timestamptz not null,
  utc_offset_minutes int not null,
  capacity int not null,
  -- Spots that are confirmed or held.
  booked_count int not null default 0,
  -- Rises with every edit of it or its experience, for calendars.
  revision int not null default 0,
  cancelled_at timestamptz
);
create index on slots (experience_id, starts_at);

create table bookings (
  id uuid primary key,
  slot_id uuid not null references slots,
  group_id uuid not null,
  user_id uuid not null references users,
  quantity int not null default 1,
  -- The price of one spot when it was held.
  price_cents int not null default 0,
  payment_id uuid,
  status text not null check (status in ('pending_payment', 'confirmed', 'cancelled', 'refunded')),
  -- How many of the person's holds in a row went unpaid before this one.
  unpaid_holds int not null default 0,
  -- Cleared by paying, so a cancelled row that has it was an unpaid hold.
  hold_expires_at timestamptz,
  remind_at timestamptz,
  created_at timestamptz not null
);
create index on bookings (slot_id, user_id);
create unique index on bookings (slot_id, user_id) where status in ('pending_payment', 'confirmed');
create index on bookings (user_id);
create index on bookings (remind_at) where remind_at is not null;
