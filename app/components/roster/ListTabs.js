import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { growth, layout, space } from '../../styles/theme';
import { Tab, TabBar, Text, useIsNarrow } from '../ui';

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
    <TabBar>
      {lists.map((list) => {
        const size = sizes[list];
        const name = t(`list.${list === 'waiting' && counts?.asked > 0 ? 'asked' : list}`);
        const selected = list === value;
        const text = { color: selected ? 'text' : 'muted', maxFontSizeMultiplier: growth.inBars };
        return (
          <Tab
            key={list}
            selected={selected}
            label={`${name} ${size ?? ''}`.trim()}
            onPress={() => onChange(list)}
            style={[styles.tab, cramped && styles.half]}
          >
            <Text variant="subheading" {...text}>
              {size ?? '–'}
            </Text>
            <Text variant="small" {...text}>
              {name}
            </Text>
          </Tab>
        );
      })}
    </TabBar>
  );
}

const styles = StyleSheet.create({
  tab: { ...layout.center, padding: space.xxs },
  half: { width: '50%' },
});
