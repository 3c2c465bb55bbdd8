-- Its uses are counted from the payments, so there is no counter to keep right.
create table discounts (
  id uuid primary key,
  group_id uuid not null references groups,
  code text not null,
  percent_off int,
  amount_off_cents int,
  applies_to text not null
    check (applies_to in ('all', 'event', 'listing', 'experience', 'membership')),
  max_uses int,
  valid_until timestamptz,
  utc_offset_minutes int,
  created_at timestamptz not null,
  ended_at timestamptz,
  check ((percent_off is null) <> (amount_off_cents is null))
);
create index on discounts (code, group_id);
create unique index on discounts (group_id, code) where ended_at is null;

-- A payment is open until it is paid or voided. It changes only under its item's lock.
create table payments (
  id uuid primary key,
  user_id uuid not null references users,
  group_id uuid not null references groups,
  item_type text not null check (item_type in ('event', 'listing', 'experience', 'membership')),
  -- An event, a listing, a slot or a plan.
  item_id uuid not null,
  title text not null,
  link text not null,
  quantity int not null,
  subtotal_cents int not null,
  discount_cents int not null,
  total_cents int not null,
  currency text not null,
  discount_id uuid references discounts,
  -- The membership time that it buys, and until when that runs.
  period_days int,
  period_ends_at timestamptz,
  -- Refunds come out of the account that was paid, whoever owns the group by then.
  payout_account_id text,
  provider_ref text,
  client_secret text collate "C" not null unique,
  status text not null check (status in ('pending', 'succeeded', 'failed', 'refunded')),
  hold_expires_at timestamptz not null,
  created_at timestamptz not null,
  paid_at timestamptz,
  -- Its hold ended unpaid, or a newer payment took its place.
  voided_at timestamptz,
  refund_request text check (refund_request in ('open', 'approved', 'declined')),
  refund_requested_at timestamptz,
  refund_note text,
  refund_answer text,
  refund_reason text,
  refunded_at timestamptz,
  -- How much of it has made up for other people's late cancellations.
  spent_cents int not null default 0
);
create index on payments (item_id, user_id);
create index on payments (user_id, paid_at, id);
create index on payments (group_id, paid_at, id);
create index on payments (discount_id) where discount_id is not null and voided_at is null;
create unique index on payments (item_id, user_id) where paid_at is null and voided_at is null;
create index on payments (hold_expires_at)
  where paid_at is null and voided_at is null and item_type <> 'event';

-- What the processor is to send back. The id is the payment's, so none is refunded twice.
create table refunds (
  id uuid primary key references payments,
  attempts int not null default 0,
  -- Null once the processor has taken it.
  due_at timestamptz,
  provider_ref text
);
create index on refunds (due_at) where due_at is not null;
