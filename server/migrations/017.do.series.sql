-- What a weekly series' next dates are made from.
create table series (
  -- The `series_id` of its dates.
  id uuid primary key,
  group_id uuid not null references groups,
  -- Its own settings and times: see features/events/pattern.js.
  pattern jsonb not null,
  -- How many weeks it has covered, which is also the number of the next.
  weeks int not null,
  -- When its organizers are told that it is running out.
  due_at timestamptz
);
create index on series (due_at) where due_at is not null;

alter table events
  -- Which week of its series it is, from 0.
  add week int not null default 0,
  -- The fields that this date was given for itself, which edits of the series leave alone.
  add own_fields jsonb not null default '[]',
  add minimum int,
  -- Whether its organizers know that it is short of players.
  add known_short boolean not null default false,
  add message_count int not null default 0;

create table event_messages (
  id uuid primary key,
  event_id uuid not null references events,
  -- Its number among the event's messages, from 1.
  number int not null,
  author_id uuid not null references users,
  body text not null,
  sent_to text not null check (sent_to in ('going', 'waiting', 'all')),
  created_at timestamptz not null,
  unique (event_id, number)
);

-- A called-off date of a series stays readable, even with nobody on it.
update events e set week = numbered.week, deleted_at = null
from (
  select id, row_number() over (partition by series_id order by starts_at, id) - 1 as week
  from events where series_id is not null) numbered
where e.id = numbered.id;
-- Runs Discover's triggers, since a later migration could not alter a table on which some wait.
set constraints all immediate;
set constraints all deferred;

-- Earlier series kept no pattern. A value counts as a date's own if it is not the series' most
-- usual one and neither neighbour shares it. The pattern is the latest value that is nobody's own.
with fields as (
  select e.id, series_id, week, field.key as name, field.value
  from events e, jsonb_each(jsonb_build_object(
    'title', title, 'description', description, 'activityType', activity_type,
    'venueLabel', venue_label, 'lat', lat, 'lng', lng, 'timeZone', time_zone, 'capacity', capacity,
    'maxPlusOnes', max_plus_ones, 'priceCents', price_cents, 'venueFeeCents', venue_fee_cents,
    'startsAt', to_char(
      (starts_at at time zone 'UTC') + make_interval(weeks => -week, mins => utc_offset_minutes),
      'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
    'endsAt', extract(epoch from ends_at - starts_at)::float8 / 60,
    'rsvpOpensAt', extract(epoch from rsvp_opens_at - starts_at)::float8 / 60,
    'rsvpClosesAt', extract(epoch from rsvp_closes_at - starts_at)::float8 / 60,
    'refundUntil', extract(epoch from refund_until - starts_at)::float8 / 60)) field
  where series_id is not null),
counted as (
  select *, count(*) over (partition by series_id, name, value) as uses from fields),
judged as (
  select id, series_id, week, name, value,
    value <> first_value(value) over (partition by series_id, name order by uses desc, week)
      and value is distinct from lag(value) over weekly
      and value is distinct from lead(value) over weekly as is_own
  from counted window weekly as (partition by series_id, name order by week)),
marked as (
  update events e set own_fields = own.names
  from (select id, jsonb_agg(name) as names from judged where is_own group by id) own
  where e.id = own.id),
patterns as (
  select series_id, jsonb_object_agg(name, value) as pattern
  from (
    select distinct on (series_id, name) series_id, name, value
    from judged where not is_own order by series_id, name, week desc) latest
  group by series_id)
insert into series (id, group_id, pattern, weeks, due_at)
select series_id, group_id, pattern, weeks, third_last_end
from patterns join (
  select series_id, group_id, count(*) as weeks,
    (array_agg(ends_at order by starts_at desc) filter (where status = 'scheduled'))[3]
      as third_last_end
  from events where series_id is not null group by series_id, group_id) dates using (series_id);
