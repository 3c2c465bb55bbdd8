-- docs/discovery.md explains how these parts fit together.

-- The Earth is cut into bands of latitude, each about 5.5 km high.
create function latitude_band(lat float8) returns int
language sql immutable parallel safe
return floor(lat * 20);

create function haversine_km(lat1 float8, lng1 float8, lat2 float8, lng2 float8) returns float8
language sql immutable parallel safe
-- Adding 1 and taking it away flushes a tiny difference to 0, whose square would underflow.
return 12742 * asin(least(1, sqrt(
  sin(radians(lat2 - lat1 + 1 - 1) / 2) ^ 2 +
  cosd(lat1) * cosd(lat2) * sin(radians(lng2 - lng1 + 1 - 1) / 2) ^ 2)));

-- Pieces of bands that cover a circle without overlapping. `east` is not part of its strip.
create function strips_covering(lat float8, lng float8, radius_km float8)
returns table (band int, west float8, east float8)
language plpgsql immutable parallel safe rows 5 as $$
declare
  arc float8 := degrees(radius_km / 6371) + 1e-7;
  spread float8 := case when abs(lat) + arc >= 90 then 180
    else asind(least(1, sind(arc) / cosd(lat))) end;
begin
  -- A circle that crosses the antimeridian comes round again on the other side.
  for turn in -360..360 by 360 loop
    west := lng + (turn - spread);
    east := lng + (turn + spread);
    continue when west > 180 or east <= -180;
    for covered in latitude_band(lat - arc)..latitude_band(lat + arc) loop
      band := covered;
      return next;
    end loop;
  end loop;
end $$;

-- Everything that Discover may show, and when. An item is on the list of its kind, such as
-- "event", and on one for each of its activity types, such as "event soccer". Searches read only
-- the second index.
create table discovery_entries (
  list text collate "C" not null,
  band int not null,
  lng float8 not null,
  lat float8 not null,
  id uuid not null,
  shown_from timestamptz not null,
  shown_until timestamptz not null,
  group_name text collate "C" not null,
  primary key (id, list)
) with (autovacuum_vacuum_scale_factor = 0.01, autovacuum_vacuum_insert_scale_factor = 0.01);
create index on discovery_entries (list, band, lng)
  include (lat, id, shown_from, shown_until, group_name);
create index on discovery_entries (shown_until) where shown_until < 'infinity';

-- The entries that a group, event, listing or experience should have. `offset 0` keeps each read a
-- look-up by key, also while a young database has no statistics to plan by.
create function entries_for(item_id uuid) returns setof discovery_entries
language sql stable as $$
  select concat_ws(' ', item.kind, activity_type), latitude_band(item.lat), item.lng, item.lat,
    item_id, item.shown_from, item.shown_until, g.folded_name
  from (
    select 'group' as kind, id as group_id, null::text as own_type, lat, lng,
      '-infinity'::timestamptz as shown_from, 'infinity'::timestamptz as shown_until
    from groups where id = item_id
    union all
    -- A date of a series appears when the one before it starts.
    select 'event', group_id, activity_type, lat, lng,
      coalesce((
        select max(earlier.starts_at) from events earlier
        where earlier.series_id = e.series_id and earlier.status <> 'cancelled'
          and (earlier.starts_at, earlier.id) < (e.starts_at, e.id)), '-infinity'),
      case when status = 'scheduled' and deleted_at is null then starts_at end
    from events e where id = item_id
    union all
    select 'listing', group_id, null, lat, lng, '-infinity',
      case when status = 'open' and (capacity is null or taken_count < capacity)
        then registration_deadline end
    from listings where id = item_id
    union all
    select 'experience', group_id, null, lat, lng, '-infinity', (
      select max(starts_at) from slots
      where experience_id = item_id and x.ended_at is null and cancelled_at is null
        and booked_count < capacity)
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

-- A list's entries round a position, with their distances. Some lie beyond the radius.
-- `offset 0` keeps it one index scan for each strip, and the distance computed once.
create function entries_around(
  on_list text, from_lat float8, from_lng float8, radius_km float8, name_pattern text, at timestamptz
) returns table (id uuid, km float8)
language sql stable as $$
  select entry.* from strips_covering(from_lat, from_lng, radius_km) strip, lateral (
    select id, haversine_km(from_lat, from_lng, lat, lng) from discovery_entries
    where list = on_list and band = strip.band and lng >= strip.west and lng < strip.east
      and abs(lat - from_lat) <= radius_km / 111
      and shown_from <= at and shown_until > at and group_name like name_pattern
    offset 0) entry
$$;

-- The next `wanted` entries after (after_km, after_id), in order. It looks in widening rings, so
-- a page in a crowded city reads little more than one in a village.
create function nearest_entries(
  on_list text, from_lat float8, from_lng float8, radius_km float8, name_pattern text,
  at timestamptz, after_km float8, after_id uuid, wanted int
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
      select * from entries_around(on_list, from_lat, from_lng, reach_km, name_pattern, at) entry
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

-- How many people RSVPed lately. The count is right until `recount_at`, and null after any change.
create table event_popularity (
  event_id uuid primary key,
  band int,
  lng float8,
  lat float8,
  recent_rsvps int,
  recount_at timestamptz not null
) with (autovacuum_vacuum_scale_factor = 0.02);
create index on event_popularity (band, lng) include (lat, event_id, recent_rsvps, recount_at);
create index on event_popularity (recount_at);

create function forget_popularity() returns trigger language plpgsql as $$
begin
  insert into event_popularity as stored (event_id, band, lng, lat, recount_at)
  select id, latitude_band(lat), lng, lat, changed_at
  from (select event_id, max(updated_at) as changed_at from changed group by event_id) touched,
    lateral (select id, lat, lng from events where id = event_id offset 0) event
  on conflict (event_id) do update set recent_rsvps = null, recount_at = excluded.recount_at
  where stored.recent_rsvps is not null;
  return null;
end $$;

create trigger popularity_on_insert after insert on rsvps
referencing new table as changed execute function forget_popularity();
create trigger popularity_on_update after update on rsvps
referencing new table as changed execute function forget_popularity();
create trigger popularity_on_delete after delete on rsvps
referencing old table as changed execute function forget_popularity();

create function next_in_series(event events) returns uuid language sql stable as $$
  select id from events
  where series_id = event.series_id and status = 'scheduled'
    and (starts_at, id) > (event.starts_at, event.id)
  order by starts_at, id limit 1
$$;

-- Runs at the commit, when the transaction has all its other locks. One group's changes then take
-- turns, so that an event posted while its group turns private cannot stay listed.
create function refresh_discovery() returns trigger language plpgsql as $$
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
      ids := array[new.id, next_in_series(old), next_in_series(new)];
      update event_popularity set (band, lng, lat) = (latitude_band(new.lat), new.lng, new.lat)
      where event_id = new.id;
    when 'slots' then ids := array[new.experience_id];
    else ids := array[new.id];
  end case;

  for item_id in select distinct unnest(array_remove(ids, null)) loop
    delete from discovery_entries where id = item_id;
    insert into discovery_entries select * from entries_for(item_id);
  end loop;
  return null;
end $$;

-- Each table's trigger watches what `entries_for` reads of it, so counters do not fire it.
do $$
declare
  source record;
begin
  for source in select * from (values
    ('groups', '(@folded_name, @activity_types, @lat, @lng, @visibility, @deleted_at)'),
    ('events', '(@series_id, @activity_type, @lat, @lng, @starts_at, @status = ''cancelled'', @deleted_at)'),
    ('listings', '(@lat, @lng, @registration_deadline, @status, @taken_count >= @capacity)'),
    ('experiences', '(@lat, @lng, @ended_at)'),
    ('slots', '(@starts_at, @cancelled_at, @booked_count >= @capacity)')
  ) sources (name, watched) loop
    execute format(
      'create constraint trigger discovery_on_insert after insert on %1$I initially deferred
         for each row execute function refresh_discovery();
       create constraint trigger discovery_on_update after update on %1$I initially deferred
         for each row when (%2$s is distinct from %3$s) execute function refresh_discovery()',
      source.name, replace(source.watched, '@', 'old.'), replace(source.watched, '@', 'new.'));
  end loop;
end $$;
