import * as z from 'zod';
import {
  activityTypes,
  asPlainAscii,
  latitude,
  line,
  longitude,
  uploadUrl,
  wholeNumber,
  wholePosition,
} from './fields.js';

const EMAIL_MESSAGE = 'Enter an email address, such as sam@example.com.';
const CODE_MESSAGE = 'Enter the six digits from the email.';

export const email = z
  .string(EMAIL_MESSAGE)
  .trim()
  .max(254, EMAIL_MESSAGE)
  .regex(z.regexes.html5Email, EMAIL_MESSAGE)
  .regex(/@.+\./, EMAIL_MESSAGE)
  .toLowerCase();

// Only for an address that a mailed code will prove. A provider's must count as it is written.
const typedEmail = z.string(EMAIL_MESSAGE).overwrite(asPlainAscii).pipe(email);

export const codeRequest = z.object({ email: typedEmail });

export const codeEntry = z.object({
  email: typedEmail,
  code: z
    .string(CODE_MESSAGE)
    .overwrite((code) => asPlainAscii(code).replace(/[\s-]/g, ''))
    .regex(/^\d{6}$/, CODE_MESSAGE),
});

export const profileChanges = z
  .object({
    displayName: line('your name', { min: 1, max: 60 }),
    photoUrl: uploadUrl.nullable(),
    interests: activityTypes(200),
    homeLat: latitude.nullable(),
    homeLng: longitude.nullable(),
    homeLabel: line('a place', { max: 120 }).nullable(),
    radiusKm: wholeNumber(1, 100),
  })
  .partial()
  .check(wholePosition('homeLat', 'homeLng'));
