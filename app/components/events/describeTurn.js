import { RECENT_DATES } from '@activity-group-events/core/queue/turns.js';
import { i18n } from '../../locales/i18n';
import { ordinal } from './describe';

const t = (key, values) => i18n.t(`playing:turn.${key}`, values);

/** "3rd of 28". */
export const placeInTurns = ({ rank, of }) => t('place', { place: ordinal(rank), of });

/** Why an ask stood where it did, in the order of the rule's lines. `who` is 'you' or 'they'. */
export function reasonsForTurn({ regular, missedOut, recentSpots, byLot }, event, who) {
  // Without a recent spot, there may never have been a last one to count from.
  const missed = recentSpots > 0 ? 'missedOutSince' : 'missedOut';
  return [
    regular && t(`${who}.regular`),
    missedOut > 0 && t(`${who}.${missed}`, { count: missedOut }),
    event.seriesId && t(`${who}.recentSpots`, { count: recentSpots, dates: RECENT_DATES }),
    byLot && t('byLot'),
  ]
    .filter(Boolean)
    .join(' ');
}
