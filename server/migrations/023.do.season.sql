-- How to pay the organizers. Dates are owed only if they start while it is set.
alter table groups add payment_instructions text;

-- What one spot owes. It follows the fee at the venue until the start, and then stays.
alter table events add dues_cents int not null default 0;

alter table rsvps
  -- The event's, so that debts are found without reading the dates that are paid for.
  add dues_cents int not null default 0,
  add waived boolean not null default false;

-- The conditions are those of features/season/debts.js and features/season/unplayed.js.
create index on rsvps (group_id, person_id)
  where dues_cents > 0 and status = 'going' and not paid and not waived and (answered or here);
create index on rsvps (user_id)
  where dues_cents > 0 and status = 'going' and not paid and not waived and (answered or here);
create index on rsvps (group_id) where paid and status <> 'going';

create table dues_reminders (
  group_id uuid not null references groups,
  user_id uuid not null references users,
  reminded_at timestamptz not null,
  primary key (group_id, user_id)
);
