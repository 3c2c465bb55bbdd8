import { isMember, isOwner } from '@activity-group-events/core/access.js';
import { useNavigation } from '@react-navigation/native';
import Crown from 'lucide-react-native/icons/crown';
import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { api } from '../../services/api';
import { patchCached, queryClient, refresh } from '../../services/cache';
import { haptics } from '../../services/haptics';
import { askForNotifications } from '../../services/notifications/display';
import { confirm, toast, toastError } from '../../stores/overlays';
import { useLosses } from '../following/useLosses';
import { useAction } from '../useApi';
import { GROUP_VIEWS, groupPath } from './useGroup';

const NEWCOMER = { role: 'member', tier: 'free', status: 'active', muted: false };

const pathOf = (group) => `${groupPath(group.id)}/membership`;

/** Shows `myMembership`, and the count that goes with it, wherever the group is on screen. */
const showMembership = (group, myMembership) =>
  patchCached(group.id, (cached) => ({
    myMembership,
    memberCount: cached.memberCount + isMember(myMembership) - isMember(cached.myMembership),
  }));

/** A write whose `expected` result shows at once, and is taken back if the server refuses. */
const useMembershipChange = (group, send, { expected, ...options }) =>
  useAction(send, {
    refreshes: GROUP_VIEWS,
    onMutate(input) {
      // A read that is under way would bring the old state back.
      queryClient.cancelQueries({ queryKey: [groupPath(group.id)] });
      return showMembership(group, expected(input));
    },
    onError(error, _input, undo) {
      undo?.();
      toastError(error);
    },
    // One at a time, so that a quick Join and Leave reach the server in that order.
    scope: { id: pathOf(group) },
    ...options,
  });

/** Sends `{ inviteCode?, note? }`, and shows the membership that the server answers with. */
export async function requestMembership(group, body) {
  const membership = await api.put(pathOf(group), body);
  showMembership(group, membership);
  askForNotifications();
  return membership;
}

export const askToJoin = (group, request) =>
  requestMembership(group, request).finally(() => refresh(groupPath(group.id)));

export function useJoin(group) {
  const { t } = useTranslation('groups');
  return useMembershipChange(group, () => requestMembership(group, {}), {
    expected: () => NEWCOMER,
    onSuccess(membership) {
      if (!isMember(membership)) return;
      haptics.success();
      toast(t('join.joined', { name: group.name }));
    },
  });
}

export function useMute(group) {
  const { t } = useTranslation('groups');
  return useMembershipChange(group, (muted) => api.patch(pathOf(group), { muted }), {
    expected: (muted) => ({ ...group.myMembership, muted }),
    refreshes: [groupPath(group.id), '/me/groups'],
    onSuccess: ({ muted }) => toast(t(muted ? 'join.muted' : 'join.unmuted')),
  });
}

/** Gives a function that leaves after saying what that costs, or withdraws a request. */
export function useLeave(group) {
  const { t } = useTranslation('groups');
  const navigation = useNavigation();
  const { name, visibility, myMembership } = group;
  const losses = useLosses('left', group.id);
  const leave = useMembershipChange(group, () => api.delete(pathOf(group)), {
    expected: () => null,
    onSuccess: (_answer, wasMember) => wasMember && toast(t('join.left', { name })),
  });

  async function suggestNewOwner() {
    if (await confirm({ ...t('join.ownerLeave', { returnObjects: true }), icon: Crown })) {
      navigation.navigate('Members', { groupId: group.id });
    }
  }

  return async function askToLeave() {
    if (!isMember(myMembership)) return leave.mutate(false);
    if (isOwner(myMembership)) return suggestNewOwner();
    const lines = [
      t(`join.leaveBody.${visibility}`),
      ...(visibility === 'private' ? await losses() : []),
      myMembership.tier === 'paid' && t('join.leavePaid'),
    ];
    const agreed = await confirm({
      title: t('join.leaveTitle', { name }),
      body: lines.filter(Boolean).join('\n\n'),
      confirmLabel: t('join.leaveConfirm'),
      icon: LogOut,
      danger: true,
    });
    if (agreed) leave.mutate(true);
  };
}
