import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { describe, test } from 'node:test';
import { TOGGLES } from '#core/notificationKinds.js';
import { addMinutes, DAY } from '#core/time.js';
import { announce, notify } from '../notify.js';
import { KINDS } from './index.js';
import { never } from './truths.js';

const now = '2090-03-01T12:00:00.000Z';
const inDays = (days) => addMinutes(now, days * DAY);

const ITEM = {
  id: 'sample',
  type: 'event',
  title: 'Five-a-side',
  startsAt: inDays(3),
  endsAt: inDays(3.1),
  closesAt: inDays(2),
  timeZone: 'Europe/London',
  venueLabel: 'Sample Park',
  hostName: 'Olga',
  isCancelled: false,
  isOver: false,
  capacity: 10,
  minimum: 8,
  rsvpCount: 6,
  heldCount: 0,
  datesLeft: 1,
};
const PAYMENT = {
  title: 'Cup',
  quantity: 1,
  totalCents: 500,
  currency: 'GBP',
  status: 'succeeded',
};

/** A sample of each fact that any kind stores. */
const FACTS = {
  was: { venueLabel: 'Old Hall' },
  reason: 'organizer',
  status: 'going',
  body: 'Bring bibs.',
  title: 'Clinic',
  targetType: 'post',
  going: 2,
};

/** The states that each subject can be in. Null is one that the reader may not see. */
const STATES = {
  item: [
    ITEM,
    { ...ITEM, admission: 'turns', opensAt: inDays(1) },
    { ...ITEM, isCancelled: true },
    { ...ITEM, startsAt: inDays(-1), isOver: true },
    null,
  ],
  spot: ['going', 'pending_payment', 'waitlist', 'asked', 'cancelled'].map((status) => ({
    status,
    size: 1,
    holdExpiresAt: inDays(1),
  })),
  standing: [
    { role: 'admin', status: 'active' },
    ...['active', 'expired', 'removed', 'none'].map((status) => ({ role: 'member', status })),
  ],
  payment: [
    { ...PAYMENT, refundRequest: 'open' },
    { ...PAYMENT, status: 'refunded', isRefundSent: true },
    { ...PAYMENT, status: 'refunded', isRefundGivenUp: true },
    null,
  ],
  dues: [{ owesCents: 1200, currency: 'GBP', paymentInstructions: null }, null],
  facts: [FACTS, { ...FACTS, isDeclined: true }, { ...FACTS, isRefund: true }],
};

const SITUATIONS = Object.entries(STATES).reduce(
  (all, [name, states]) => all.flatMap((one) => states.map((state) => ({ ...one, [name]: state }))),
  [
    {
      now,
      group: { name: 'Sample Kickabout' },
      actor: { name: 'Kim', status: 'pending' },
      writing: { type: 'post', authorName: 'Kim', body: 'Who has a pump?' },
    },
  ],
);

// As text, since the file imports icons that only a bundler can load.
const looks = await readFile(
  new URL('../../../../app/constants/notificationLooks.js', import.meta.url),
  'utf8',
);

function assertWorded(text) {
  assert.equal(typeof text, 'string');
  assert.doesNotMatch(text, /^$|undefined|null|false|NaN|\[object| {2}/);
}

describe('every kind has wording, a rule for when it stops being true, and a look in the app', () => {
  for (const [name, kind] of Object.entries(KINDS)) {
    test(name, () => {
      assert.ok(['urgent', 'own', 'digest', 'none'].includes(kind.mail));
      assert.ok(!kind.toggle || TOGGLES.includes(kind.toggle));
      for (const other of kind.replaces ?? []) assert.ok(KINDS[other], other);
      assert.ok(looks.includes(`\n  ${name}: [`), 'it has a look');

      const possible = SITUATIONS.filter((subjects) => subjects[kind.about]);
      const reasons = possible.map(kind.outdated).filter(Boolean);
      assert.ok(reasons.length < possible.length, 'it is true in some situation');
      assert.ok(reasons.length > 0 || kind.outdated === never, 'and not in some other');
      reasons.forEach(assertWorded);
      for (const subjects of possible.filter((each) => !kind.outdated(each))) {
        const { title, body } = kind.words(subjects);
        [title, body].forEach(assertWorded);
      }
    });
  }
});

test('an unknown kind is an error, before anything is stored', async () => {
  await assert.rejects(notify({}, [{ kind: 'promotd' }]), /Unknown kind of notification: promotd/);
  await assert.rejects(announce({}, { kind: 'toString' }), /Unknown kind/);
});
