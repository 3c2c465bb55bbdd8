import { fateOnLeaving } from '@activity-group-events/core/cancelling.js';
import { i18n } from '../../locales/i18n';
import { serverNow } from '../../stores/clock';
import { formatDate } from '../../utils/dates';
import { money } from '../../utils/money';
import { useMyActivities } from './useMyActivities';

const FATES = ['refunded', 'requested', 'forfeited', 'kept'];
const NAMED = 3;

function nameOf({ itemType, title, endsAt, totalCents, currency }) {
  if (itemType === 'membership') {
    return i18n.t('market:losses.membership', { title, date: formatDate(endsAt) });
  }
  return totalCents > 0 ? `${title} (${money(totalCents, currency)})` : title;
}

function sentenceOf(fate, activities) {
  const count = activities.length - NAMED;
  const names = activities.slice(0, NAMED).map(nameOf);
  if (count > 0) names.push(i18n.t('market:losses.more', { count }));
  return i18n.t(`market:losses.${fate}`, { items: names.join(', ') });
}

/**
 * Gives a function that resolves to sentences on what becomes of my purchases when I leave a private
 * group (`'left', groupId`) or delete my account (`'account_deleted'`).
 */
export function useLosses(reason, groupId) {
  const { refetch } = useMyActivities('upcoming', { enabled: false });
  return async () => {
    const { data } = await refetch({ cancelRefetch: false });
    const items = data?.pages.flatMap((page) => page.items).filter((one) => !one.calledOff) ?? [];
    const now = new Date(serverNow()).toISOString();
    const affected = items.filter((activity) =>
      // Whoever leaves a group is told of their paid time there in any case.
      groupId ? activity.groupId === groupId && activity.itemType !== 'membership' : true,
    );
    return FATES.flatMap((fate) => {
      const activities = affected.filter((one) => fateOnLeaving(one, reason, now) === fate);
      return activities.length > 0 ? sentenceOf(fate, activities) : [];
    });
  };
}
