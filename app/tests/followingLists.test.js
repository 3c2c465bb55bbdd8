import { withListingsRaised } from '../utils/feedOrder';
import { withDatesFolded } from '../utils/foldedDates';

const event = (itemId) => ({ itemType: 'event', itemId });
const listing = (itemId, day, fields) => ({
  itemType: 'listing',
  itemId,
  registrationDeadline: `2027-03-0${day}T12:00:00.000Z`,
  spotsLeft: null,
  ...fields,
});

test('open listings move up by their deadlines, once each, and the others keep their places', () => {
  const [late, soon, unloaded] = [listing('late', 8), listing('soon', 2), listing('unloaded', 5)];
  const settled = [
    listing('full', 1, { spotsLeft: 0 }),
    listing('mine', 1, { myRegistration: {} }),
  ];
  const feed = [...[1, 2, 3, 4, 5].map(event), ...settled, late, soon];
  const rows = withListingsRaised(feed, [...settled, late, soon, unloaded]);
  expect(rows.map(({ itemId }) => itemId).join(' ')).toBe('1 2 soon 3 4 unloaded 5 full mine late');
});

test('a series folds its routine dates, but never one that I chose or have to pay for', () => {
  const date = (id, myRsvp, seriesId = 'a') => ({ id, event: { seriesId, myRsvp } });
  const activities = [
    ...[1, 2, 3].map((id) => date(id, { status: 'asked' })),
    date(4, { status: 'going', everyWeek: false }),
    date(5, { status: 'pending_payment', everyWeek: true }),
    date(6, { status: 'going', everyWeek: true }),
    date(7, { status: 'asked' }, 'b'),
  ];
  const rows = withDatesFolded(activities, []);
  expect(rows.map(({ id }) => id)).toEqual([1, 2, 4, 5, 7]);
  expect(rows[1].fold.count).toBe(2);
  expect(withDatesFolded(activities, [rows[1].fold.key])).toEqual(activities);
});
