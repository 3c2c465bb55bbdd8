import * as z from 'zod';
import { instant } from '#platform/http/schemas.js';

const status = z.enum(['going', 'pending_payment', 'waitlist', 'cancelled']);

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
  createdAt: instant,
  updatedAt: instant.describe('When the status last changed'),
});

const forOrganizers = myRsvp
  .pick({ holdExpiresAt: true, promoteUntil: true, priceCents: true, createdAt: true })
  .extend({ here: z.boolean(), paid: z.boolean() })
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
  ...forOrganizers.shape,
});

export const historyLine = z.object({
  id: z.int(),
  at: instant,
  action: z.string(),
  reason: z.string().nullable(),
  amount: z.int().nullable().describe('The party’s plus-ones, or the new capacity'),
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
