const DATES_SHOWN = 2;

/** Names the dates that come a season at a time, and that I did not choose one by one. */
function foldOf({ event, calledOff }) {
  if (!event?.seriesId) return null;
  if (calledOff) return `calledOff-${event.seriesId}`;
  const { everyWeek, status } = event.myRsvp ?? {};
  // A held spot needs paying for, so it always shows.
  const isRoutine = status === 'asked' || (everyWeek && status !== 'pending_payment');
  return isRoutine ? `routine-${event.seriesId}` : null;
}

/**
 * My activities, with only the next two of a series' routine dates. The second has `fold`, which
 * is `{ key, count }` of the others, unless that key is among `openKeys`.
 */
export function withDatesFolded(activities, openKeys) {
  const folds = new Map();
  return activities.flatMap((activity) => {
    const key = foldOf(activity);
    if (!key || openKeys.includes(key)) return [activity];
    const fold = folds.get(key) ?? { key, count: -DATES_SHOWN };
    folds.set(key, fold);
    fold.count += 1;
    if (fold.count > 0) return [];
    return [fold.count === 0 ? { ...activity, fold } : activity];
  });
}
