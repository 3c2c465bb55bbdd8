import { audienceRefusal } from '@activity-group-events/core/queue/admission.js';
import { useTranslation } from 'react-i18next';
import { Card, Note, Text } from '../ui';
import { formatDeadlineOf, windowAt } from './describe';
import { placeInTurns, reasonsForTurn } from './describeTurn';

/** Whether the date's spots are still to be given out by turns. */
export const awaitsTurns = (event, now) =>
  event.admission === 'turns' && windowAt(event, now) === 'not_open';

/** Before the opening: how many have asked, and when and how the spots are given out. */
export function AsksCard({ event, now }) {
  const { t } = useTranslation('playing');
  const { askedCount, spotsLeft, seriesId, priceCents, myRsvp } = event;
  const spots = t('asks.spots', { count: spotsLeft });
  // Every week asks whatever the audience, which is judged at the opening.
  const isLeftOut = myRsvp?.status === 'asked' && audienceRefusal(event, event);
  return (
    <Card rim>
      <Text variant="subheading">{t('asks.count', { count: askedCount, spots })}</Text>
      <Text variant="label">
        {t('asks.when', { time: formatDeadlineOf(event, event.rsvpOpensAt, now) })}
      </Text>
      <Note>
        {[t(seriesId ? 'asks.how' : 'asks.byLot'), priceCents > 0 && t('asks.payLater')]
          .filter(Boolean)
          .join(' ')}
      </Note>
      <Note color="warning">{isLeftOut && t('asks.leftOut')}</Note>
    </Card>
  );
}

/** After the opening: where my ask stood, and why. */
export function MyTurnCard({ event }) {
  const { t } = useTranslation('playing');
  const { turn } = event.myRsvp;
  return (
    <Card>
      <Text variant="strong">{t('turn.title', { place: placeInTurns(turn) })}</Text>
      <Note>{reasonsForTurn(turn, event, 'you')}</Note>
      <Note>{event.seriesId && event.myRsvp.status === 'waitlist' && t('turn.nextTime')}</Note>
    </Card>
  );
}
