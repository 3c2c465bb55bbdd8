import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet } from 'react-native';
import { colors, radius, size, space } from '../../styles/theme';
import { LinkRow } from './SettingRows';

/** One of several answers when `selected` is given, and otherwise a way onward. */
export function OptionCard({ title, body, selected, ...props }) {
  const isChoice = selected !== undefined;
  const Tick = selected ? CircleCheck : Circle;
  const Mark = isChoice ? Tick : ChevronRight;
  return (
    <LinkRow
      label={title}
      hint={body}
      role={isChoice ? 'radio' : 'button'}
      aria-checked={selected}
      right={<Mark size={size.icon} color={selected ? colors.accent : colors.muted} />}
      style={[styles.card, selected && styles.selected]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    paddingVertical: space.md,
    borderWidth: 1.5,
    borderColor: colors.fill,
    borderRadius: radius.lg,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.orchid, backgroundColor: colors.selected },
});
