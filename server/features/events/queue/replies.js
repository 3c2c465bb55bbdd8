import * as z from 'zod';
import { RECENT_DATES } from '#core/queue/turns.js';
import { instant } from '#platform/http/schemas.js';

const status = z.enum(['going', 'pending_payment', 'waitlist', 'asked', 'cancelled']);

const turn = z
  .object({
    rank: z.int(),
    of: z.int(),
    regular: z.boolean(),
    missedOut: z.int().describe('Dates of the series missed out on since the last spot'),
    recentSpots: z.int().describe(`Spots in the series’ last ${RECENT_DATES} dates`),
    byLot: z.boolean().describe('Someone else had the same claim'),
  })
  .describe('Where an ask stood when the spots were given out, and why');

export const myAnswer = z.enum(['yes', 'no']).nullable();

export const myRsvp = z.object({
  id: z.string(),
  eventId: z.string(),
  userId: z.string().nullable(),
  status,
  position: z.int().nullable(),
  plusOnes: z.int(),
  holdExpiresAt: instant.nullable(),
  promoteUntil: instant.nullable(),
  priceCents: z.int().describe('Of one spot, when it was held'),
  unpaidHolds: z.int().describe('How many of my holds in a row went unpaid'),
  confirmed: z.boolean().describe('False from a late promotion until “I’m coming”'),
  added: z.boolean().describe('By an organizer'),
  everyWeek: z.boolean().describe('Made by being in the series every week'),
  turn: turn.nullable(),
  createdAt: instant,
  updatedAt: instant.describe('When the status last changed'),
});

const forOrganizers = myRsvp
  .pick({ holdExpiresAt: true, promoteUntil: true, priceCents: true, createdAt: true })
  .extend(myRsvp.pick({ confirmed: true, added: true, turn: true }).shape)
  .extend({
    here: z.boolean(),
    paid: z.boolean(),
    answered: z.boolean().describe('False for someone added who has not answered themselves'),
  })
  .partial();

export const rosterEntry = z.object({
  id: z.string(),
  eventId: z.string(),
  personId: z.string().describe('The user’s id, or a guest’s own'),
  userId: z.string().nullable(),
  displayName: z.string().optional(),
  photoUrl: z.string().nullish(),
  status,
  position: z.int().nullable(),
  plusOnes: z.int(),
  endedFrom: status.nullish().describe('Once cancelled, the status that it had'),
  ...forOrganizers.shape,
});

/** An entry of the roster, or of Can't go or No answer, where only the person is certain. */
export const listedPerson = rosterEntry.partial().extend({
  declinedAt: instant.optional(),
});

export const rosterCounts = z.object({
  going: z.int().describe('Spots, as are held, here and paid; the others count people'),
  held: z.int(),
  here: z.int(),
  paid: z.int(),
  unconfirmed: z.int(),
  waiting: z.int(),
  asked: z.int(),
  declined: z.int(),
  noAnswer: z.int(),
});

export const historyLine = z.object({
  id: z.int(),
  at: instant,
  action: z.string(),
  reason: z.string().nullable(),
  amount: z.int().nullable().describe('The party’s plus-ones, or the new capacity'),
  previousAmount: z.int().nullable().describe('The plus-ones before they changed'),
  turn: turn.nullable(),
  personId: z.string().nullable(),
  userId: z.string().nullable(),
  displayName: z.string().nullable(),
  actorId: z.string().nullable(),
  actorName: z.string().nullable(),
});

export const capacityPreview = z.object({
  count: z.int(),
  first: z.array(z.object({ displayName: z.string(), plusOnes: z.int() })),
});
