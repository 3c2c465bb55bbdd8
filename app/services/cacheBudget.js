// Android reads at most about 2 MB in one entry, and a character can take three bytes.
const BUDGET_CHARACTERS = 600_000;
const PAGES_KEPT = 3;

// Who I am and what I have signed up for outlast any amount of browsing.
const isMine = ({ queryKey: [path] }) => /^\/(me|config)(\/|$)/.test(path);

const byWorth = (a, b) => isMine(b) - isMine(a) || b.state.dataUpdatedAt - a.state.dataUpdatedAt;

function forStorage(query) {
  let { data } = query.state;
  if (data?.pages) {
    data = {
      pages: data.pages.slice(0, PAGES_KEPT),
      pageParams: data.pageParams.slice(0, PAGES_KEPT),
    };
  }
  const settled = { status: 'success', error: null, fetchFailureReason: null };
  return { ...query, state: { ...query.state, ...settled, data } };
}

/** The cache as JSON, without the longest-unseen queries that would not fit on the device. */
export function serializeWithinBudget(client) {
  let room = BUDGET_CHARACTERS;
  const queries = [];
  for (const query of client.clientState.queries.map(forStorage).sort(byWorth)) {
    const { length } = JSON.stringify(query);
    if (length > room) continue;
    room -= length;
    queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { ...client.clientState, queries } });
}
