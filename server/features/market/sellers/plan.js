import { HOLD_MINUTES } from '#core/holds.js';
import { conflict, notFound, Refusal } from '#core/refusal.js';
import { addMinutes } from '#core/time.js';
import { sql } from '#platform/sql.js';
import { authorizeBuyer } from '../../ledger/selling.js';
import { markPaid } from '../../ledger/ledger.js';
import { lockAndLapse } from './lapse.js';

/** A plan has no spots, so its open payment is all that is held, and the ledger gives the time. */
export const planSeller = {
  async find({ db }, id) {
    const plan = await db.one(sql`select * from plans where id = ${id}`);
    if (!plan) throw notFound('plan');
    const link = `/group/${plan.groupId}`;
    return { ...plan, title: plan.name, link, minQuantity: 1, maxQuantity: 1 };
  },

  lock: (tx, target) => lockAndLapse(tx, 'plans', target),

  async hold({ clock }, { endedAt, priceCents }) {
    if (endedAt) throw conflict('closed', 'This plan is no longer sold.');
    return { priceCents, holdExpiresAt: addMinutes(clock.now(), HOLD_MINUTES) };
  },

  async confirm(tx, payment) {
    try {
      await authorizeBuyer(tx, payment.groupId, payment.userId);
    } catch (error) {
      if (error instanceof Refusal) return false;
      throw error;
    }
    await markPaid(tx, payment.id);
    return true;
  },

  release: async () => {},
};
