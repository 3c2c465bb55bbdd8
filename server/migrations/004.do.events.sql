create table events (
  id uuid primary key,
  group_id uuid not null references groups,
  series_id uuid,
  author_id uuid not null references users,
  title text not null,
  description text not null default '',
  activity_type text not null,
  starts_at timestamptz not null,
  ends_at timestamptz not null,
  time_zone text not null,
  utc_offset_minutes int not null,
  end_utc_offset_minutes int not null,
  venue_label text not null,
  lat float8,
  lng float8,
  capacity int,
  max_plus_ones int not null default 0,
  price_cents int not null default 0,
  venue_fee_cents int,
  rsvp_opens_at timestamptz,
  rsvp_closes_at timestamptz not null,
  refund_until timestamptz not null,
  status text not null default 'scheduled' check (status in ('scheduled', 'cancelled', 'finished')),
  -- The organizer's note with the last change or the cancellation.
  note text,
  -- Spots that are going or held, the held among them, and RSVPs that are waiting.
  rsvp_count int not null default 0,
  held_count int not null default 0,
  waitlist_count int not null default 0,
  -- The names and photos of the first few going.
  going json not null default '[]',
  -- Rises with every change, the queue's included; `revision` rises only with edits.
  version int not null default 0,
  revision int not null default 0,
  last_place bigint not null default 0,
  -- When the start or the venue's position last changed.
  moved_at timestamptz,
  -- The next of: RSVPs open, the reminder, the end. Null once cancelled or finished.
  due_at timestamptz,
  -- Up to when those milestones have been dealt with.
  handled_until timestamptz not null,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  -- Set when it was cancelled with nobody on it: then only calendars still show it.
  deleted_at timestamptz
) with (fillfactor = 90);
create index on events (group_id, starts_at, id);
create index on events (series_id, starts_at) where series_id is not null;
create index on events (due_at) where due_at is not null;

-- One row for each person and event. Cancelling keeps it, and a later RSVP reuses it.
create table rsvps (
  event_id uuid not null references events,
  -- The user's id, or one of its own for a named guest.
  person_id uuid not null,
  id uuid not null default gen_random_uuid(),
  group_id uuid not null,
  user_id uuid references users,
  guest_name text,
  status text not null check (status in ('going', 'pending_payment', 'waitlist', 'cancelled')),
  plus_ones int not null default 0,
  -- The order of the queue. It has gaps; positions are counted when they are read.
  place bigint not null,
  promote_until timestamptz,
  hold_expires_at timestamptz,
  -- When the hold lapses or the person's cut-off passes.
  due_at timestamptz,
  -- Added by an organizer, so there is no card payment.
  added boolean not null default false,
  -- The price of one spot when it was held.
  price_cents int not null default 0,
  payment_id uuid,
  unpaid_holds int not null default 0,
  here boolean not null default false,
  paid boolean not null default false,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  primary key (event_id, person_id)
);
create index on rsvps (user_id, event_id) where user_id is not null;
create index on rsvps (event_id, status, place);
create index on rsvps (event_id, plus_ones, place) where status = 'waitlist';
create index on rsvps (due_at) where due_at is not null;
create index on rsvps (event_id, due_at) where due_at is not null;

create table queue_history (
  event_id uuid not null,
  id bigint generated always as identity,
  group_id uuid not null,
  person_id uuid,
  actor_id uuid,
  action text not null,
  reason text,
  -- The party's plus-ones, or the new capacity.
  amount int,
  at timestamptz not null,
  primary key (event_id, id)
);
