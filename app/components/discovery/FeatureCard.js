import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Flame from 'lucide-react-native/icons/flame';
import MapPin from 'lucide-react-native/icons/map-pin';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { colors, radius, space } from '../../styles/theme';
import { formatWhen } from '../../utils/dates';
import { formatDistance } from '../../utils/distance';
import { fullness, myState, shortfall } from '../events/describe';
import { activitySummary, membershipTag } from '../groups/describe';
import { Cover, InfoLine, Tag, Tap, Text, useIsNarrow, useTextScale } from '../ui';

/** Cards widen with the text, as far as still shows the edge of the next on a small phone. */
export const useCardWidth = () => Math.min(200 * useTextScale(), 270);

function FeatureCard({ title, overline, lines, tag, coverUrl, activityType, onPress }) {
  const width = useCardWidth();
  const cramped = useIsNarrow();
  return (
    <Tap onPress={onPress} style={[styles.card, { width }]}>
      <Cover url={coverUrl} activityType={activityType} height={92} />
      <View style={styles.text}>
        <Text variant="caption" color="accent" numberOfLines={1}>
          {overline}
        </Text>
        <View style={styles.title}>
          <Text variant="label" numberOfLines={2}>
            {title}
          </Text>
        </View>
        {lines.map((line) => (
          <InfoLine key={line.text} lines={cramped ? 2 : 1} {...line} />
        ))}
      </View>
      {tag && (
        <View style={[styles.tag, { maxWidth: width - 2 * space.xs }]}>
          <Tag {...tag} />
        </View>
      )}
    </Tap>
  );
}

export function BlankCard() {
  return <View style={[styles.card, { width: useCardWidth() }]} />;
}

export function MatchCard({ item: group }) {
  const { t } = useTranslation('groups');
  const navigation = useNavigation();
  return (
    <FeatureCard
      title={group.name}
      overline={activitySummary(group)}
      coverUrl={group.coverUrl}
      activityType={group.activityTypes[0]}
      tag={group.myMembership && membershipTag(group.myMembership)}
      lines={[
        { icon: MapPin, text: formatDistance(group.distanceKm) },
        { icon: Users, text: t('members', { count: group.memberCount }) },
      ]}
      onPress={() => navigation.navigate('Group', { groupId: group.id })}
    />
  );
}

export function PopularCard({ item: event }) {
  const { t } = useTranslation('discovery');
  const navigation = useNavigation();
  const now = useNow();
  const rsvps = t('popular.rsvps', { count: event.recentRsvps });
  return (
    <FeatureCard
      title={event.title}
      overline={event.groupName}
      activityType={event.activityType}
      tag={myState(event, now) ?? shortfall(event, now) ?? fullness(event)}
      lines={[
        { icon: Clock, text: formatWhen(event, now) },
        { icon: Flame, text: `${rsvps} · ${formatDistance(event.distanceKm)}` },
      ]}
      onPress={() => navigation.navigate('Event', { eventId: event.id })}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 220,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.lg,
    backgroundColor: colors.card,
  },
  text: { flexGrow: 1, gap: 2, padding: space.sm },
  title: { flexGrow: 1 },
  tag: {
    position: 'absolute',
    top: space.xs,
    left: space.xs,
    borderRadius: space.xs,
    backgroundColor: colors.page,
  },
});
