import assert from 'node:assert/strict';
import { test } from 'node:test';
import { orderOfTurns } from './turns.js';

const asker = (personId, regular, missedOut, recentSpots, lot) => ({
  personId,
  regular,
  missedOut,
  recentSpots,
  lot,
});

test('regulars go first, then most missed out, then the fewest spots, and the lot breaks ties', () => {
  const order = orderOfTurns([
    asker('unlucky', false, 0, 4, 9),
    asker('lucky', false, 0, 4, 1),
    asker('seldom plays', false, 0, 1, 8),
    asker('missed once', false, 1, 0, 0),
    asker('missed twice', false, 2, 6, 7),
    asker('regular', true, 0, 8, 10),
  ]);
  assert.deepEqual(
    order.map(({ personId, turn }) => [turn.rank, personId, turn.byLot]),
    [
      [1, 'regular', false],
      [2, 'missed twice', false],
      [3, 'missed once', false],
      [4, 'seldom plays', false],
      [5, 'lucky', true],
      [6, 'unlucky', true],
    ],
  );
});
