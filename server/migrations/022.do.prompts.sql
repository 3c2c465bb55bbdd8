-- When an organizer last prompted those with no answer.
alter table events add nudged_at timestamptz;

-- Kept for the kinds of which a group may mail a person only so many a day.
alter table notifications add was_mailed boolean not null default false;
