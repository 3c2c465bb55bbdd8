import * as z from 'zod';
import { capacity } from './events.js';
import {
  asPlainAscii,
  id,
  latitude,
  line,
  longitude,
  MAX_PRICE_CENTS,
  priceCents,
  text,
  venueLink,
  when,
  wholePosition,
  wholeNumber,
} from './fields.js';

export const ITEM_TYPES = ['event', 'listing', 'experience', 'membership'];
export const LISTING_KINDS = ['tournament', 'competition', 'membership', 'other'];
export const EXPERIENCE_FORMATS = ['group', 'one_to_one'];
export const DISCOUNT_TARGETS = ['all', ...ITEM_TYPES];
export const MAX_QUANTITY = 10;

const title = line('a title', { min: 1, max: 100 });
const description = text('a description', { max: 2000 });
const amountCents = z
  .int('Enter an amount.')
  .min(1, 'Enter an amount above zero.')
  .max(MAX_PRICE_CENTS, 'This amount is too large.');

const venue = {
  venueLabel: line('a venue', { max: 120 }).nullish(),
  venueLink: venueLink.nullish(),
  lat: latitude.nullish(),
  lng: longitude.nullish(),
};

const listingFields = z.object({
  title,
  description: description.optional(),
  priceCents: priceCents.optional(),
  capacity: capacity.nullish(),
  registrationDeadline: when.optional(),
  startsAt: when,
  ...venue,
});

export const newListing = listingFields
  .extend({ kind: z.enum(LISTING_KINDS, 'Choose a kind of listing.'), planId: id.nullish() })
  .check(wholePosition())
  .refine(({ kind, planId }) => kind !== 'membership' || planId, {
    path: ['planId'],
    message: 'Choose the plan that this listing sells.',
  });

export const listingChanges = listingFields
  .extend({ status: z.enum(['open', 'closed'], 'A listing can be open or closed.') })
  .partial()
  .check(wholePosition());

const experienceFields = z.object({
  title,
  description: description.optional(),
  hostId: id.optional(),
  priceCents: priceCents.optional(),
  durationMin: wholeNumber(5, 1440),
  ...venue,
});

export const newExperience = experienceFields
  .extend({ format: z.enum(EXPERIENCE_FORMATS, 'Choose a group or one-to-one format.') })
  .check(wholePosition());

export const experienceChanges = experienceFields.partial().check(wholePosition());

export const newSlot = z.object({ startsAt: when, capacity: capacity.optional() });

export const slotChanges = newSlot.partial();

export const periodDays = wholeNumber(1, 3660);

const planFields = z.object({
  name: line('a name', { min: 1, max: 60 }),
  priceCents: amountCents,
  periodDays,
});

export const newPlan = planFields.extend({
  currency: z.string('Enter a currency, such as EUR.').trim().toUpperCase().optional(),
});

export const planChanges = planFields.partial();

const CODE_MESSAGE = 'A code has 4 to 20 letters or digits, without spaces.';

export const discountCode = z
  .string(CODE_MESSAGE)
  .overwrite(asPlainAscii)
  .trim()
  .toUpperCase()
  .regex(/^[A-Z0-9_-]{4,20}$/, CODE_MESSAGE);

const discountTerms = z.object({
  appliesTo: z.enum(DISCOUNT_TARGETS, 'Choose what the code is for.').optional(),
  maxUses: wholeNumber(1, 1_000_000).nullish(),
  validUntil: when.nullish(),
});

export const newDiscount = discountTerms
  .extend({
    code: discountCode,
    percentOff: wholeNumber(1, 100).nullish(),
    amountOffCents: amountCents.nullish(),
  })
  .refine(({ percentOff, amountOffCents }) => !percentOff !== !amountOffCents, {
    path: ['percentOff'],
    message: 'Give either a percentage or an amount.',
  });

/** What a code takes off stays as it is, since people have been given it. */
export const discountChanges = discountTerms;

export const itemType = z.enum(ITEM_TYPES, `Choose one of: ${ITEM_TYPES.join(', ')}.`);

export const order = z.object({
  itemType,
  itemId: id,
  code: z.string(CODE_MESSAGE).trim().nullish(),
  quantity: wholeNumber(1, MAX_QUANTITY).optional(),
  totalCents: wholeNumber(0, MAX_QUANTITY * MAX_PRICE_CENTS).optional(),
});

export const refundNote = z.object({ note: text('a note', { max: 500 }).nullish() });
