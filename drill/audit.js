import { sql } from '#platform/sql.js';

const keyOf = ({ userId, eventId, groupId }) => `${userId} ${eventId ?? groupId}`;
const byKey = (rows) => new Map(rows.map((row) => [keyOf(row), row]));

// Where an RSVP may have got to from its acknowledged status, unless its person cancelled.
const MAY_BECOME = {
  going: ['going'],
  pending_payment: ['going'],
  waitlist: ['waitlist', 'going'],
};

/** Mail and refunds that failed wait for their next try. */
export const countUnfinished = async (db) =>
  (
    await db.one(sql`
      select (select count(*) from outbox) + (select count(*) from notification_mail)
        + (select count(*) from announcements)
        + (select count(*) from refunds where due_at is not null) as count`)
  ).count;

const wrongQueues = sql`
  select e.id, e.capacity, e.rsvp_count, e.waitlist_count, r.* from events e, lateral (
    select count(*) filter (where status in ('going', 'pending_payment')) as taken,
      count(*) filter (where status = 'waitlist') as waiting
    from rsvps where event_id = e.id) r
  where (e.rsvp_count, e.waitlist_count) <> (taken, waiting) or taken > e.capacity
    or (waiting > 0 and taken < e.capacity)`;

const wrongMemberCounts = sql`
  select id, member_count from groups g
  where member_count <> (select count(*) from memberships where group_id = g.id and status = 'active')`;

const SUBJECTS = { promoted: 'You’re in', offer: 'Your turn' };

const promotions = sql`
  select h.person_id as user_id, h.event_id, h.action, u.email, n.kinds, e.title, r.status
  from queue_history h join users u on u.id = h.person_id
  join events e on e.id = h.event_id
  join rsvps r on r.event_id = h.event_id and r.person_id = h.person_id, lateral (
    select array(select kind from notifications
      where user_id = h.person_id and event_id = h.event_id and kind in ('promoted', 'offer')) as kinds) n
  where h.action in ('promoted', 'offered')`;

/** Each check as `[claim, how many were looked at, the ones that break it]`. */
export async function audit(db, { smtp, cards }, acknowledged) {
  const members = byKey(await db.all(sql`select * from memberships where status = 'active'`));
  const rsvps = byKey(await db.all(sql`select * from rsvps`));
  const cancelled = byKey(acknowledged.cancellations);
  const payments = await db.all(sql`select * from payments where paid_at is not null`);
  const paymentsById = new Map(payments.map((payment) => [payment.id, payment]));
  const messages = await db.all(sql`select id, client_id from messages`);
  const messageIds = new Set(messages.map(({ id }) => id));
  const sentIds = new Set(acknowledged.messages.map(({ id }) => id));
  const promoted = await db.all(promotions);
  const told = byKey(promoted);
  const mailed = new Set(smtp.mails.flatMap(({ to, subject }) => [to, `${to} ${subject}`]));
  const counts = await db.one(sql`
    select (select count(*) from events) as events, (select count(*) from groups) as groups`);

  const check = (claim, items, holds) => [
    claim,
    items.length,
    items.filter((item) => !holds(item)),
  ];
  const statusOf = (item) => rsvps.get(keyOf(item))?.status;
  return [
    check('joins are kept', acknowledged.joins, (join) => members.has(keyOf(join))),
    check(
      'RSVPs are kept',
      acknowledged.rsvps,
      (rsvp) => cancelled.has(keyOf(rsvp)) || MAY_BECOME[rsvp.status].includes(statusOf(rsvp)),
    ),
    check('cancellations are kept', acknowledged.cancellations, (c) => statusOf(c) === 'cancelled'),
    check('messages are kept', acknowledged.messages, ({ id }) => messageIds.has(id)),
    check('messages are not doubled', messages, ({ id }) => sentIds.has(id)),
    check(
      'payments bought their spot, or were refunded on cancelling',
      acknowledged.payments,
      (payment) =>
        cancelled.has(keyOf(payment))
          ? paymentsById.get(payment.id)?.status === 'refunded'
          : paymentsById.get(payment.id)?.status === 'succeeded' && statusOf(payment) === 'going',
    ),
    check(
      "payments and refunds agree with the processor's books",
      payments,
      ({ id, status, totalCents }) => {
        const refunded = cards.refundsOf(id).reduce((sum, { amountCents }) => sum + amountCents, 0);
        return (
          cards.charged.get(id) === totalCents &&
          refunded === (status === 'refunded' ? totalCents : 0)
        );
      },
    ),
    [
      'events are not oversold, miscounted or left with a free spot and a queue',
      counts.events,
      await db.all(wrongQueues),
    ],
    ['groups count their members rightly', counts.groups, await db.all(wrongMemberCounts)],
    check(
      'people who waited and are now going were promoted',
      acknowledged.rsvps.filter((rsvp) => rsvp.status === 'waitlist' && statusOf(rsvp) === 'going'),
      (rsvp) => told.has(keyOf(rsvp)),
    ),
    check(
      'promotions and offers have exactly one notification',
      promoted,
      ({ kinds }) => kinds.length === 1,
    ),
    check(
      'unread promotions were mailed',
      promoted.filter(({ action, status }) => action === 'promoted' && status === 'going'),
      ({ email, kinds, title }) => mailed.has(`${email} ${SUBJECTS[kinds[0]]}: ${title}`),
    ),
    check('sign-in codes were mailed', acknowledged.codes, (email) => mailed.has(email)),
  ];
}
