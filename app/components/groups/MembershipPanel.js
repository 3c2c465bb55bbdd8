import { isMember, isOrganizer } from '@activity-group-events/core/access.js';
import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useJoin, useLeave, useMute } from '../../hooks/groups/useMembership';
import { useSignedInAction } from '../../hooks/useSignedInAction';
import { colors, layout, radius, size, space, tint } from '../../styles/theme';
import { formatDate } from '../../utils/dates';
import { Band, Button, HiddenWhenNarrow, IconButton, Text } from '../ui';

function Status({ icon: Icon, tone, text }) {
  return (
    <View role="status" style={[styles.status, { backgroundColor: tint(colors[tone], 0.1) }]}>
      <HiddenWhenNarrow>
        <Icon size={size.icon} color={colors[tone]} />
      </HiddenWhenNarrow>
      <Text variant="strong" color={tone} style={layout.shrink}>
        {text}
      </Text>
    </View>
  );
}

function MemberStatus({ group }) {
  const { t } = useTranslation('groups');
  const navigation = useNavigation();
  const mute = useMute(group);
  const { muted, expiresAt, tier } = group.myMembership;

  return (
    <View style={layout.stack}>
      <View style={layout.row}>
        <View style={layout.fill}>
          {isOrganizer(group.myMembership) ? (
            <Button
              icon={LayoutDashboard}
              label={t('detail.dashboard')}
              onPress={() => navigation.navigate('Dashboard', { groupId: group.id })}
            />
          ) : (
            <Status icon={CircleCheck} tone="success" text={t('join.youAreIn')} />
          )}
        </View>
        <IconButton
          online
          icon={muted ? BellOff : Bell}
          label={t(muted ? 'join.unmute' : 'join.mute')}
          selected={muted}
          onPress={() => mute.mutate(!muted)}
          style={styles.bell}
        />
      </View>
      {expiresAt ? (
        <Text variant="small" color={tier === 'paid' ? 'muted' : 'warning'}>
          {t(tier === 'paid' ? 'join.paidUntil' : 'join.paidEnded', {
            date: formatDate(expiresAt),
          })}
        </Text>
      ) : null}
    </View>
  );
}

export function RemovedNotice() {
  const { t } = useTranslation('groups');
  return <Status icon={Ban} tone="danger" text={t('join.removed')} />;
}

/** Where I stand with the group, and the one thing to do next. */
export function MembershipPanel({ group, onAsk }) {
  const { t } = useTranslation('groups');
  const join = useJoin(group);
  const withdraw = useLeave(group);
  const status = group.myMembership?.status;
  const isOpen = group.visibility === 'public';
  const joinOrAsk = useSignedInAction('join', isOpen ? join.mutate : onAsk);

  if (isMember(group.myMembership)) return <MemberStatus group={group} />;
  if (status === 'removed') return <RemovedNotice />;
  if (status === 'pending' && !isOpen) {
    const action = { label: t('join.withdraw'), online: true, onPress: withdraw };
    return <Band icon={Clock} text={t('join.waiting')} action={action} />;
  }
  return (
    <Button
      online
      icon={UserPlus}
      label={t(isOpen ? 'join.join' : 'join.ask')}
      onPress={() => joinOrAsk()}
    />
  );
}

const styles = StyleSheet.create({
  status: {
    ...layout.row,
    justifyContent: 'center',
    minHeight: size.button,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: size.button / 2,
  },
  bell: { width: size.button, height: size.button, borderRadius: radius.pill },
});
