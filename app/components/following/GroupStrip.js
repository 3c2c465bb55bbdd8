import BellOff from 'lucide-react-native/icons/bell-off';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { activityOf } from '../../constants/activities';
import { haptics } from '../../services/haptics';
import { goTo } from '../../services/navigation';
import { colors, layout, radius, space } from '../../styles/theme';
import { IconDisc, List, Picture, Tap, Text, useTextScale } from '../ui';

const FACE = 52;
const ABOVE_CAPTION = 78;
const CAPTION = { width: 84, height: 30 };

function Bubble({ caption, selected, dimmed, children, ...props }) {
  const scale = useTextScale();
  // A sideways FlashList does not grow with what is in it.
  const room = { width: CAPTION.width * scale, minHeight: ABOVE_CAPTION + CAPTION.height * scale };
  return (
    <Tap style={[styles.bubble, room]} {...props}>
      <View style={[styles.ring, selected && styles.chosen]}>{children}</View>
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
  const { id, name, coverUrl, activityTypes, myMembership } = group;
  const { icon, color } = activityOf(activityTypes[0]);
  const selected = id === chosenId;
  const muted = myMembership?.muted;

  function choose() {
    haptics.tap();
    onChoose(selected ? undefined : id);
  }

  return (
    <Bubble
      role="checkbox"
      aria-checked={selected}
      label={
        hasNews || muted ? t(hasNews ? 'feed.groupWithNews' : 'feed.groupMuted', { name }) : name
      }
      caption={name}
      selected={selected}
      dimmed={chosenId && !selected}
      onPress={choose}
    >
      {coverUrl ? (
        <Picture url={coverUrl} style={styles.photo} />
      ) : (
        <IconDisc icon={icon} color={color} size={FACE} />
      )}
      {hasNews && <View style={styles.dot} />}
      {muted && (
        <View style={styles.muted}>
          <BellOff size={12} color={colors.muted} />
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
  bubble: {
    alignItems: 'center',
    gap: space.xxs,
    paddingTop: space.sm,
    paddingHorizontal: space.xxs,
  },
  ring: {
    ...layout.center,
    padding: 2,
    borderWidth: 2,
    borderColor: colors.hairline,
    borderRadius: radius.pill,
  },
  chosen: { borderColor: colors.magenta },
  photo: { width: FACE, height: FACE, borderRadius: radius.pill },
  dot: {
    position: 'absolute',
    borderRadius: radius.pill,
    borderColor: colors.page,
    top: -2,
    right: -2,
    width: 18,
    height: 18,
    borderWidth: 3,
    backgroundColor: colors.warning,
  },
  muted: {
    position: 'absolute',
    borderRadius: radius.pill,
    bottom: -2,
    right: -2,
    padding: space.xxs,
    backgroundColor: colors.page,
  },
});
