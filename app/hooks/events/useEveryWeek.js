import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { api } from '../../services/api';
import { patchCached } from '../../services/cache';
import { askForNotifications } from '../../services/notifications/display';
import { confirm, toast } from '../../stores/overlays';
import { useAction } from '../useApi';
import { eventViews } from './useEvent';

/** `mutate(isOn)` turns every week on or off. Off, it offers to cancel the RSVPs that it made. */
export function useEveryWeek(event) {
  const { t } = useTranslation('playing');
  const path = `/series/${event.seriesId}/every-week`;

  async function turnOn() {
    await api.put(path);
    patchCached(event.id, { everyWeek: true });
    toast(t('everyWeek.on'));
    askForNotifications();
  }

  async function turnOff() {
    await api.delete(path);
    patchCached(event.id, { everyWeek: false });
    const { rsvpCount: count } = await api.get(path);
    const cancels =
      count > 0 &&
      (await confirm({
        title: t('everyWeek.cancel.title', { count }),
        body: [
          t('everyWeek.cancel.body', { count }),
          event.priceCents > 0 && t('everyWeek.cancel.paid'),
        ]
          .filter(Boolean)
          .join(' '),
        confirmLabel: t('everyWeek.cancel.yes', { count }),
        cancelLabel: t('everyWeek.cancel.no', { count }),
        icon: Repeat,
        danger: true,
      }));
    if (cancels) await api.delete(path, { cancelRsvps: true });
  }

  return useAction((isOn) => (isOn ? turnOn() : turnOff()), { refreshes: eventViews(event) });
}
