import { isMember } from '@activity-group-events/core/access.js';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EventRow } from '../../components/events/EventRow';
import { Empty, Header, PagedList, Screen, Tabs } from '../../components/ui';
import { useGroupEvents } from '../../hooks/events/useGroupEvents';
import { useGroup } from '../../hooks/groups/useGroup';

/** A group's events, or one series' dates: those to come, and past ones with their rosters. */
export function EventDatesScreen({ route }) {
  const { t } = useTranslation('events');
  const { groupId, seriesId } = route.params;
  const [when, setWhen] = useState('upcoming');
  const events = useGroupEvents(groupId, { seriesId, when });
  const { data: group } = useGroup(groupId);
  const tabs = ['upcoming', 'past'].map((value) => ({ value, label: t(`dates.${value}`) }));
  return (
    <Screen scroll={false} header={<Header title={t(seriesId ? 'dates.title' : 'dates.all')} />}>
      <Tabs tabs={tabs} value={when} onChange={setWhen} />
      <PagedList
        query={events}
        renderItem={({ item }) => (
          <EventRow event={item} isMember={isMember(group?.myMembership)} />
        )}
        empty={<Empty icon={CalendarDays} {...t(`dates.empty.${when}`, { returnObjects: true })} />}
      />
    </Screen>
  );
}
