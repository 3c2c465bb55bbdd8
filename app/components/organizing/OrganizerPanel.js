import { playersNeeded } from '@activity-group-events/core/queue/minimum.js';
import { useTranslation } from 'react-i18next';
import { Band } from '../ui';
import { ActionTiles } from './ActionTiles';
import { useDateActions } from './useDateActions';

function Panel({ event, now }) {
  const { t } = useTranslation('organizing');
  const { roster, message, callOff, restore, prompt, regulars, addWeeks, copy } = useDateActions(
    event,
    now,
  );
  return (
    <>
      {prompt && <Band text={t('short', { count: playersNeeded(event) })} action={prompt} />}
      <ActionTiles actions={[roster, message, callOff ?? restore, regulars, addWeeks, copy]} />
    </>
  );
}

/** An organizer's actions on an event's screen. Their forms are screens, which the web loads later. */
export const OrganizerPanel = (props) => (props.event.isOrganizer ? <Panel {...props} /> : null);
