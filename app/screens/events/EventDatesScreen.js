import { isMember, isOrganizer } from '@activity-group-events/core/access.js';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EventRow } from '../../components/events/EventRow';
import { ActionTiles } from '../../components/organizing/ActionTiles';
import { OrganizedRow } from '../../components/organizing/OrganizedRow';
import { useDateActions } from '../../components/organizing/useDateActions';
import { Empty, Header, PagedList, Screen, Tabs } from '../../components/ui';
import { useGroupEvents } from '../../hooks/events/useGroupEvents';
import { useGroup } from '../../hooks/groups/useGroup';
import { useNow } from '../../hooks/useNow';

function SeriesActions({ date, now }) {
  const { regulars, addWeeks } = useDateActions(date, now);
  return <ActionTiles actions={[regulars, addWeeks]} />;
}

/** A group's events, or one series' dates: those to come, and past ones with their rosters. */
export function EventDatesScreen({ route }) {
  const { t } = useTranslation('events');
  const { groupId, seriesId } = route.params;
  const [when, setWhen] = useState('upcoming');
  const events = useGroupEvents(groupId, { seriesId, when });
  const standing = useGroup(groupId).data?.myMembership;
  const now = useNow();
  const organizes = isOrganizer(standing);
  const [date] = events.items;
  const tabs = ['upcoming', 'past'].map((value) => ({ value, label: t(`dates.${value}`) }));

  const renderItem = ({ item }) =>
    organizes ? (
      <OrganizedRow key={item.id} event={item} now={now} />
    ) : (
      <EventRow event={item} isMember={isMember(standing)} />
    );
  return (
    <Screen
      scroll={false}
      header={<Header title={t(seriesId ? 'dates.title' : 'dates.all')} />}
      footer={organizes && seriesId && date && <SeriesActions date={date} now={now} />}
    >
      <Tabs tabs={tabs} value={when} onChange={setWhen} />
      <PagedList
        query={events}
        renderItem={renderItem}
        empty={<Empty icon={CalendarDays} {...t(`dates.empty.${when}`, { returnObjects: true })} />}
      />
    </Screen>
  );
}
