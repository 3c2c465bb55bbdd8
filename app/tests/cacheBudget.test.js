import { serializeWithinBudget } from '../services/cacheBudget';

const query = (path, dataUpdatedAt, data) => ({
  queryKey: [path, {}],
  state: { dataUpdatedAt, data },
});

const stored = (...queries) =>
  JSON.parse(serializeWithinBudget({ clientState: { queries } })).clientState.queries;

test('when the cache is too large, my own data stays, and then the newest', () => {
  const bulk = 'x'.repeat(250_000);
  const kept = stored(
    query('/me/activities', 1, bulk),
    query('/groups', 2, bulk),
    query('/events', 3, bulk),
  );
  expect(kept.map(({ queryKey: [path] }) => path)).toEqual(['/me/activities', '/events']);
});

test('a long list keeps its first pages, with their cursors', () => {
  const pageParams = [null, 'b', 'c', 'd'];
  const [{ state }] = stored(query('/events', 1, { pages: [1, 2, 3, 4], pageParams }));
  expect(state.data).toEqual({ pages: [1, 2, 3], pageParams: [null, 'b', 'c'] });
});
