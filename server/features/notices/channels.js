import { addMinutes } from '#core/time.js';
import { raw, sql } from '#platform/sql.js';
import { kindsWhere } from './kinds/index.js';

const MAIL_AFTER_MINUTES = 1;
const DIGEST_AFTER_MINUTES = 15;

const mailedAs = (...ways) =>
  raw(`('${kindsWhere(({ mail }) => ways.includes(mail)).join("', '")}')`);

/** SQL for the `digest_at` of a new notification. */
export const digestTime = (kind, now) => sql`
  case when ${kind} in ${mailedAs('digest')}
    then ${addMinutes(now, DIGEST_AFTER_MINUTES)}::timestamptz end`;

/** SQL that plans the mail of the new notifications `stored`, for the kinds that have their own. */
export const planMail = (now) => sql`
  insert into notification_mail (id, user_id, due_at, is_urgent)
  select id, user_id, ${addMinutes(now, MAIL_AFTER_MINUTES)}, kind in ${mailedAs('urgent')}
  from stored where kind in ${mailedAs('urgent', 'own')}`;
