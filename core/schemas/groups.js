import * as z from 'zod';
import {
  activityTypes,
  latitude,
  line,
  longitude,
  text,
  uploadUrl,
  wholeNumber,
  wholePosition,
} from './fields.js';
import { paymentInstructions } from './season.js';

const CURRENCY_MESSAGE = 'Enter a three-letter currency code, such as EUR.';

const groupFields = z.object({
  name: line('a name', { min: 3, max: 60 }),
  description: text('a description', { max: 2000 }),
  activityTypes: activityTypes(10),
  city: line('a city', { min: 1, max: 120 }),
  lat: latitude,
  lng: longitude,
  visibility: z.enum(['public', 'private'], 'Choose public or private.'),
  coverUrl: uploadUrl.nullable().optional(),
  currency: z
    .string(CURRENCY_MESSAGE)
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, CURRENCY_MESSAGE)
    .optional(),
});

export const newGroup = groupFields.extend({
  description: groupFields.shape.description.default(''),
  visibility: groupFields.shape.visibility.default('public'),
});

export const groupChanges = groupFields
  .extend({ paymentInstructions })
  .partial()
  .check(wholePosition());

export const inviteCode = line('an invite code', { min: 1, max: 100 }).toLowerCase();

export const joinRequest = z.object({
  inviteCode: inviteCode.nullish(),
  note: text('a note', { max: 300 }).nullish(),
});

export const membershipChanges = z.object({ muted: z.boolean('Choose true or false.') });

export const MAX_SEQ = 2 ** 31 - 1;

export const readMarks = z.object({
  chatSeq: wholeNumber(0, MAX_SEQ).default(0).describe('The newest message that I have seen'),
  board: z.boolean('Choose true or false.').default(false).describe('I have seen the board'),
});

export const memberChanges = z
  .object({
    role: z.enum(['owner', 'admin', 'member'], 'Choose owner, admin or member.'),
    status: z.enum(['active', 'declined', 'removed'], 'Choose active, declined or removed.'),
    from: z
      .enum(
        ['active', 'expired', 'pending', 'removed', 'none'],
        'Choose active, expired, pending, removed or none.',
      )
      .describe('The status that the caller saw; 409 if it is no longer that'),
  })
  .partial()
  .refine(({ role, status }) => !role !== !status, 'Send either a role or a status.');
