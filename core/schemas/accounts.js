import punycode from 'punycode.js';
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
const LINK_MESSAGE = 'This link is incomplete. Open it again from the mail.';
const MAX_EMAIL = 254;

const withDomain = (convert) => (address) =>
  address.length > MAX_EMAIL ? address : address.replace(/[^@]+$/, convert);

/** Addresses are stored and mailed with their domain in ASCII. This is how people spell it. */
export function readableEmail(address) {
  try {
    return withDomain(punycode.toUnicode)(address);
  } catch {
    // The domain starts with xn-- but is not valid Punycode, so it stays as it was typed.
    return address;
  }
}

export const email = z
  .string(EMAIL_MESSAGE)
  .trim()
  .overwrite(withDomain((domain) => punycode.toASCII(domain.toLowerCase())))
  .max(MAX_EMAIL, EMAIL_MESSAGE)
  .regex(z.regexes.html5Email, EMAIL_MESSAGE)
  .regex(/@.+\./, EMAIL_MESSAGE)
  .toLowerCase();

// Only for an address that a mailed code will prove. A provider's must count as it is written.
const typedEmail = z.string(EMAIL_MESSAGE).overwrite(asPlainAscii).pipe(email);

export const appPath = z
  .string()
  .regex(/^\/(\w[\w/?=&%.-]{0,300})?$/, 'Give a path, such as /discover.');

export const codeRequest = z.object({ email: typedEmail, returnTo: appPath.optional() });

export const codeEntry = z.object({
  email: typedEmail,
  code: z
    .string(CODE_MESSAGE)
    .overwrite((code) => asPlainAscii(code).replace(/[\s-]/g, ''))
    .regex(/^\d{6}$/, CODE_MESSAGE),
  ticket: z.string().max(100).optional(),
});

export const linkEntry = z.object({
  email: typedEmail,
  token: z.string(LINK_MESSAGE).max(100, LINK_MESSAGE),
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
