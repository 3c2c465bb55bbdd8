import BellOff from 'lucide-react-native/icons/bell-off';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { activityOf } from '../../constants/activities';
import { haptics } from '../../services/haptics';
import { goTo } from '../../services/navigation';
import { colors, layout, radius, space } from '../../styles/theme';
import { IconDisc, List, Picture, Tap, Text, useTextScale } from '../ui';

const FACE = 40;
const ABOVE_CAPTION = 58;
const CAPTION = { width: 72, height: 30 };

function Bubble({ caption, ring = colors.hairline, dimmed, children, ...props }) {
  const scale = useTextScale();
  // A sideways FlashList does not grow with what is in it.
  const room = { width: CAPTION.width * scale, minHeight: ABOVE_CAPTION + CAPTION.height * scale };
  return (
    <Tap style={[styles.bubble, room]} {...props}>
      <View style={[styles.ring, { borderColor: ring }]}>{children}</View>
      <Text
        variant="caption"
        color={dimmed ? 'muted' : 'text'}
        center
        numberOfLines={2}
        maxFontSizeMultiplier={Math.max(scale, 1)}
      >
        {caption}
      </Text>
    </Tap>
  );
}

function GroupBubble({ group, hasNews, chosenId, onChoose }) {
  const { t } = useTranslation('following');
  const { id, name, coverUrl, activityTypes, myMembership, unread } = group;
  const { icon, color } = activityOf(activityTypes[0]);
  const selected = id === chosenId;
  const marks = { unread: unread?.chat || unread?.board, hasNews, muted: myMembership?.muted };
  const spoken = Object.keys(marks).flatMap((mark) => (marks[mark] ? t(`feed.marks.${mark}`) : []));

  function choose() {
    haptics.tap();
    onChoose(selected ? undefined : id);
  }

  return (
    <Bubble
      role="checkbox"
      aria-checked={selected}
      label={[name, ...spoken].join(', ')}
      caption={name}
      ring={selected ? colors.magenta : undefined}
      dimmed={chosenId && !selected}
      onPress={choose}
    >
      {coverUrl ? (
        <Picture url={coverUrl} style={styles.photo} />
      ) : (
        <IconDisc icon={icon} color={color} size={FACE} />
      )}
      {marks.unread && (
        <View style={[styles.badge, styles.unread]}>
          <MessageCircle size={10} color={colors.text} fill={colors.text} />
        </View>
      )}
      {hasNews && <View style={[styles.badge, styles.news]} />}
      {marks.muted && (
        <View style={[styles.badge, styles.muted]}>
          <BellOff size={10} color={colors.muted} />
        </View>
      )}
    </Bubble>
  );
}

/** My groups in a row. Choosing one narrows the list to it, and choosing it again lets go. */
export function GroupStrip({ groups, news, chosenId, onChoose }) {
  const { t } = useTranslation('following');
  const withNews = new Set(news.map(({ groupId }) => groupId));
  return (
    <View role="group" aria-label={t('feed.groups')}>
      <List
        horizontal
        data={groups.items}
        keyExtractor={({ id }) => id}
        contentContainerStyle={styles.strip}
        onEndReached={() => groups.hasNextPage && groups.fetchNextPage({ cancelRefetch: false })}
        renderItem={({ item }) => (
          <GroupBubble
            group={item}
            hasNews={withNews.has(item.id)}
            chosenId={chosenId}
            onChoose={onChoose}
          />
        )}
        ListFooterComponent={
          <Bubble dimmed caption={t('feed.findMore')} onPress={() => goTo('/discover')}>
            <IconDisc icon={Plus} tone="muted" size={FACE} />
          </Bubble>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: space.xs },
  bubble: { alignItems: 'center', paddingTop: space.xs, paddingHorizontal: 2 },
  ring: { ...layout.center, padding: 2, borderWidth: 2, borderRadius: radius.pill },
  photo: { width: FACE, height: FACE, borderRadius: radius.pill },
  badge: {
    position: 'absolute',
    padding: space.xxs,
    borderWidth: 2,
    borderColor: colors.page,
    borderRadius: radius.pill,
  },
  unread: { top: -6, right: -8, backgroundColor: colors.magenta },
  news: { top: -2, left: -2, padding: 5, backgroundColor: colors.warning },
  muted: { bottom: -2, right: -6, padding: 2, backgroundColor: colors.page },
});
