-- How far each member has read. Nothing from before they joined counts as unread.
create table read_marks (
  group_id uuid not null,
  user_id uuid not null,
  chat_seq int not null,
  board_at timestamptz,
  primary key (group_id, user_id),
  foreign key (group_id, user_id) references memberships on delete cascade
);
create index on comments (group_id, created_at);

-- What was written before there were marks counts as read.
insert into read_marks
select m.group_id, m.user_id, coalesce(c.last_seq, 0), board.written_at
from memberships m left join chats c using (group_id) left join (
    select group_id, max(created_at) as written_at from (
      select group_id, created_at from posts union all select group_id, created_at from comments) w
    group by group_id) board using (group_id)
where c.last_seq is not null or board.written_at is not null;

-- An open report keeps a copy of what was written, with the picture at an address of its own.
alter table reports add body text, add image_url text;
create index on reports (image_url) where image_url is not null;

update reports r set
  body = coalesce(
    (select body from messages where id = r.target_id),
    (select body from posts where id = r.target_id),
    (select body from comments where id = r.target_id)),
  image_url = (
    select '/uploads/' || gen_random_uuid() || '.jpg'
    from messages m join uploads u on u.url = m.image_url where m.id = r.target_id)
where closed_at is null;

insert into uploads (url, large, small, created_at)
select r.image_url, u.large, u.small, u.created_at
from reports r join messages m on m.id = r.target_id join uploads u on u.url = m.image_url
where r.image_url is not null;

-- An invite link works only while its author is an organizer.
update invites i set revoked_at = now()
where revoked_at is null and not exists (
  select from memberships where group_id = i.group_id and user_id = i.author_id and section <= 1);
