import { accounts } from './accounts/index.js';
import { answering } from './answering/index.js';
import { calendars } from './calendars/index.js';
import { community } from './community/index.js';
import { discovery } from './discovery/index.js';
import { events } from './events/index.js';
import { following } from './following/index.js';
import { groups } from './groups/index.js';
import { lifecycle } from './lifecycle/index.js';
import { market } from './market/index.js';
import { notifications } from './notifications/index.js';
import { organizing } from './organizing/index.js';
import { payments } from './payments/index.js';
import { places } from './places/index.js';
import { season } from './season/index.js';
import { sharing } from './sharing/index.js';
import { uploads } from './uploads/index.js';

/** Each is `(app, ctx)`, and adds its routes, socket frames and due work. */
export const FEATURES = [
  accounts,
  places,
  uploads,
  groups,
  events,
  market,
  community,
  payments,
  lifecycle,
  season,
  discovery,
  following,
  organizing,
  calendars,
  sharing,
  notifications,
  answering,
];
