import addressparser from 'nodemailer/lib/addressparser';
import * as z from 'zod';
import { email } from '#core/schemas/accounts.js';
import { encodeLogin } from '#platform/logins.js';
import { SetupError } from '#platform/setupError.js';

const LOOPBACK = /^(localhost|127\.\d+\.\d+\.\d+|\[::1\])$/;
const LOG_LEVELS = ['debug', 'info', 'warn', 'error'];
const REQUESTS_FOR_A_CHAT_MESSAGE = 20;
const OIDC = ['OIDC_ISSUER', 'OIDC_CLIENT_ID', 'OIDC_CLIENT_SECRET', 'OIDC_NAME'];
const ANDROID = ['ANDROID_PACKAGE', 'ANDROID_FINGERPRINTS'];

const text = z.string();
const address = (isFit) => text.refine((value) => URL.canParse(value) && isFit(new URL(value)));
const withLogin = (schema) => text.transform(encodeLogin).pipe(schema);
const isSecure = ({ protocol, hostname }) =>
  protocol === 'https:' || (protocol === 'http:' && LOOPBACK.test(hostname));
const secureAddress = address(isSecure);
const integer = (min, max) => z.coerce.number().int().min(min).max(max);
const list = (item) => text.transform((value) => value.split(/\s*,\s*/)).pipe(z.array(item));
const ipAddress = z.union([z.ipv4(), z.ipv6()]);
const networks = z.enum(['loopback', 'linklocal', 'uniquelocal']);

/** Each environment variable of a live server, and what it must be. */
export const SETTINGS = {
  DATABASE_URL: [
    // The address of a Unix socket has a user and no host, which URL refuses.
    withLogin(
      text
        .regex(/^postgres(ql)?:\/\//)
        .refine((value) => URL.canParse(value.replace('@/', '@host/'))),
    ),
    'a PostgreSQL address, such as postgres://user:password@127.0.0.1/clubs',
  ],
  PUBLIC_URL: [
    address((url) => isSecure(url) && url.href === `${url.origin}/`),
    'the https address that people open, without a path, such as https://clubs.example.com',
  ],
  SMTP_URL: [
    withLogin(address(({ protocol, hostname }) => /^smtps?:$/.test(protocol) && hostname)),
    'an SMTP address, such as smtps://user:password@mail.example.com',
  ],
  MAIL_FROM: [
    text.refine((value) => email.safeParse(addressparser(value)[0]?.address).success),
    'the sender of mail, such as "Town Sports <hello@example.com>"',
  ],
  OPERATOR_EMAIL: [email, 'the email address that gets reports'],
  HOST: [ipAddress.default('127.0.0.1'), 'an IP address of this machine, or 0.0.0.0 for all'],
  PORT: [integer(0, 65535).default(3000), 'a number from 0 to 65535'],
  TRUST_PROXY: [
    list(z.union([ipAddress, z.cidrv4(), z.cidrv6(), networks])).default(['loopback']),
    "your proxies' IP addresses or ranges, separated by commas",
  ],
  REQUESTS_PER_MINUTE: [integer(1, 1e12).default(1200), 'a whole number above 0'],
  LOG_LEVEL: [z.enum(LOG_LEVELS).default('info'), `one of ${LOG_LEVELS.join(', ')}`],
  PAYMENT_MODULE: [text.optional(), 'the path of a JavaScript module'],
  TERMS_URL: [secureAddress.optional(), 'an https address'],
  PRIVACY_URL: [secureAddress.optional(), 'an https address'],
  TILE_URL: [
    secureAddress.regex(/(?=.*\{z\})(?=.*\{x\})(?=.*\{y\})/).optional(),
    'an https address with {z}, {x} and {y}, such as https://tiles.example.com/{z}/{x}/{y}.png',
  ],
  TILE_CREDIT: [text.optional(), 'the credit for the map tiles'],
  OIDC_ISSUER: [secureAddress.optional(), "the sign-in provider's https address"],
  OIDC_CLIENT_ID: [text.optional(), 'the client id that the provider gave you'],
  OIDC_CLIENT_SECRET: [text.optional(), 'the client secret that the provider gave you'],
  OIDC_NAME: [text.optional(), "the provider's name, for its button"],
  APPLE_APP_ID: [
    text.regex(/^[A-Z\d]{10}\.[\w.-]+$/).optional(),
    'the team id and the bundle id, such as ABCDE12345.com.example.clubs',
  ],
  ANDROID_PACKAGE: [text.regex(/^\w+(\.\w+)+$/).optional(), 'a name such as com.example.clubs'],
  ANDROID_FINGERPRINTS: [
    list(text.toUpperCase().regex(/^[\dA-F]{2}(:[\dA-F]{2}){31}$/)).optional(),
    'SHA-256 certificate fingerprints (AB:CD:…), separated by commas',
  ],
};

/** Names every fault at once, and never repeats a value, since some hold passwords. */
function checkSettings(env) {
  const given = (name) => env[name]?.trim() || undefined;
  const needed = [OIDC, ANDROID].filter((together) => together.some(given)).flat();
  const settings = {};
  const faults = [];
  for (const [name, [schema, meaning]] of Object.entries(SETTINGS)) {
    const { success, data } = schema.safeParse(given(name));
    if (success && (given(name) || !needed.includes(name))) settings[name] = data;
    else faults.push(`${name} is not ${given(name) ? 'valid' : 'set'}. It must be ${meaning}.`);
  }
  if (faults.length > 0) throw new SetupError(faults.join('\n'));
  return settings;
}

/** The `ctx.config` of a live server. */
export function readConfig(env) {
  const settings = checkSettings(env);
  return {
    mode: 'live',
    databaseUrl: settings.DATABASE_URL,
    publicUrl: new URL(settings.PUBLIC_URL).origin,
    smtp: { url: settings.SMTP_URL, from: settings.MAIL_FROM },
    operatorEmail: settings.OPERATOR_EMAIL,
    host: settings.HOST,
    port: settings.PORT,
    trustProxy: settings.TRUST_PROXY,
    requestsPerMinute: settings.REQUESTS_PER_MINUTE,
    chatMessagesPerMinute: Math.ceil(settings.REQUESTS_PER_MINUTE / REQUESTS_FOR_A_CHAT_MESSAGE),
    logLevel: settings.LOG_LEVEL,
    paymentModule: settings.PAYMENT_MODULE,
    termsUrl: settings.TERMS_URL,
    privacyUrl: settings.PRIVACY_URL,
    tileUrl: settings.TILE_URL,
    tileCredit: settings.TILE_CREDIT,
    oidc: settings.OIDC_ISSUER && {
      issuer: settings.OIDC_ISSUER,
      clientId: settings.OIDC_CLIENT_ID,
      clientSecret: settings.OIDC_CLIENT_SECRET,
      name: settings.OIDC_NAME,
    },
    appLinks: {
      appleAppId: settings.APPLE_APP_ID,
      androidPackage: settings.ANDROID_PACKAGE,
      androidFingerprints: settings.ANDROID_FINGERPRINTS,
    },
  };
}
