import { COOL_OFF, isLastHold } from '@activity-group-events/core/holds.js';
import { i18n } from '../locales/i18n';

/** What giving up a hold costs after so many unpaid ones, or false if nothing. */
export const lastHoldWarning = (unpaidHolds) =>
  isLastHold(unpaidHolds) && i18n.t('market:lastHold', { count: COOL_OFF });
