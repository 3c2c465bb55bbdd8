import { isShort, playersNeeded } from '@activity-group-events/core/queue/minimum.js';
import { useTranslation } from 'react-i18next';
import { useNudge } from '../../hooks/events/useEventWrites';
import { Band } from '../ui';
import { ActionTiles } from './ActionTiles';
import { useDateActions } from './useDateActions';

function ShortOfPlayers({ event, now }) {
  const { t } = useTranslation('organizing');
  const { button, againAt } = useNudge(event, now);
  const needed = t('short', { count: playersNeeded(event) });
  return (
    <Band
      text={againAt ? `${needed} ${t('promptedBefore')}` : needed}
      action={button && { ...button, label: t('action.prompt') }}
    />
  );
}

function Panel({ event, now }) {
  const { roster, message, callOff, restore, regulars, addWeeks, copy } = useDateActions(
    event,
    now,
  );
  return (
    <>
      {isShort(event, new Date(now).toISOString()) && <ShortOfPlayers event={event} now={now} />}
      <ActionTiles actions={[roster, message, callOff ?? restore, regulars, addWeeks, copy]} />
    </>
  );
}

/** An organizer's actions on an event's screen. Their forms are screens, which the web loads later. */
export const OrganizerPanel = (props) => (props.event.isOrganizer ? <Panel {...props} /> : null);
