import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ONLY_NEW } from '../../hooks/following/useFeed';
import { colors } from '../../styles/theme';
import { LinkRow, Tabs } from '../ui';

/** What each filter asks the server for. */
export const FILTERS = {
  all: {},
  new: ONLY_NEW,
  event: { itemType: 'event' },
  listing: { itemType: 'listing' },
};

export function FeedFilters({ group, filter, newCount, onChange }) {
  const { t } = useTranslation('following');
  const navigation = useNavigation();
  const tabs = Object.keys(FILTERS).map((value) => ({
    value,
    label: t(`feed.filters.${value}`),
    count: value === 'new' ? newCount : 0,
  }));
  return (
    <View>
      {group && (
        <LinkRow
          label={group.name}
          hint={t('feed.openGroup')}
          style={styles.group}
          onPress={() => navigation.navigate('Group', { groupId: group.id })}
        />
      )}
      <Tabs tabs={tabs} value={filter} onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({ group: { backgroundColor: colors.selected } });
