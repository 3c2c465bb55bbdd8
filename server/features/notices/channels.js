import { addMinutes } from '#core/time.js';
import { literals, sql } from '#platform/sql.js';
import { kindsWhere } from './kinds/index.js';

const MAIL_AFTER_MINUTES = 1;
const DIGEST_AFTER_MINUTES = 15;

const mailedAs = (...ways) => literals(kindsWhere(({ mail }) => ways.includes(mail)));

// News with `facts.isPressing` cannot wait for a digest, and is mailed at that moment.
const IS_PRESSING = sql`coalesce(facts ? 'isPressing', false)`;

/** SQL for the `digest_at` of a new notification, whose `facts` are in scope. */
export const digestTime = (kind, now) => sql`
  case when ${kind} in ${mailedAs('digest')} and not ${IS_PRESSING}
    then ${addMinutes(now, DIGEST_AFTER_MINUTES)}::timestamptz end`;

/** SQL that plans the mail of the new notifications `stored`, for those that have their own. */
export const planMail = (now) => sql`
  insert into notification_mail (id, user_id, due_at, is_urgent)
  select id, user_id,
    case when ${IS_PRESSING} then ${now}::timestamptz else ${addMinutes(now, MAIL_AFTER_MINUTES)} end,
    kind in ${mailedAs('urgent')}
  from stored where kind in ${mailedAs('urgent', 'own')} or ${IS_PRESSING}`;
