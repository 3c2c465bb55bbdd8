import { useTranslation } from 'react-i18next';
import { titleWithDay } from '../../components/events/describe';
import { ItemGate } from '../../components/items/ItemScreen';
import { OrganizerRoster } from '../../components/roster/OrganizerRoster';
import { RosterList } from '../../components/roster/RosterList';
import { RosterRow } from '../../components/roster/RosterRow';
import { Header, Screen } from '../../components/ui';
import { useRosterEvent, useRosterList } from '../../hooks/events/useRoster';
import { useNow } from '../../hooks/useNow';

function WhoIsGoing({ event, now, going }) {
  const { t } = useTranslation('roster');
  const header = <Header title={t('whoIsGoing')} subtitle={titleWithDay(event, now)} />;
  return (
    <Screen scroll={false} header={header}>
      <RosterList
        event={event}
        now={now}
        list="going"
        query={going}
        renderEntry={(entry) => <RosterRow entry={entry} details={!entry.userId && t('guest')} />}
      />
    </Screen>
  );
}

export function RosterScreen({ route }) {
  const { eventId } = route.params;
  const query = useRosterEvent(eventId);
  // Asked for beside the event, not after it.
  const going = useRosterList(eventId, 'going');
  const now = useNow();
  return (
    <ItemGate query={query}>
      {(event) =>
        event.isOrganizer ? (
          <OrganizerRoster event={event} now={now} />
        ) : (
          <WhoIsGoing event={event} now={now} going={going} />
        )
      }
    </ItemGate>
  );
}
