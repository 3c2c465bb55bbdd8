import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useNearby, useNearbyPages } from '../../hooks/discovery/useNearby';
import { useMe } from '../../hooks/useSession';
import { refresh } from '../../services/cache';
import { space } from '../../styles/theme';
import { ListHeading, Loading, PagedList } from '../ui';
import { MatchCard, PopularCard, useCardWidth } from './FeatureCard';
import { KINDS } from './kinds';
import { NothingFound } from './NothingFound';

const CARDS = 10;

function CardRow({ title, items, Card }) {
  const cardWidth = useCardWidth();
  return (
    <View role="region" aria-label={title}>
      <ListHeading>{title}</ListHeading>
      <ScrollView
        horizontal
        snapToInterval={cardWidth + space.sm}
        decelerationRate="fast"
        contentContainerStyle={styles.cards}
      >
        {items.map((item) => (
          <Card key={item.id} item={item} />
        ))}
      </ScrollView>
    </View>
  );
}

/** The cards above the list: on Groups my matches, if there are any, and otherwise what is popular. */
function useHighlights(tab, params) {
  const { t } = useTranslation('discovery');
  const interests = useMe()?.interests ?? [];
  const isBrowsingGroups = tab === 'groups' && !params.q && !params.activityType;
  const wantsMatches = isBrowsingGroups && interests.length > 0;
  const wantsPopular = isBrowsingGroups || (tab === 'events' && !params.q);
  const top = { ...params, limit: CARDS };
  const matched = useNearby('/groups/matched', { params: top, enabled: wantsMatches });
  const popular = useNearby('/events/popular', { params: top, enabled: wantsPopular });

  const sharesInterest = ({ activityTypes }) => activityTypes.some((id) => interests.includes(id));
  const rows = [
    wantsMatches && {
      title: t('forYou'),
      Card: MatchCard,
      items: matched.data?.items.filter(sharesInterest),
    },
    wantsPopular && { title: t('popular.title'), Card: PopularCard, items: popular.data?.items },
  ];
  const withAtLeast = (count) => rows.find((row) => row && row.items?.length >= count);
  return {
    // A lone card looks lost, so a fuller row goes before it.
    row: withAtLeast(2) ?? withAtLeast(1),
    isLoading: matched.isLoading || popular.isLoading,
  };
}

export function ResultList({ tab, params }) {
  const { t } = useTranslation('discovery');
  const query = useNearbyPages(`/${tab}`, params);
  const { row, isLoading } = useHighlights(tab, params);

  // Cards that came later would push the rows away from under a thumb.
  if (isLoading) return <Loading />;

  const header = query.items.length > 0 && (
    <>
      {row && <CardRow {...row} />}
      <ListHeading>{t(`${tab}.nearest`)}</ListHeading>
    </>
  );
  return (
    <PagedList
      query={query}
      header={header || null}
      empty={<NothingFound tab={tab} params={params} />}
      renderItem={({ item }) => KINDS[tab].row(item)}
      keyboardDismissMode="on-drag"
      onRefresh={() => refresh(`/${tab}`, '/events/popular')}
    />
  );
}

const styles = StyleSheet.create({
  cards: {
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xxs,
  },
});
