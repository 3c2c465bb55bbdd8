import * as z from 'zod';
import { text } from './fields.js';

/** How to pay a group's organizers. Without it, later dates are not owed. */
export const paymentInstructions = text('how to pay you', { max: 500 })
  .transform((value) => value || null)
  .nullable();

const BALANCE_MESSAGE = 'Send the balance that you saw, as a whole number.';

export const settlement = z.object({
  owesCents: z
    .int(BALANCE_MESSAGE)
    .min(0, BALANCE_MESSAGE)
    .describe('The balance that the caller saw; 409 if it has changed'),
});

export const ATTENDANCE_COUNTS = ['played', 'noShows', 'lateDrops', 'missedOut'];

export const BACKWARDS_PERIOD = 'The period cannot end before it begins.';

const DAY_MESSAGE = 'Enter a day from 1970 on, such as 2027-03-10.';

const dayOrTime = z
  .union([z.iso.date(), z.iso.datetime({ local: true, offset: true })], DAY_MESSAGE)
  .refine((value) => value >= '1970' && value < '2200', DAY_MESSAGE);

export const attendanceView = z.object({
  since: dayOrTime.optional().describe('A day in the group’s time zone, or an instant'),
  until: dayOrTime.optional().describe('The last day, or an instant before which dates started'),
  sort: z
    .enum(['name', ...ATTENDANCE_COUNTS], `Choose name or one of ${ATTENDANCE_COUNTS.join(', ')}.`)
    .default('name')
    .describe('A count sorts the highest first'),
});
