-- A pin that is still at its group's position was placed by nobody. A group that moves remembers
-- its towns, by 'lat,lng', so that the pins it leaves behind do not turn into placed ones.
alter table groups add column former_towns jsonb;

create function remember_town() returns trigger language plpgsql as $$
begin
  new.former_towns := coalesce(old.former_towns, '{}')
    || jsonb_build_object(old.lat || ',' || old.lng, old.city);
  return new;
end $$;

create trigger remember_town before update of lat, lng on groups for each row
when (old.lat is not null and (old.lat, old.lng) is distinct from (new.lat, new.lng))
execute function remember_town();

alter table events add column venue_link text;
alter table listings add column venue_link text;
alter table experiences add column venue_link text;
update series set pattern = pattern || '{"venueLink": null}';

-- Searches by day and for free spots. docs/discovery.md explains them.

create function has_spots(capacity int, taken int) returns boolean
language sql immutable parallel safe
return capacity is null or taken < capacity;

-- `shown_from` for a search that leaves out full events, and so 'infinity' for a full one.
alter table discovery_entries add column spots_from timestamptz not null default '-infinity';

create function spots_from(event events) returns timestamptz language sql stable as $$
  select case when has_spots(event.capacity, event.rsvp_count) then coalesce((
    select max(earlier.starts_at) from events earlier
    where earlier.series_id = event.series_id and earlier.status <> 'cancelled'
      and has_spots(earlier.capacity, earlier.rsvp_count)
      and (earlier.starts_at, earlier.id) < (event.starts_at, event.id)), '-infinity')
    else 'infinity' end
$$;

drop index discovery_entries_list_band_lng_lat_id_shown_from_shown_unt_idx;
update discovery_entries entry set spots_from = spots_from(e) from events e
where e.id = entry.id and (e.series_id is not null or not has_spots(e.capacity, e.rsvp_count));
create index discovery_entries_by_position on discovery_entries (list, band, lng)
  include (lat, id, shown_from, shown_until, spots_from, group_name);

-- The entries that a group, event, listing or experience should have. `offset 0` keeps each read a
-- look-up by key, also while a young database has no statistics to plan by.
create or replace function entries_for(item_id uuid) returns setof discovery_entries
language sql stable as $$
  select concat_ws(' ', item.kind, activity_type), latitude_band(item.lat), item.lng, item.lat,
    item_id, item.shown_from, item.shown_until, g.folded_name, item.spots_from
  from (
    select 'group' as kind, id as group_id, null::text as own_type, lat, lng,
      '-infinity'::timestamptz as shown_from, 'infinity'::timestamptz as shown_until,
      '-infinity'::timestamptz as spots_from
    from groups where id = item_id
    union all
    -- A date of a series appears when the one before it starts.
    select 'event', group_id, activity_type, lat, lng,
      coalesce((
        select max(earlier.starts_at) from events earlier
        where earlier.series_id = e.series_id and earlier.status <> 'cancelled'
          and (earlier.starts_at, earlier.id) < (e.starts_at, e.id)), '-infinity'),
      case when status = 'scheduled' and deleted_at is null then starts_at end, spots_from(e)
    from events e where id = item_id
    union all
    select 'listing', group_id, null, lat, lng, '-infinity',
      case when status = 'open' and (capacity is null or taken_count < capacity)
        then registration_deadline end, '-infinity'
    from listings where id = item_id
    union all
    select 'experience', group_id, null, lat, lng, '-infinity', (
      select max(starts_at) from slots
      where experience_id = item_id and x.ended_at is null and cancelled_at is null
        and booked_count < capacity), '-infinity'
    from experiences x where id = item_id
    offset 0
  ) item,
  lateral (select * from groups where id = item.group_id offset 0) g,
  unnest(array_append(
    case when item.own_type is null then g.activity_types else array[item.own_type] end,
    null)) activity_type
  where g.visibility = 'public' and g.deleted_at is null
    and item.lat is not null and item.lng is not null and item.shown_until is not null
$$;

drop function nearest_entries, entries_around;

-- A list's entries round a position, with their distances. Some lie beyond the radius.
-- `offset 0` keeps it one index scan for each strip, and the distance computed once.
create function entries_around(
  on_list text, from_lat float8, from_lng float8, radius_km float8, name_pattern text, at timestamptz,
  starts_before timestamptz default null, needs_spots boolean default false
) returns table (id uuid, km float8)
language sql stable as $$
  select entry.* from strips_covering(from_lat, from_lng, radius_km) strip, lateral (
    select id, haversine_km(from_lat, from_lng, lat, lng) from discovery_entries
    where list = on_list and band = strip.band and lng >= strip.west and lng < strip.east
      and abs(lat - from_lat) <= radius_km / 111
      and shown_until > at and (starts_before is null or shown_until < starts_before)
      and case when needs_spots then spots_from else shown_from end <= at
      and group_name like name_pattern
    offset 0) entry
$$;

-- The next `wanted` entries after (after_km, after_id), in order. It looks in widening rings, so
-- a page in a crowded city reads little more than one in a village.
create function nearest_entries(
  on_list text, from_lat float8, from_lng float8, radius_km float8, name_pattern text,
  at timestamptz, after_km float8, after_id uuid, wanted int,
  starts_before timestamptz default null, needs_spots boolean default false
) returns table (id uuid, km float8)
language plpgsql stable rows 20 as $$
declare
  width_km float8 := 1;
  reach_km float8;
  taken int;
begin
  loop
    reach_km := least(radius_km, after_km + width_km);
    return query
      select * from entries_around(
        on_list, from_lat, from_lng, reach_km, name_pattern, at, starts_before, needs_spots) entry
      where entry.km <= reach_km and (entry.km, entry.id) > (after_km, after_id)
      order by entry.km, entry.id limit wanted;
    get diagnostics taken = row_count;
    wanted := wanted - taken;
    exit when wanted = 0 or reach_km = radius_km;
    after_km := reach_km;
    after_id := 'ffffffff-ffff-ffff-ffff-ffffffffffff';
    width_km := width_km * case when taken = 0 then 8 else 3 end;
  end loop;
end $$;

create function next_with_spots(event events) returns uuid language sql stable as $$
  select id from events
  where series_id = event.series_id and status = 'scheduled' and has_spots(capacity, rsvp_count)
    and (starts_at, id) > (event.starts_at, event.id)
  order by starts_at, id limit 1
$$;

-- Runs at the commit, when the transaction has all its other locks. One group's changes then take
-- turns, so that an event posted while its group turns private cannot stay listed.
create or replace function refresh_discovery() returns trigger language plpgsql as $$
declare
  ids uuid[];
  item_id uuid;
  changed_group uuid;
begin
  if tg_table_name = 'groups' then changed_group := new.id; else changed_group := new.group_id; end if;
  perform pg_advisory_xact_lock(hashtext('discovery'), uuid_hash(changed_group) & 1023);

  case tg_table_name
    when 'groups' then
      ids := new.id || array(
        select id from events where group_id = new.id and status = 'scheduled'
        union all select id from listings where group_id = new.id and status = 'open'
        union all select id from experiences where group_id = new.id);
    when 'events' then
      ids := array[new.id, next_in_series(old), next_in_series(new),
        next_with_spots(old), next_with_spots(new)];
      update event_popularity set (band, lng, lat) = (latitude_band(new.lat), new.lng, new.lat)
      where event_id = new.id and (lat, lng) is distinct from (new.lat, new.lng);
    when 'slots' then ids := array[new.experience_id];
    else ids := array[new.id];
  end case;

  for item_id in select distinct unnest(array_remove(ids, null)) loop
    delete from discovery_entries where id = item_id;
    insert into discovery_entries select * from entries_for(item_id);
  end loop;
  return null;
end $$;

-- An RSVP fires this only when it takes the last spot, or frees the first.
create constraint trigger discovery_on_filling after update on events initially deferred for each row
when (has_spots(old.capacity, old.rsvp_count) <> has_spots(new.capacity, new.rsvp_count))
execute function refresh_discovery();
