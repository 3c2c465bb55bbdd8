import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FeedFilters, FILTERS } from '../../components/following/FeedFilters';
import { FeedRow, withDayHeadings } from '../../components/following/FeedRow';
import { GroupStrip } from '../../components/following/GroupStrip';
import { SuggestedGroups } from '../../components/following/SuggestedGroups';
import { Empty, PagedList, Screen, TopHeader } from '../../components/ui';
import { useFeed } from '../../hooks/following/useFeed';
import { useLiveRows } from '../../hooks/following/useLiveRows';
import { usePaged } from '../../hooks/useApi';
import { useNow } from '../../hooks/useNow';
import { refresh } from '../../services/cache';
import { goTo } from '../../services/navigation';

const rowType = ({ itemType }) => itemType;
const renderRow = ({ item }) => <FeedRow item={item} />;

function NothingOn({ filter, onShowAll }) {
  const { t } = useTranslation('following');
  const action = onShowAll
    ? { label: t('feed.showAll'), onPress: onShowAll }
    : { label: t('feed.findGroups'), onPress: () => goTo('/discover') };
  const words = t(`feed.empty.${filter}`, { returnObjects: true });
  return <Empty icon={CalendarDays} action={action} {...words} />;
}

function Feed({ groups }) {
  const [filter, setFilter] = useState('all');
  const [chosenId, setChosenId] = useState();
  // A group that I have left no longer narrows the list.
  const group = groups.items.find(({ id }) => id === chosenId);
  const { feed, news } = useFeed({ ...FILTERS[filter], groupId: group?.id });
  const now = useNow();
  const rows = useMemo(() => withDayHeadings(feed.items, now), [feed.items, now]);
  const newCount = news.items.filter(({ groupId }) => !group || groupId === group.id).length;

  function showAll() {
    setFilter('all');
    setChosenId(undefined);
  }

  return (
    <PagedList
      query={feed}
      items={rows}
      getItemType={rowType}
      renderItem={renderRow}
      onRefresh={() => refresh('/me/feed', '/me/groups')}
      header={
        <>
          <GroupStrip
            groups={groups}
            news={news.items}
            chosenId={group?.id}
            onChoose={setChosenId}
          />
          <FeedFilters group={group} filter={filter} newCount={newCount} onChange={setFilter} />
        </>
      }
      empty={<NothingOn filter={filter} onShowAll={(group || filter !== 'all') && showAll} />}
      {...useLiveRows()}
    />
  );
}

export function FollowingScreen() {
  const groups = usePaged('/me/groups');
  const hasNone = groups.data && groups.items.length === 0;
  return (
    <Screen tab scroll={false} header={<TopHeader />}>
      {hasNone ? <SuggestedGroups /> : <Feed groups={groups} />}
    </Screen>
  );
}
