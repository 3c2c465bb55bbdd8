alter table payments
  -- The item's start at checkout, which is all that a buyer who loses access goes on seeing.
  add starts_at timestamptz,
  add time_zone text,
  add utc_offset_minutes int,
  -- The processor has been told of it, whether or not it gave a reference.
  add is_started boolean not null default false,
  -- Its refund request was left open when the event filled again, and the organizers were told.
  add is_uncovered boolean not null default false,
  -- It bought a membership through a listing, where it takes a spot until its period ends.
  add takes_listing_spot boolean not null default false;

update payments p
set starts_at = item.starts_at, time_zone = item.time_zone, utc_offset_minutes = item.utc_offset_minutes
from (
  select id, starts_at, time_zone, utc_offset_minutes from events
  union all select id, starts_at, time_zone, utc_offset_minutes from listings
  union all select s.id, starts_at, time_zone, utc_offset_minutes
    from slots s join experiences x on x.id = s.experience_id) item
where item.id = p.item_id;

update payments set is_started = true where provider_ref is not null and paid_at is null;

update payments set takes_listing_spot = true
where item_type = 'listing' and period_ends_at is not null and status = 'succeeded';
create index on payments (period_ends_at) where takes_listing_spot;

-- A membership has no start to be reminded of.
update registrations r set remind_at = null
from listings l where l.id = r.listing_id and l.plan_id is not null and r.remind_at is not null;

-- The processor's references of the refunds that it accepted and that then failed.
alter table refunds add failed_refs text[] not null default '{}';

-- A host is always an organizer.
update experiences x set host_id = g.owner_id from groups g
where g.id = x.group_id and not exists (
  select from memberships where group_id = g.id and user_id = x.host_id and section <= 1);

create index on experiences (host_id);
create index on slots (group_id, starts_at, id);
