-- A notification holds ids, and is worded when it is read. Only older rows have their own words.
alter table notifications
  alter title drop not null,
  alter body drop not null,
  -- The listing or slot that it is about, or whatever its payment bought.
  add item_id uuid,
  add payment_id uuid,
  -- The person whose doing it is.
  add actor_id uuid,
  -- What cannot be looked up later, such as the time that an event had before.
  add facts jsonb;

alter table announcements
  alter title drop not null,
  alter body drop not null,
  add item_id uuid,
  add actor_id uuid,
  add facts jsonb;

update notifications set item_id = substring(link from '^/listing/(.{36})')::uuid
where digest_at is not null and kind = 'new_listing';
update announcements set item_id = substring(link from '^/listing/(.{36})')::uuid
where kind = 'new_listing';
update notifications set actor_id = source_id
where source_id is not null and kind = 'join_request';

alter table notification_mail add is_urgent boolean not null default false;
create index on notification_mail (is_urgent desc, due_at);

-- The last mail of each notification that is mailed once a day at most.
create table daily_mail (
  user_id uuid not null,
  kind text not null,
  link text not null,
  -- The reader's own id where the notification has no actor.
  actor_id uuid not null,
  notification_id uuid not null,
  sent_at timestamptz not null,
  primary key (user_id, kind, link, actor_id)
);

-- The row was made by banning someone who had never joined or asked to.
alter table memberships add was_stranger boolean not null default false;
