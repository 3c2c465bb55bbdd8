import { accounts } from './accounts/index.js';
import { uploads } from './uploads/index.js';
import { places } from './places/index.js';
import { discovery } from './discovery/index.js';
import { groups } from './groups/index.js';
import { sharing } from './sharing/index.js';
import { events } from './events/index.js';
import { rsvps } from './rsvps/index.js';
import { notifications } from './notifications/index.js';
import { following } from './following/index.js';
import { calendars } from './calendars/index.js';
import { market } from './market/index.js';
import { payments } from './payments/index.js';
import { community } from './community/index.js';
import { moderation } from './moderation/index.js';

/** Each is `(app, ctx)`, and adds its routes, socket frames and due work. */
export const FEATURES = [
  accounts,
  uploads,
  places,
  discovery,
  groups,
  sharing,
  events,
  rsvps,
  notifications,
  following,
  calendars,
  market,
  payments,
  community,
  moderation,
];
