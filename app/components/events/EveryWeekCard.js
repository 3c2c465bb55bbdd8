import { askRefusal, takesAsk } from '@activity-group-events/core/queue/admission.js';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { useEveryWeek } from '../../hooks/events/useEveryWeek';
import { Card, Toggle } from '../ui';

/** What every week does for me in a series of such dates: 'asks', 'rsvps' or nothing. */
function effectOf(event) {
  if (takesAsk(event, event)) return 'asks';
  return !event.rsvpOpensAt && event.priceCents === 0 && 'rsvps';
}

/** The switch for being in a series every week, for whoever can use it. */
export function EveryWeekCard({ event }) {
  const { t } = useTranslation('playing');
  const { mutate, isPending } = useEveryWeek(event);
  const { everyWeek, isRegular } = event;
  const effect = effectOf(event);
  if (!everyWeek && (!effect || askRefusal(event, event))) return null;
  const hint = [isRegular && t('everyWeek.regular'), t(`everyWeek.${effect || 'asks'}`)];
  return (
    <Card flush>
      <Toggle
        online
        icon={Repeat}
        label={t('everyWeek.label')}
        hint={hint.filter(Boolean).join(' ')}
        value={everyWeek}
        disabled={isPending}
        aria-busy={isPending}
        onChange={mutate}
      />
    </Card>
  );
}
