import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { useMe } from '../../hooks/useSession';
import { colors, layout, radius, space } from '../../styles/theme';
import { dayKey, formatDay } from '../../utils/dates';
import { Empty, Loaded, MoreButton, Text } from '../ui';
import { MessageBubble, UnsentBubble } from './MessageBubble';

// Someone reading further up is not moved by a new message; someone at the bottom follows it.
const HOLD_POSITION = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };

const keyOf = (message) => message.id ?? message.clientId;

function DayPill({ time }) {
  const now = useNow();
  return (
    <View style={styles.day}>
      <Text variant="small" color="muted">
        {formatDay(time, undefined, now)}
      </Text>
    </View>
  );
}

/** Takes the messages newest first, and draws them upwards from the bottom. */
export function MessageList({ query, messages, onPressMessage, ref }) {
  const { t } = useTranslation('community');
  const me = useMe();

  if (messages.length === 0) {
    const empty = { icon: MessageCircle, ...t('chat.empty', { returnObjects: true }) };
    return (
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={layout.grow}>
        <Loaded query={query}>{() => <Empty {...empty} />}</Loaded>
      </ScrollView>
    );
  }

  function renderItem({ item, index }) {
    if (!item.id) return <UnsentBubble message={item} />;
    const before = messages[index + 1];
    const newDay = !before || dayKey(before.createdAt) !== dayKey(item.createdAt);
    return (
      <View>
        {newDay && <DayPill time={item.createdAt} />}
        <MessageBubble
          message={item}
          mine={item.senderId === me?.id}
          leads={newDay || before.senderId !== item.senderId}
          onPress={() => onPressMessage(item)}
        />
      </View>
    );
  }

  return (
    <FlatList
      inverted
      ref={ref}
      data={messages}
      keyExtractor={keyOf}
      renderItem={renderItem}
      initialNumToRender={20}
      windowSize={7}
      onEndReached={() => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })}
      ListFooterComponent={
        <Loaded query={query}>{() => <MoreButton query={query} label={t('older')} />}</Loaded>
      }
      maintainVisibleContentPosition={HOLD_POSITION}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.md, paddingVertical: space.sm },
  day: {
    alignSelf: 'center',
    marginTop: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.xxs,
    borderRadius: radius.pill,
    backgroundColor: colors.faint,
  },
});
