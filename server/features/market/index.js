import * as z from 'zod';
import { id } from '#core/schemas/fields.js';
import * as input from '#core/schemas/market.js';
import { cursorInstant, pageQuery } from '#platform/http/paging.js';
import { instant } from '#platform/http/schemas.js';
import { booking, listBookings, listRegistrations, registration } from './attendees.js';
import { myClaim } from './claims.js';
import { deadlineJob } from './deadlineJob.js';
import { experienceCard } from './experienceCard.js';
import * as experiences from './experiences.js';
import { itemRoutes } from './itemRoutes.js';
import { listingCard } from './listingCard.js';
import * as listings from './listings.js';
import { membershipSpotJob } from './membershipSpotJob.js';
import { periodQuery } from './periods.js';
import * as plans from './plans.js';
import { reminderJobs } from './reminders.js';
import * as slots from './slots.js';

const byTime = pageQuery(cursorInstant, id);

const refundCents = z.int().nullable().describe('For organizers: what cancelling would refund');

const slot = z.object({
  id: z.string(),
  experienceId: z.string(),
  startsAt: instant,
  utcOffsetMinutes: z.int(),
  capacity: z.int(),
  bookedCount: z.int(),
  spotsLeft: z.int(),
  isHostBusy: z.boolean().describe('The host has people on another slot at this time'),
  myBooking: myClaim.nullable(),
  refundCents,
});

const groupSlot = slot
  .omit({ spotsLeft: true, isHostBusy: true, myBooking: true, refundCents: true })
  .extend({ title: z.string(), timeZone: z.string() });

const plan = z.object({
  id: z.string(),
  groupId: z.string(),
  name: z.string(),
  priceCents: z.int(),
  currency: z.string(),
  periodDays: z.int(),
});

function listingRoutes(app, ctx) {
  const reply = listingCard.extend({ canManage: z.boolean(), refundCents });
  const routes = itemRoutes(app, ctx, { reply, read: listings.getListing });
  routes.list(
    '/groups/:id/listings',
    {
      summary: 'Upcoming or past listings',
      auth: 'optional',
      querystring: periodQuery,
      item: listingCard,
    },
    listings.listGroupListings,
  );
  routes.create(
    '/groups/:id/listings',
    { summary: 'Post a listing', body: input.newListing },
    listings.createListing,
  );
  routes.show('/listings/:id', { summary: 'A listing' });
  routes.edit(
    '/listings/:id',
    { summary: 'Edit, close or reopen a listing', body: input.listingChanges },
    listings.editListing,
  );
  routes.end(
    '/listings/:id',
    { summary: 'Cancel a listing, and refund all but memberships' },
    listings.deleteListing,
  );
  routes.list(
    '/listings/:id/registrations',
    { summary: 'Who has registered', querystring: byTime, item: registration, parent: 'id' },
    listRegistrations,
  );
}

function experienceRoutes(app, ctx) {
  const reply = experienceCard.extend({ slots: z.array(slot), canManage: z.boolean() });
  const routes = itemRoutes(app, ctx, { reply, read: experiences.getExperience });
  routes.list(
    '/groups/:id/experiences',
    {
      summary: 'Experiences that can be booked',
      auth: 'optional',
      querystring: byTime,
      item: experienceCard,
    },
    experiences.listGroupExperiences,
  );
  routes.create(
    '/groups/:id/experiences',
    { summary: 'Post an experience', body: input.newExperience },
    experiences.createExperience,
  );
  routes.show('/experiences/:id', { summary: 'An experience and its upcoming slots' });
  routes.edit(
    '/experiences/:id',
    { summary: 'Edit an experience', body: input.experienceChanges },
    experiences.editExperience,
  );
  routes.end(
    '/experiences/:id',
    { summary: 'End an experience, and cancel and refund its upcoming slots' },
    experiences.endExperience,
  );
  routes.list(
    '/experiences/:id/bookings',
    {
      summary: 'Who has booked',
      querystring: byTime.extend({ slotId: id.optional() }),
      item: booking,
      parent: 'id',
    },
    listBookings,
  );
}

function slotRoutes(app, ctx) {
  const routes = itemRoutes(app, ctx, { reply: slot, read: slots.getSlot });
  routes.list(
    '/groups/:id/slots',
    { summary: 'The group’s upcoming or past slots', querystring: periodQuery, item: groupSlot },
    slots.listGroupSlots,
  );
  routes.create(
    '/experiences/:id/slots',
    { summary: 'Add a slot', body: input.newSlot, parent: 'experienceId' },
    slots.createSlot,
  );
  routes.edit('/slots/:id', { summary: 'Edit a slot', body: input.slotChanges }, slots.editSlot);
  routes.end('/slots/:id', { summary: 'Cancel and refund a slot' }, slots.deleteSlot);
}

function planRoutes(app, ctx) {
  const routes = itemRoutes(app, ctx, { reply: plan, read: plans.getPlan });
  const querystring = pageQuery(input.periodDays, id);
  routes.list(
    '/groups/:id/plans',
    { summary: 'Membership plans on sale', auth: 'optional', querystring },
    plans.listPlans,
  );
  routes.create(
    '/groups/:id/plans',
    { summary: 'Sell a membership plan', body: input.newPlan },
    plans.createPlan,
  );
  routes.edit('/plans/:id', { summary: 'Edit a plan', body: input.planChanges }, plans.editPlan);
  routes.end('/plans/:id', { summary: 'Stop selling a plan' }, plans.endPlan);
}

export function market(app, ctx) {
  for (const job of [deadlineJob, membershipSpotJob, ...reminderJobs]) ctx.dueWork.add(job);
  for (const add of [listingRoutes, experienceRoutes, slotRoutes, planRoutes]) add(app, ctx);
}
