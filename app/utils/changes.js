const isSame = (a, b) => JSON.stringify(a) === JSON.stringify(b);

/**
 * The fields of an edit that differ from before, so that it does not undo someone else's.
 * `sentWith` names, for a field, those that the server reads together with it.
 */
export function changesOf(before, after, sentWith = {}) {
  const changed = Object.keys(after).filter((name) => !isSame(before[name], after[name]));
  const sent = new Set(changed.flatMap((name) => [name, ...(sentWith[name] ?? [])]));
  return Object.fromEntries(Object.entries(after).filter(([name]) => sent.has(name)));
}
