import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { useEvent } from '../../hooks/events/useEvent';
import { OrganizerGate } from '../groups/OrganizerGate';
import { ItemGate } from '../items/ItemScreen';
import { Empty, Header, Screen } from '../ui';

/** Draws `children(event, group)`, a whole screen, for an organizer of the event. */
export const OrganizedEvent = ({ eventId, title, children }) => (
  <ItemGate query={useEvent(eventId)} title={title}>
    {(event) => (
      <OrganizerGate groupId={event.groupId} title={title}>
        {(group) => children(event, group)}
      </OrganizerGate>
    )}
  </ItemGate>
);

/** In place of a form that has nothing to do. The rest is as for `Empty`. */
export const NoForm = ({ screenTitle, ...why }) => (
  <Screen header={<Header close title={screenTitle} />}>
    <Empty {...why} />
  </Screen>
);

/** As `OrganizedEvent`, for what only a date of a series can do. */
export function OrganizedSeries({ children, ...props }) {
  const { t } = useTranslation('organizing');
  const why = { icon: Repeat, title: t('series.none'), body: t('series.noneBody') };
  return (
    <OrganizedEvent {...props}>
      {(event) =>
        event.seriesId ? children(event) : <NoForm screenTitle={props.title} {...why} />
      }
    </OrganizedEvent>
  );
}
