import { badInput, conflict, notFound } from '#core/refusal.js';
import { afterCursor, toPage } from '#platform/http/paging.js';
import { insert, sql, update } from '#platform/sql.js';
import { authorize } from '../groups/access.js';
import { demandSelling } from '../ledger/selling.js';
import { addToGroup, manageItem } from './manage.js';

const EDITABLE = ['name', 'priceCents', 'periodDays'];

const PLANS = sql`select p.*, g.currency from plans p join groups g on g.id = p.group_id`;

export async function getPlan({ db }, id) {
  const plan = await db.one(sql`${PLANS} where p.id = ${id}`);
  if (!plan) throw notFound('plan');
  return plan;
}

/** Shortest first. */
export async function listPlans(ctx, { groupId, userId }, { limit, cursor }) {
  await authorize(ctx, 'view', groupId, userId);
  const plans = await ctx.db.all(sql`
    ${PLANS} where p.group_id = ${groupId} and p.ended_at is null
      ${afterCursor(cursor, sql`p.period_days, p.id`)}
    order by p.period_days, p.id limit ${limit + 1}`);
  return toPage(plans, limit, ({ periodDays, id }) => [periodDays, id]);
}

/** Takes the fields of `newPlan`. */
export const createPlan = (ctx, { id, groupId, userId }, { currency, ...fields }) =>
  addToGroup(ctx, { groupId, userId }, async (tx, standing) => {
    demandSelling(tx, standing);
    if (currency && currency !== standing.currency) {
      throw badInput({ currency: `This group sells in ${standing.currency}.` });
    }
    const plan = { ...fields, id, groupId, createdAt: tx.clock.now() };
    await tx.db.run(insert('plans', Object.keys(plan), plan));
  });

async function changeItsListings(tx, { id, groupId }, change) {
  await tx.db.run(sql`
    update listings set ${change}
    where group_id = ${groupId} and plan_id = ${id} and status <> 'cancelled'`);
  tx.publish('groupItems', groupId);
}

export const editPlan = (ctx, target, changes) =>
  manageItem(ctx, 'plans', target, async (tx, plan) => {
    if (plan.endedAt) throw conflict('cancelled', 'This plan has ended.');
    await tx.db.run(sql`${update('plans', EDITABLE, changes)} where id = ${plan.id}`);
    if (changes.priceCents) {
      await changeItsListings(tx, plan, sql`price_cents = ${changes.priceCents}`);
    }
  });

export const endPlan = (ctx, target) =>
  manageItem(ctx, 'plans', target, async (tx, plan) => {
    if (plan.endedAt) return;
    await tx.db.run(sql`update plans set ended_at = ${tx.clock.now()} where id = ${plan.id}`);
    await changeItsListings(tx, plan, sql`status = 'closed'`);
  });
