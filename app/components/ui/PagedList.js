import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useRowsMoving } from '../../hooks/useRowsMoving';
import { layout, space } from '../../styles/theme';
import { List } from './List';
import { Failed, hasData, Loaded, Loading } from './States';

const NO_ITEMS = [];
// Otherwise something new at the head of the list would arrive just out of sight.
const STAY_AT_TOP = { disabled: true };

const keyOf = (item, index) => String(item.key ?? item.id ?? item.itemId ?? item.userId ?? index);

function ListEnd({ query }) {
  if (query.isFetchingNextPage) return <Loading />;
  return query.isFetchNextPageError && <Failed error={query.error} onRetry={query.fetchNextPage} />;
}

/**
 * The rows of a `usePaged` query, fetching the next page as the end comes near. `headerKey` is set
 * while the header has a part that comes and goes, and so moves the rows.
 */
export function PagedList({
  query,
  items = query.items,
  header,
  headerKey,
  empty,
  onRefresh,
  renderItem,
  keyExtractor = keyOf,
  ...props
}) {
  const refreshControl = usePullToRefresh(onRefresh ?? query.refetch);
  // FlashList measures its rows again only when it is made to draw them again.
  const { width } = useWindowDimensions();

  function loadMore() {
    // A page asked for during a refetch waits for it, rather than cancelling it.
    if (!query.hasNextPage || query.isFetchingNextPage || query.isFetchNextPageError) return;
    if (query.isFetching) query.refetch({ cancelRefetch: false }).then(() => query.fetchNextPage());
    else query.fetchNextPage();
  }

  const rows = hasData(query) ? items : NO_ITEMS;
  const moving = useRowsMoving([headerKey ?? [], rows.map(keyExtractor)].flat());

  return (
    <List
      data={rows}
      contentContainerStyle={rows.length > 0 ? styles.rows : layout.grow}
      extraData={width}
      keyExtractor={keyExtractor}
      renderItem={(row) => <View style={moving && styles.moving}>{renderItem(row)}</View>}
      ListHeaderComponent={header}
      ListEmptyComponent={<Loaded query={query}>{() => empty}</Loaded>}
      ListFooterComponent={<ListEnd query={query} />}
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={STAY_AT_TOP}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  rows: { paddingBottom: space.md },
  moving: { pointerEvents: 'none' },
});
