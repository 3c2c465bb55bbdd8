import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, growth, layout, space } from '../../styles/theme';
import { Tap, Text, useIsNarrow } from '../ui';

/** The roster's lists. Each count stands above its name, so that all fit a small phone. */
export function ListTabs({ lists, counts, value, onChange }) {
  const { t } = useTranslation('roster');
  const cramped = useIsNarrow();
  const sizes = {
    going: counts && counts.going + counts.held,
    waiting: counts && counts.waiting + counts.asked,
    declined: counts?.declined,
    unanswered: counts?.noAnswer,
  };
  return (
    <View role="tablist" style={styles.bar}>
      {lists.map((list) => {
        const size = sizes[list];
        const name = t(`list.${list === 'waiting' && counts?.asked > 0 ? 'asked' : list}`);
        const selected = list === value;
        const text = { color: selected ? 'text' : 'muted', maxFontSizeMultiplier: growth.inBars };
        return (
          <Tap
            key={list}
            role="tab"
            aria-selected={selected}
            label={`${name} ${size ?? ''}`.trim()}
            onPress={() => onChange(list)}
            style={[styles.tab, cramped && styles.half, selected && styles.selected]}
          >
            <Text variant="subheading" {...text}>
              {size ?? '–'}
            </Text>
            <Text variant="small" {...text}>
              {name}
            </Text>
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
    ...layout.center,
    flexGrow: 1,
    padding: space.xxs,
    borderBottomWidth: 2,
    borderBottomColor: colors.clear,
  },
  half: { width: '50%' },
  selected: { borderBottomColor: colors.orchid },
});
