-- For finding the deletions whose hint was lost.
create index on messages (deleted_at) where deleted_at is not null;
