import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useEarlierMessages } from '../../hooks/events/useEarlierMessages';
import { colors, space, tint } from '../../styles/theme';
import { formatAgo } from '../../utils/dates';
import { Card, Tap, Text, Writing } from '../ui';

function Message({ message: { authorName, createdAt, body, to }, isOrganizer, now }) {
  const { t } = useTranslation('playing');
  const byline = [authorName, isOrganizer && t(`messages.to.${to}`), formatAgo(createdAt, now)];
  return (
    <View>
      <Text variant="small" color="warning">
        {byline.filter(Boolean).join(' · ')}
      </Text>
      <Writing selectable variant="detail">
        {body}
      </Writing>
    </View>
  );
}

/** The organizers' newest message for me, with the earlier ones folded beneath it. */
export function EventMessages({ event, now }) {
  const { t } = useTranslation('playing');
  const [isOpen, setOpen] = useState(false);
  const earlier = useEarlierMessages(event);
  const { newestMessage, isOrganizer } = event;
  return (
    <Card style={[styles.card, earlier.length > 0 && styles.aboveFold]}>
      <View aria-live="polite" style={styles.messages}>
        {[newestMessage, ...(isOpen ? earlier : [])].map((message) => (
          <Message key={message.id} message={message} isOrganizer={isOrganizer} now={now} />
        ))}
      </View>
      {earlier.length > 0 && (
        <Tap aria-expanded={isOpen} onPress={() => setOpen(!isOpen)} style={styles.fold}>
          <Text variant="label" color="accent">
            {isOpen ? t('messages.hide') : t('messages.earlier', { count: earlier.length })}
          </Text>
        </Tap>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 0,
    padding: space.sm,
    borderColor: tint(colors.warning, 0.35),
    backgroundColor: tint(colors.warning, 0.08),
  },
  aboveFold: { paddingBottom: 0 },
  messages: { gap: space.sm },
  fold: { justifyContent: 'center' },
});
