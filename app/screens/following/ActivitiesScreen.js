import { useIsFocused } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityRow } from '../../components/following/ActivityRow';
import { AddToCalendar } from '../../components/following/AddToCalendar';
import { YouOwe } from '../../components/season/YouOwe';
import { Empty, IconButton, PagedList, Screen, Tabs, TopHeader } from '../../components/ui';
import { useMyActivities } from '../../hooks/following/useMyActivities';
import { refreshMyDues } from '../../hooks/season/useDues';
import { goTo } from '../../services/navigation';
import { withDatesFolded } from '../../utils/foldedDates';

const rowType = ({ event }) => (event ? 'event' : 'other');

export function ActivitiesScreen() {
  const { t } = useTranslation('following');
  const [when, setWhen] = useState('upcoming');
  // Both are fetched whenever the screen comes into view, so that both can be read offline.
  const options = { subscribed: useIsFocused() };
  const lists = {
    upcoming: useMyActivities('upcoming', options),
    past: useMyActivities('past', options),
  };
  const [openFolds, setOpenFolds] = useState([]);
  const unfold = (key) => setOpenFolds((keys) => [...keys, key]);
  const upcoming = withDatesFolded(lists.upcoming.items, openFolds);
  const count = lists.upcoming.hasNextPage ? 0 : upcoming.length;
  const find = { label: t('activities.find'), onPress: () => goTo('/discover') };

  const header = (
    <TopHeader>
      <AddToCalendar as={IconButton} />
    </TopHeader>
  );

  return (
    <Screen tab scroll={false} header={header}>
      <Tabs
        value={when}
        onChange={setWhen}
        tabs={[
          { value: 'upcoming', label: t('activities.upcoming'), count },
          { value: 'past', label: t('activities.past') },
        ]}
      />
      <PagedList
        key={when}
        query={lists[when]}
        items={when === 'upcoming' ? upcoming : lists.past.items}
        renderItem={({ item }) => <ActivityRow activity={item} onUnfold={unfold} />}
        header={<YouOwe />}
        onRefresh={() => Promise.all([lists[when].refetch(), refreshMyDues()])}
        getItemType={rowType}
        empty={
          <Empty
            icon={CalendarCheck}
            action={find}
            {...t(`activities.empty.${when}`, { returnObjects: true })}
          />
        }
      />
    </Screen>
  );
}
