import { isMember, isOrganizer } from '@activity-group-events/core/access.js';
import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useGroupEvents } from '../../hooks/events/useGroupEvents';
import { space } from '../../styles/theme';
import { EventRow } from '../events/EventRow';
import { Button, Empty, Loaded, Section } from '../ui';

// A year of weekly games would otherwise bury everything beneath it.
const AT_FIRST = 3;

function emptyHint(membership) {
  if (isOrganizer(membership)) return 'detail.noEventsOrganizer';
  return isMember(membership) ? 'detail.noEventsMember' : 'detail.noEventsVisitor';
}

export function GroupEvents({ group }) {
  const { t } = useTranslation('groups');
  const navigation = useNavigation();
  const events = useGroupEvents(group.id);
  const [expanded, setExpanded] = useState(false);
  const shown = expanded ? events.items : events.items.slice(0, AT_FIRST);
  const post = isOrganizer(group.myMembership) && {
    online: true,
    label: t('dashboard.create.CreateEvent'),
    onPress: () => navigation.navigate('CreateEvent', { groupId: group.id }),
  };

  return (
    <Section title={t('detail.events')} action={post}>
      <Loaded query={events}>
        {() =>
          shown.length === 0 ? (
            <Empty
              icon={CalendarDays}
              title={t('detail.noEvents')}
              body={t(emptyHint(group.myMembership))}
            />
          ) : (
            <View style={styles.fullWidth}>
              {shown.map((event) => (
                <EventRow
                  key={event.id}
                  event={{ ...event, groupName: null }}
                  isMember={isMember(group.myMembership)}
                />
              ))}
            </View>
          )
        }
      </Loaded>
      {(shown.length < events.items.length || events.hasNextPage) && (
        <Button
          small
          kind="quiet"
          online={expanded}
          label={t('detail.moreEvents')}
          busy={events.isFetchingNextPage}
          onPress={() => (expanded ? events.fetchNextPage() : setExpanded(true))}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ fullWidth: { marginHorizontal: -space.lg } });
