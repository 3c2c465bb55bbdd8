alter table events
  add audience text not null default 'anyone' check (audience in ('anyone', 'members', 'paid_members')),
  add admission text not null default 'first_come' check (admission in ('first_come', 'turns')),
  -- Asks that have yet to enter the queue.
  add asked_count int not null default 0;
create index on events (rsvp_opens_at) where asked_count > 0;

alter table rsvps
  drop constraint rsvps_status_check,
  add check (status in ('going', 'pending_payment', 'waitlist', 'asked', 'cancelled')),
  -- The event's, so that a clash is found without reading all that the person ever went to.
  add starts_at timestamptz,
  add ends_at timestamptz,

  -- These describe the latest RSVP, and a later one resets them.
  -- False for someone whom an organizer added, until they answer themselves.
  add answered boolean not null default true,
  -- False from a late promotion until "I'm coming".
  add confirmed boolean not null default true,
  -- Made by being in the series every week.
  add every_week boolean not null default false,
  -- When they said "Can't go".
  add declined_at timestamptz,
  -- Once cancelled, which was at `updated_at`: the status that it had, and why it ended.
  add ended_from text,
  add end_reason text,

  -- These, like the ticks, outlast cancelling and a later RSVP.
  -- Where their ask stood in the order of turns, and why.
  add turn jsonb,
  -- When they were last given a spot or a hold.
  add spot_at timestamptz,
  -- When they last gave up a spot themselves, other than by passing on a late promotion.
  add dropped_at timestamptz,
  add passed_on boolean not null default false;

alter table queue_history
  -- The plus-ones before they changed.
  add previous_amount int,
  add turn jsonb;

-- The rows' own changes must not look like new RSVPs.
alter table rsvps disable trigger user;

update rsvps r set starts_at = e.starts_at, ends_at = e.ends_at, answered = not r.added,
  promote_until = case when r.promote_until <= e.starts_at then r.promote_until end,
  due_at = case when r.status <> 'waitlist' or r.promote_until <= e.starts_at then r.due_at end,
  spot_at = case when r.status in ('going', 'pending_payment') then r.updated_at end,
  -- A card payment that ended was refunded or asked back, and is no organizer's tick.
  paid = r.paid and not (r.status = 'cancelled' and r.price_cents > 0)
from events e where e.id = r.event_id;

with lines as (
  select event_id, person_id, id, at, action, reason, case
    when action in ('joined', 'promoted', 'paid') then 'going'
    when action in ('held', 'offered') then 'pending_payment'
    when action = 'queued' then 'waitlist' end as status
  from queue_history
  where person_id is not null and action not in ('plus_ones', 'fronted')),
steps as (
  select *, case when action = 'removed' then reason else action end as cause,
    lag(status) over (partition by event_id, person_id order by id) as status_before
  from lines),
stories as (
  select event_id, person_id,
    (array_agg(cause order by id desc))[1] as last_cause,
    (array_agg(status_before order by id desc))[1] as last_status,
    max(at) filter (where status in ('going', 'pending_payment')) as spot_at,
    max(at) filter (where status_before = 'going' and cause in ('cancelled', 'left')) as dropped_at
  from steps group by event_id, person_id having bool_or(status is null))
update rsvps r set spot_at = s.spot_at, dropped_at = s.dropped_at,
  ended_from = case when r.status = 'cancelled' then s.last_status end,
  end_reason = case when r.status = 'cancelled' then s.last_cause end,
  declined_at = case when r.status = 'cancelled' and s.last_cause in ('cancelled', 'cut_off')
    then r.updated_at end
from stories s where s.event_id = r.event_id and s.person_id = r.person_id;

alter table rsvps enable trigger user;

create index on rsvps (user_id, ends_at) include (starts_at, event_id) where status = 'going';

-- A series' regulars, and those who are in it every week or have turned that off.
create table series_players (
  series_id uuid not null,
  user_id uuid not null references users,
  group_id uuid not null references groups,
  regular boolean not null default false,
  every_week boolean not null,
  -- Offers that lapsed, one after another. `due_at` is set when they are enough to end every week.
  lapsed_offers int not null default 0,
  due_at timestamptz,
  created_at timestamptz not null,
  primary key (series_id, user_id)
);
create index on series_players (user_id, group_id);
create index on series_players (due_at) where due_at is not null;
