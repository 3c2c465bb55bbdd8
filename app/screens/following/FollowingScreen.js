import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FeedFilters } from '../../components/following/FeedFilters';
import { FeedRow } from '../../components/following/FeedRow';
import { GroupLinks } from '../../components/following/GroupLinks';
import { GroupStrip } from '../../components/following/GroupStrip';
import { NextGame } from '../../components/following/NextGame';
import { SuggestedGroups } from '../../components/following/SuggestedGroups';
import { OrganizingNext } from '../../components/organizing/OrganizingNext';
import { Empty, PagedList, Screen, TopHeader } from '../../components/ui';
import { refreshFeed, useFeed } from '../../hooks/following/useFeed';
import { useLiveRows } from '../../hooks/following/useLiveRows';
import { useMyGroups } from '../../hooks/following/useMyGroups';
import { useNextGame } from '../../hooks/following/useNextGame';
import { goTo } from '../../services/navigation';
import { withListingsRaised } from '../../utils/feedOrder';

const rowType = ({ itemType }) => itemType;
const renderRow = ({ item }) => <FeedRow item={item} />;

function NothingOn({ reason, onShowAll }) {
  const { t } = useTranslation('following');
  const action = onShowAll
    ? { label: t('feed.showAll'), onPress: onShowAll }
    : { label: t('feed.findGroups'), onPress: () => goTo('/discover') };
  const words = t(`feed.empty.${reason}`, { returnObjects: true });
  return <Empty icon={CalendarDays} action={action} {...words} />;
}

function Feed({ groups, nextGame }) {
  const [filter, setFilter] = useState('all');
  const [chosenId, setChosenId] = useState();
  // A group that I have left no longer narrows the list.
  const group = groups.items.find(({ id }) => id === chosenId);
  const { feed, news, listings } = useFeed(filter, group?.id);
  const inGroup = ({ groupId }) => !group || groupId === group.id;
  const isNarrowed = Boolean(group) || filter !== 'all';
  const items = isNarrowed ? feed.items : feed.items.filter(({ id }) => id !== nextGame?.event.id);
  const rows = filter === 'all' ? withListingsRaised(items, listings.filter(inGroup)) : items;
  const counts = { new: news.filter(inGroup).length, listing: listings.filter(inGroup).length };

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
      onRefresh={refreshFeed}
      header={
        <>
          <OrganizingNext />
          {nextGame && <NextGame {...nextGame} />}
          <GroupStrip groups={groups} news={news} chosenId={group?.id} onChoose={setChosenId} />
          {group && <GroupLinks group={group} />}
          <FeedFilters filter={filter} counts={counts} onChange={setFilter} />
        </>
      }
      headerKey={nextGame && 'nextGame'}
      empty={
        <NothingOn
          reason={nextGame && !isNarrowed ? 'else' : filter}
          onShowAll={isNarrowed && showAll}
        />
      }
      {...useLiveRows(rows)}
    />
  );
}

export function FollowingScreen() {
  const groups = useMyGroups();
  const nextGame = useNextGame();
  const hasNone = groups.data && groups.items.length === 0;
  return (
    <Screen tab scroll={false} header={<TopHeader />}>
      {hasNone && nextGame && <NextGame {...nextGame} />}
      {hasNone ? <SuggestedGroups /> : <Feed groups={groups} nextGame={nextGame} />}
    </Screen>
  );
}
