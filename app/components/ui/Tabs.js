import { StyleSheet, View } from 'react-native';
import { colors, layout, space } from '../../styles/theme';
import { useIsNarrow } from './Narrow';
import { CountPill } from './Tag';
import { Tap } from './Tap';
import { Text } from './Text';
import { UnreadMark } from './UnreadMark';

/** Tabs share the width, and go on to a second line where their labels would not fit. */
export function Tabs({ tabs, value, onChange }) {
  const cramped = useIsNarrow();
  return (
    <View role="tablist" style={styles.bar}>
      {tabs.map((tab) => {
        const selected = tab.value === value;
        return (
          <Tap
            key={tab.value}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(tab.value)}
            style={[styles.tab, cramped && styles.apart, selected && styles.selected]}
          >
            <Text variant="label" color={selected ? 'text' : 'muted'} style={layout.shrink}>
              {tab.label}
            </Text>
            {tab.count > 0 && <CountPill count={tab.count} quiet={!selected} />}
            {tab.unread && <UnreadMark />}
          </Tap>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  tab: {
    ...layout.row,
    flexGrow: 1,
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: space.xs - 2,
    borderBottomWidth: 2,
    borderBottomColor: colors.clear,
  },
  apart: { paddingHorizontal: space.sm },
  selected: { borderBottomColor: colors.orchid },
});
