import { isMember, isOrganizer, isOwner } from '@activity-group-events/core/access.js';
import { useNavigation } from '@react-navigation/native';
import Crown from 'lucide-react-native/icons/crown';
import Receipt from 'lucide-react-native/icons/receipt';
import Shield from 'lucide-react-native/icons/shield';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useTranslation } from 'react-i18next';
import { api } from '../../services/api';
import { confirm, toast } from '../../stores/overlays';
import { formatDate } from '../../utils/dates';
import { useAction } from '../useApi';

/** What an organizer can do to someone. Those that `ask` cannot simply be taken back. */
export const MEMBER_ACTIONS = {
  approve: { change: { status: 'active' } },
  decline: { change: { status: 'declined' } },
  letBack: { change: { status: 'active' } },
  promote: { change: { role: 'admin' }, icon: Shield },
  demote: { change: { role: 'member' }, icon: ShieldOff },
  transfer: { change: { role: 'owner' }, icon: Crown, ask: true },
  remove: { change: { status: 'removed' }, icon: UserMinus, ask: true, danger: true },
};

/** The actions, besides answering a request or letting back, that `mine`, my own membership, allows on this person. */
export function actionsOn(member, mine) {
  if (!isOrganizer(mine) || isOwner(member) || member.status === 'removed') return [];
  if (isOwner(mine) && isMember(member)) {
    return [isOrganizer(member) ? 'demote' : 'promote', 'transfer', 'remove'];
  }
  return isOrganizer(member) ? [] : ['remove'];
}

/** Gives `act(action, member)`, for the names in MEMBER_ACTIONS. */
export function useMemberActions(groupId) {
  const { t } = useTranslation('groups');
  const navigation = useNavigation();
  const wording = (key, values) => t(`people.${key}`, { ...values, returnObjects: true });

  async function suggestRefund({ displayName: name, expiresAt }) {
    const question = wording('refund', { name, date: formatDate(expiresAt) });
    if (await confirm({ ...question, icon: Receipt })) navigation.navigate('Payments', { groupId });
  }

  const change = useAction(
    ({ action, member }) =>
      api.patch(`/groups/${groupId}/members/${member.userId}`, {
        ...MEMBER_ACTIONS[action].change,
        from: member.status,
      }),
    {
      refreshes: [`/groups/${groupId}`, '/me/groups', '/events'],
      onSuccess(after, { action }) {
        const name = after.displayName;
        toast(t(`people.${action}.done`, { name }));
        if (action === 'remove' && after.tier === 'paid') suggestRefund(after);
      },
    },
  );

  return async function act(action, member) {
    // The second half of a double tap, before the row has gone.
    if (change.variables?.member === member && !change.isError) return;
    const { ask, icon, danger } = MEMBER_ACTIONS[action];
    const question = { ...wording(action, { name: member.displayName }), icon, danger };
    if (!ask || (await confirm(question))) change.mutate({ action, member });
  };
}
