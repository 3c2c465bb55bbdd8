import Download from 'lucide-react-native/icons/download';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AddPersonSheet } from '../../components/events/AddPersonSheet';
import { titleWithDay } from '../../components/events/describe';
import { RosterRow } from '../../components/events/RosterRow';
import { Empty, Header, IconButton, Loaded, PagedList, Screen, Text } from '../../components/ui';
import { useRoster, useRosterExport } from '../../hooks/events/useRoster';
import { useNow } from '../../hooks/useNow';
import { shareItem } from '../../services/share';
import { layout, space } from '../../styles/theme';

const COUNT_OF = { going: 'going', pending_payment: 'held', waitlist: 'waiting', asked: 'asked' };

// A called-off date lists people as they had been.
const sectionOf = (entry) => entry && (entry.endedFrom ?? entry.status);

const withHeadings = (entries) =>
  entries.flatMap((entry, index) => {
    const row = { key: entry.personId, entry };
    const section = sectionOf(entry);
    return section === sectionOf(entries[index - 1]) ? [row] : [{ key: section }, row];
  });

function Heading({ status, event, counts }) {
  const { t } = useTranslation('events');
  const count = event.isOrganizer ? counts?.[COUNT_OF[status]] : event.rsvpCount;
  return (
    <View style={styles.heading}>
      <Text variant="tag" color="muted" role="heading" aria-level={2}>
        {[t(`roster.section.${status}`), count].filter(Boolean).join(' · ')}
      </Text>
      {status === 'going' && event.isOrganizer && counts && (
        <Text variant="tag" color="success">
          {t('roster.ticked', { here: counts.here, paid: counts.paid })}
        </Text>
      )}
    </View>
  );
}

export function RosterScreen({ route }) {
  const { t } = useTranslation('events');
  const { query, roster, counts } = useRoster(route.params.eventId);
  const now = useNow();
  const [isAdding, setAdding] = useState(false);
  const event = query.data;
  const exportCsv = useRosterExport(event);

  const share = {
    label: t('common:share'),
    onPress: () => shareItem('event', event),
  };

  const renderItem = ({ item: { key, entry } }) =>
    entry ? (
      <RosterRow event={event} entry={entry} now={now} />
    ) : (
      <Heading status={key} event={event} counts={counts} />
    );

  const header = (
    <Header
      title={t(event?.isOrganizer ? 'roster.title' : 'roster.whoIsGoing')}
      subtitle={event && titleWithDay(event, now)}
    >
      {event?.isOrganizer && (
        <>
          <IconButton
            online
            icon={Download}
            label={t('roster.export')}
            onPress={exportCsv.mutate}
          />
          <IconButton
            online
            icon={UserPlus}
            label={t('roster.add.title')}
            onPress={() => setAdding(true)}
          />
        </>
      )}
    </Header>
  );

  return (
    <Screen scroll={false} header={header}>
      <Loaded query={query}>
        {() => (
          <PagedList
            query={roster}
            items={withHeadings(roster.items)}
            getItemType={({ entry }) => (entry ? 'entry' : 'heading')}
            renderItem={renderItem}
            empty={
              <Empty
                icon={Users}
                title={t('roster.empty')}
                body={t('roster.emptyBody')}
                action={share}
              />
            }
          />
        )}
      </Loaded>
      {isAdding && (
        <AddPersonSheet event={event} roster={roster.items} onClose={() => setAdding(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: {
    ...layout.between,
    flexWrap: 'wrap',
    paddingHorizontal: space.lg,
    paddingTop: space.lg,
    paddingBottom: space.xxs,
  },
});
