import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '../../hooks/useOnline';
import { dequeue, enqueue } from '../../services/chatQueue';
import { colors, layout, radius, space } from '../../styles/theme';
import { formatTime } from '../../utils/dates';
import { webAddressesIn } from '../../utils/webAddresses';
import { Avatar, Button, FormError, Picture, Tap, Text, useIsNarrow, Writing } from '../ui';
import { senderOf } from './targets';

const AVATAR = 32;

function Content({ message, name, caption, mine }) {
  const { t } = useTranslation('community');
  return (
    <>
      {name ? (
        <Text variant="label" color="accent" numberOfLines={2}>
          {name}
        </Text>
      ) : null}
      {message.imageUrl ? (
        <Picture url={message.imageUrl} label={t('chat.picture')} style={styles.picture} />
      ) : null}
      <Writing selectable={!message.id}>{message.body}</Writing>
      <Text variant="caption" color={mine ? 'text' : 'muted'} style={styles.caption}>
        {caption}
      </Text>
    </>
  );
}

/** `leads` marks the first of someone's messages in a row, which carries their name and avatar. */
export function MessageBubble({ message, mine, leads, onPress }) {
  const cramped = useIsNarrow();
  const introduced = leads && !mine;
  return (
    <View style={[styles.row, mine && styles.rowMine, leads && styles.leading]}>
      {!mine && !cramped && (
        <View style={styles.gutter}>
          {leads && <Avatar person={senderOf(message)} size={AVATAR} />}
        </View>
      )}
      <Tap
        // A button may not hold links.
        role={webAddressesIn(message.body).length > 0 ? 'group' : 'button'}
        onPress={onPress}
        onLongPress={onPress}
        style={[styles.bubble, cramped && styles.wide, mine ? styles.mine : styles.theirs]}
      >
        <Content
          message={message}
          mine={mine}
          name={introduced && message.senderName}
          caption={formatTime(message.createdAt)}
        />
      </Tap>
    </View>
  );
}

export function UnsentBubble({ message }) {
  const { t } = useTranslation('community');
  const online = useOnline();
  const { refusal, clientId } = message;
  const state = refusal ? 'refused' : online ? 'sending' : 'waiting';

  return (
    <View style={styles.unsentRow}>
      <View style={[styles.bubble, styles.unsent, refusal && styles.refused]}>
        <Content message={message} caption={t(`chat.${state}`)} />
      </View>
      <FormError message={refusal} />
      {refusal ? (
        <View style={layout.wrap}>
          <Button small kind="ghost" label={t('chat.discard')} onPress={() => dequeue(clientId)} />
          <Button small kind="quiet" label={t('chat.resend')} onPress={() => enqueue(message)} />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.row, alignItems: 'flex-start', marginTop: space.xxs },
  rowMine: { justifyContent: 'flex-end' },
  leading: { marginTop: space.sm },
  gutter: { width: AVATAR },
  bubble: {
    maxWidth: '75%',
    gap: 2,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: 18,
  },
  wide: { maxWidth: '90%' },
  mine: {
    borderColor: colors.primary,
    backgroundColor: colors.primary,
    borderBottomRightRadius: 6,
  },
  theirs: { borderColor: colors.hairline, backgroundColor: colors.card, borderTopLeftRadius: 6 },
  unsentRow: { gap: space.xxs, alignItems: 'flex-end', marginTop: space.xxs },
  unsent: {
    borderColor: colors.primary,
    backgroundColor: colors.selected,
    borderBottomRightRadius: 6,
  },
  refused: { borderColor: colors.danger },
  picture: {
    width: 180,
    height: 180,
    maxWidth: '100%',
    marginVertical: space.xxs,
    borderRadius: radius.sm,
    backgroundColor: colors.fill,
  },
  caption: { alignSelf: 'flex-end' },
});
