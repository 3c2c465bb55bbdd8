import X from 'lucide-react-native/icons/x';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { usePinned } from '../../hooks/discovery/useNearby';
import { colors, layout, size, space } from '../../styles/theme';
import { ItemMap } from '../map/ItemMap';
import { hasData, IconButton, Loaded, Text } from '../ui';
import { KINDS } from './kinds';
import { NothingFound } from './NothingFound';

const toPin = ({ id, lat, lng, name, title, activityType, activityTypes, venueTown }) => ({
  id,
  lat,
  lng,
  label: title ?? name,
  isRough: Boolean(venueTown),
  activityType: activityType ?? activityTypes[0],
});

function PinnedItems({ tab, center, page: { items, next } }) {
  const { t } = useTranslation('discovery');
  const [selectedIds, setSelectedIds] = useState([]);
  const selected = items.filter(({ id }) => selectedIds.includes(id));
  const caption = selected.length > 0 ? 'selected' : next ? 'nearest' : 'all';

  return (
    <View style={styles.page}>
      <ItemMap
        fill
        center={center}
        pins={items.map(toPin)}
        selectedIds={selectedIds}
        onPressPin={setSelectedIds}
      />
      <View style={styles.panel}>
        <View style={styles.caption}>
          <Text variant="small" color="muted" role="status" style={layout.fill}>
            {t(`map.caption.${caption}`, { count: selected.length || items.length })}
          </Text>
          {selected.length > 0 && (
            <IconButton
              icon={X}
              label={t('common:close')}
              onPress={() => setSelectedIds([])}
              style={styles.close}
            />
          )}
        </View>
        <ScrollView>
          {selected.map((item) => (
            <Fragment key={item.id}>{KINDS[tab].row(item)}</Fragment>
          ))}
        </ScrollView>
      </View>
    </View>
  );
}

export function ResultMap({ tab, params }) {
  const query = usePinned(tab, params);
  if (hasData(query) && query.data.items.length > 0) {
    return <PinnedItems tab={tab} center={params} page={query.data} />;
  }
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={layout.grow}>
      <Loaded query={query}>{() => <NothingFound tab={tab} params={params} />}</Loaded>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The rows rise over the map, so that opening them moves no pin.
  page: { flex: 1, paddingBottom: size.target },
  panel: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    maxHeight: '55%',
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.page,
  },
  caption: {
    ...layout.row,
    minHeight: size.target,
    paddingLeft: space.md + 2,
    paddingRight: space.xs,
  },
  close: { backgroundColor: colors.clear },
});
