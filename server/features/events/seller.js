import { partySize, spotsLeft } from '#core/queue/spots.js';
import { notFound } from '#core/refusal.js';
import { sql } from '#platform/sql.js';
import { applyToQueue, lockQueue } from './queue/entry.js';

/** The queue decides everything about the spots, and reports back through `settleEventMoney`. */
export const eventSeller = {
  async find({ db, clock }, id, userId) {
    const [event, rsvp] = await Promise.all([
      db.one(sql`select * from events where id = ${id} and deleted_at is null`),
      db.one(sql`select * from rsvps where event_id = ${id} and person_id = ${userId}`),
    ]);
    if (!event) throw notFound('event');
    const isHeld = rsvp?.holdExpiresAt > clock.now();
    const held = isHeld ? { ...rsvp, quantity: partySize(rsvp) } : null;
    return {
      ...event,
      link: `/event/${id}`,
      spotsLeft: spotsLeft(event),
      minQuantity: held?.quantity ?? 1,
      maxQuantity: held?.quantity ?? 1 + event.maxPlusOnes,
      held,
      isGoing: rsvp?.status === 'going',
    };
  },

  lock: (tx, { itemId, userId }) => lockQueue(tx, itemId, [userId]),

  async hold(tx, item, { userId, quantity }) {
    const command = { type: 'checkOut', userId, plusOnes: quantity - 1 };
    const [{ rsvp, refusal }] = await applyToQueue(tx, item.id, [command]);
    if (refusal) throw refusal;
    return rsvp;
  },

  async confirm(tx, { id: paymentId, itemId, userId }) {
    const [{ refusal }] = await applyToQueue(tx, itemId, [{ type: 'pay', userId, paymentId }]);
    return !refusal;
  },

  release: (tx, { id: paymentId, itemId, userId }, actorId) =>
    applyToQueue(tx, itemId, [{ type: 'refunded', userId, paymentId, actorId }]),
};
