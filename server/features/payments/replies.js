import * as z from 'zod';
import { instant } from '#platform/http/schemas.js';

const optionalText = z.string().nullable();
const optionalInt = z.int().nullable();

const amounts = z.object({
  subtotalCents: z.int(),
  discountCents: z.int(),
  totalCents: z.int(),
  currency: z.string(),
  code: optionalText,
  quantity: z.int(),
  holdExpiresAt: instant.nullable(),
});

const item = z.object({
  title: z.string(),
  link: z.string(),
  groupId: z.string(),
  groupName: z.string(),
  startsAt: instant.nullable(),
  utcOffsetMinutes: optionalInt,
  timeZone: optionalText,
});

export const quoteReply = amounts.extend({
  unitCents: z.int(),
  isGoing: z.boolean(),
  isMine: z.boolean().describe('I am already going, registered or booked'),
  item: item.extend({
    refundUntil: instant.nullable(),
    periodDays: optionalInt,
    spotsLeft: optionalInt,
    minQuantity: z.int(),
    maxQuantity: z.int(),
  }),
});

export const paymentReply = amounts.extend({
  ...item.shape,
  id: z.string(),
  userId: z.string(),
  buyerName: z.string(),
  itemType: z.string(),
  itemId: z.string(),
  status: z.string(),
  isOpen: z.boolean(),
  providerRef: optionalText,
  clientSecret: optionalText,
  pageUrl: optionalText,
  createdAt: instant,
  paidAt: instant.nullable(),
  periodEndsAt: instant.nullable(),
  refundRequest: optionalText,
  refundNote: optionalText,
  refundAnswer: optionalText,
  refundedAt: instant.nullable(),
  refundSent: z.boolean(),
  refundFailed: z.boolean().describe('The card would not take it, so the organizers owe it'),
  awaitsCover: z.boolean().describe('New payments may yet settle its open request'),
});

const takings = z.object({ paymentCount: z.int(), netCents: z.int() });

export const summaryReply = takings.extend({
  currency: z.string(),
  payoutConnected: z.boolean(),
  grossCents: z.int(),
  refundedCents: z.int(),
  openRequests: z.int(),
  byType: z.array(takings.extend({ itemType: z.string() })),
});

export const discountReply = z.object({
  id: z.string(),
  groupId: z.string(),
  code: z.string(),
  percentOff: optionalInt,
  amountOffCents: optionalInt,
  currency: z.string(),
  appliesTo: z.string(),
  maxUses: optionalInt,
  usedCount: z.int(),
  validUntil: instant.nullable(),
  utcOffsetMinutes: optionalInt,
});

export const payoutReply = z.object({ connected: z.boolean(), onboardingUrl: optionalText });
