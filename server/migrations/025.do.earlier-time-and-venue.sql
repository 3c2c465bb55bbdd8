-- The time and the venue that an event had before each last changed, for those who were on it.
alter table events add column earlier jsonb;
