import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { InfoLine } from '../ui';
import { isRefundable } from '../../utils/refunds';
import { formatDeadlineOf, windowAt } from './describe';

/** When RSVPs open and close, how many are needed, and what cancelling does to a payment. */
export function Deadlines({ event, now }) {
  const { t } = useTranslation('events');
  if (windowAt(event, now) === 'started') return null;
  function line(icon, key, deadline) {
    if (!(Date.parse(deadline) > now)) return null;
    const time = formatDeadlineOf(event, deadline, now);
    return <InfoLine icon={icon} text={t(key, { time })} />;
  }
  const lateTerms = isRefundable(event, now) ? 'deadline.refundMoved' : 'deadline.refundOver';

  return (
    <>
      {event.admission !== 'turns' && line(Info, 'deadline.opens', event.rsvpOpensAt)}
      {event.minimum > 0 && windowAt(event, now) === 'not_open' && (
        <InfoLine icon={Users} text={t('playing:minimum', { count: event.minimum })} />
      )}
      {event.rsvpClosesAt < event.startsAt && line(Lock, 'deadline.closes', event.rsvpClosesAt)}
      {event.priceCents > 0 &&
        (line(Undo2, 'deadline.refund', event.refundUntil) || (
          <InfoLine icon={Undo2} text={t(lateTerms)} />
        ))}
    </>
  );
}
