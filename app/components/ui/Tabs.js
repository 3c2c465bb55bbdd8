import { StyleSheet, View } from 'react-native';
import { colors, layout, space } from '../../styles/theme';
import { useIsNarrow } from './Narrow';
import { CountPill } from './Tag';
import { Tap } from './Tap';
import { Text } from './Text';
import { UnreadMark } from './UnreadMark';

export const TabBar = ({ children }) => (
  <View role="tablist" style={styles.bar}>
    {children}
  </View>
);

export const Tab = ({ selected, style, ...props }) => (
  <Tap
    role="tab"
    aria-selected={selected}
    style={[styles.tab, style, selected && styles.selected]}
    {...props}
  />
);

/** Tabs share the width, and go on to a second line where their labels would not fit. */
export function Tabs({ tabs, value, onChange }) {
  const cramped = useIsNarrow();
  return (
    <TabBar>
      {tabs.map((tab) => {
        const selected = tab.value === value;
        return (
          <Tab
            key={tab.value}
            selected={selected}
            onPress={() => onChange(tab.value)}
            style={[styles.inLine, cramped && styles.apart]}
          >
            <Text variant="label" color={selected ? 'text' : 'muted'} style={layout.shrink}>
              {tab.label}
            </Text>
            {tab.count > 0 && <CountPill count={tab.count} quiet={!selected} />}
            {tab.unread && <UnreadMark />}
          </Tab>
        );
      })}
    </TabBar>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  tab: { flexGrow: 1, borderBottomWidth: 2, borderBottomColor: colors.clear },
  inLine: {
    ...layout.row,
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: space.xs - 2,
  },
  apart: { paddingHorizontal: space.sm },
  selected: { borderBottomColor: colors.orchid },
});
