-- Following keeps a called-off date for the people who were on it.
create index on rsvps (user_id, event_id) where end_reason = 'event_cancelled';
