import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { GROUP_VIEWS, useGroup } from '../../hooks/groups/useGroup';
import { requestMembership, useJoin } from '../../hooks/groups/useMembership';
import { refresh } from '../../services/cache';
import { i18n } from '../../locales/i18n';
import { Button, Card, Text, toast, toastError } from '../ui';

/** For a toast after an RSVP: joins the group, unless I have a standing in it already. */
export function joinAction(group) {
  if (group.myMembership) return undefined;
  function joined() {
    refresh(...GROUP_VIEWS);
    toast(i18n.t('groups:join.joined', { name: group.name }));
  }
  return {
    label: i18n.t('events:join.action'),
    onPress: () => requestMembership(group, {}).then(joined, toastError),
  };
}

function Suggestion({ group }) {
  const { t } = useTranslation('events');
  const join = useJoin(group);
  if (group.myMembership) return null;
  return (
    <Card>
      <Text variant="detail">{t('join.body', { name: group.name })}</Text>
      <Button small online icon={UserPlus} label={t('join.action')} onPress={() => join.mutate()} />
    </Card>
  );
}

/** Invites someone who has RSVPed from outside to follow the group. */
export function JoinSuggestion({ groupId }) {
  const { data: group } = useGroup(groupId);
  return group ? <Suggestion group={group} /> : null;
}
