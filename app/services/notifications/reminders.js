import { reminderTime } from '@activity-group-events/core/reminders.js';
import { serverNow } from '../../stores/clock';
import { formatTime } from '../../utils/dates';
import { i18n } from '../../locales/i18n';
import { storedList } from './storedList';
import { systemTray } from './systemTray';

// iOS keeps 64 pending notifications at most.
const MOST_PLANNED = 50;

/** The reminders that were planned here: those that are no longer pending have been shown. */
const planned = storedList('planned-reminders');

const reminderId = (eventId) => `reminder-${eventId}`;

/** The event may be moved or cancelled before this shows, so it says only what the phone last knew. */
const toReminder = ({ itemId, title, link, startsAt, utcOffsetMinutes, venueLabel }) => ({
  id: reminderId(itemId),
  title: i18n.t('notifications:reminder.title', { title }),
  body: i18n.t('notifications:reminder.body', {
    time: formatTime(startsAt, utcOffsetMinutes),
    venue: venueLabel,
  }),
  link,
  inMs: Date.parse(reminderTime({ startsAt })) - serverNow(),
});

/** Makes the phone's pending reminders those of the activities that the person is going to. */
export async function planReminders(activities) {
  const { planner } = systemTray;
  if (!planner) return;
  const allowed = (await systemTray.permission()) === 'granted';
  const reminders = activities
    .filter(({ itemType, status }) => allowed && itemType === 'event' && status === 'going')
    .map(toReminder);
  const wanted = reminders.filter(({ inMs }) => inMs > 0).slice(0, MOST_PLANNED);
  const wantedIds = wanted.map(({ id }) => id);

  await planned.update(async (plannedIds) => {
    const pendingIds = await planner.pendingIds();
    for (const id of pendingIds) if (!wantedIds.includes(id)) await planner.remove(id);
    for (const reminder of wanted) await planner.add(reminder, Date.now() + reminder.inMs);
    const shownIds = reminders
      .map(({ id }) => id)
      .filter((id) => plannedIds.includes(id) && !pendingIds.includes(id));
    return [...new Set([...shownIds, ...wantedIds])];
  });
}

/**
 * Whether the phone has already shown its own twin of the server's reminder. A twin that is still
 * pending is withdrawn, so either way the person sees one.
 */
export async function wasRemindedLocally({ kind, eventId }) {
  const { planner } = systemTray;
  if (kind !== 'reminder' || !planner) return false;
  const id = reminderId(eventId);
  let shown;
  await planned.update(async (plannedIds) => {
    shown = plannedIds.includes(id) && !(await planner.pendingIds()).includes(id);
    if (!shown) await planner.remove(id);
    return plannedIds.filter((other) => other !== id);
  });
  return shown;
}
