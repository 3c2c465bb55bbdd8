import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pin from 'lucide-react-native/icons/pin';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { colors, layout, space } from '../../styles/theme';
import { formatAgo } from '../../utils/dates';
import { Avatar, IconButton, HiddenWhenNarrow, Tag, Text, Writing } from '../ui';
import { authorOf, boardTarget } from './targets';

/** A post or a comment. Its children go beneath the text. */
export function BoardRow({ writing, onOptions, children }) {
  const { t } = useTranslation('community');
  const now = useNow();
  const target = boardTarget(writing);
  const isComment = target.targetType === 'comment';

  return (
    <View style={[styles.row, isComment && styles.comment, writing.pinned && styles.pinned]}>
      {writing.pinned && <Tag icon={Pin} label={t('board.pinned')} />}
      <View style={layout.between}>
        <HiddenWhenNarrow>
          <Avatar person={authorOf(writing)} size={isComment ? 32 : 40} />
        </HiddenWhenNarrow>
        <View style={layout.fill}>
          <Text variant={isComment ? 'label' : 'strong'} numberOfLines={2}>
            {writing.authorName}
          </Text>
          <Text variant="small" color="muted">
            {formatAgo(writing.createdAt, now)}
          </Text>
        </View>
        <IconButton
          icon={Ellipsis}
          tone="muted"
          label={t(`board.options.${target.targetType}`, { name: writing.authorName })}
          onPress={() => onOptions(target)}
          style={styles.options}
        />
      </View>
      <Writing>{writing.body}</Writing>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.listRow, gap: space.xs, paddingVertical: space.md },
  comment: {
    gap: space.xxs,
    marginLeft: space.lg,
    paddingLeft: space.sm,
    paddingVertical: space.sm,
    borderBottomColor: colors.faint,
  },
  pinned: {
    paddingLeft: space.md,
    borderLeftWidth: space.xxs,
    borderLeftColor: colors.magenta,
    backgroundColor: colors.card,
  },
  options: { backgroundColor: colors.clear },
});
