import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  refreshNearby,
  useMatchedGroups,
  useNearbyPages,
  usePopularEvents,
} from '../../hooks/discovery/useNearby';
import { useRowsMoving } from '../../hooks/useRowsMoving';
import { useMe } from '../../hooks/useSession';
import { layout, space } from '../../styles/theme';
import { ListHeading, PagedList } from '../ui';
import { BlankCard, MatchCard, PopularCard, useCardWidth } from './FeatureCard';
import { KINDS } from './kinds';
import { NothingFound } from './NothingFound';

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

function CardsToCome() {
  const { t } = useTranslation('discovery');
  return (
    <View aria-hidden>
      <ListHeading>{t('highlightsLoading')}</ListHeading>
      <View style={[styles.cards, styles.blanks]}>
        <BlankCard />
        <BlankCard />
      </View>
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
  const matched = useMatchedGroups(params, wantsMatches);
  const popular = usePopularEvents(params, wantsPopular);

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
  const query = useNearbyPages(tab, params);
  const { row, isLoading } = useHighlights(tab, params);
  // The cards' room is kept for them. If none come the rows move up, under a thumb perhaps.
  const parts = isLoading || row ? ['cards', 'rows'] : ['rows'];
  const isMoving = useRowsMoving(query.items.length > 0 ? parts : []);

  const header = query.items.length > 0 && (
    <>
      {isLoading ? <CardsToCome /> : row && <CardRow {...row} />}
      <ListHeading>{t(`${tab}.nearest`)}</ListHeading>
    </>
  );
  return (
    <View style={[layout.fill, isMoving && styles.moving]}>
      <PagedList
        query={query}
        header={header || null}
        empty={<NothingFound tab={tab} params={params} />}
        renderItem={({ item }) => KINDS[tab].row(item)}
        keyboardDismissMode="on-drag"
        onRefresh={() => refreshNearby(tab)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  moving: { pointerEvents: 'none' },
  blanks: { flexDirection: 'row', overflow: 'hidden' },
  cards: {
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xxs,
  },
});
