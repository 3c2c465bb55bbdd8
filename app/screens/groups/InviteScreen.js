import { isMember } from '@activity-group-events/core/access.js';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import { useTranslation } from 'react-i18next';
import { GroupIntro } from '../../components/groups/GroupIntro';
import { RemovedNotice } from '../../components/groups/MembershipPanel';
import { OpenInApp } from '../../components/items/OpenInApp';
import { Button, Empty, Header, Loaded, Screen, Text, toast, Writing } from '../../components/ui';
import { useInvite } from '../../hooks/groups/useInvites';
import { useSignedInAction } from '../../hooks/useSignedInAction';
import { haptics } from '../../services/haptics';
import { goTo } from '../../services/navigation';

export function InviteScreen({ route, navigation }) {
  const { t } = useTranslation('groups');
  const { code } = route.params;
  const open = (groupId) => navigation.replace('Group', { groupId });
  const { query, accept } = useInvite(code, ({ id, name }) => {
    haptics.success();
    toast(t('join.joined', { name }));
    open(id);
  });
  const invitedTo = query.data?.group;
  const acceptInvite = useSignedInAction('invite', invitedTo && (() => accept.mutate(invitedTo)));

  if (query.error?.status === 404) {
    const action = { label: t('invite.discover'), onPress: () => goTo('/discover') };
    return (
      <Screen header={<Header />}>
        <Empty
          icon={Link2Off}
          title={t('invite.ended')}
          body={t('invite.endedBody')}
          action={action}
        />
      </Screen>
    );
  }

  function nextStep(group) {
    if (group.myMembership?.status === 'removed') return <RemovedNotice />;
    if (isMember(group.myMembership)) {
      return (
        <>
          <Text variant="detail" color="success" center>
            {t('invite.already')}
          </Text>
          <Button label={t('invite.open')} onPress={() => open(group.id)} />
        </>
      );
    }
    return (
      <Button
        online
        label={t('invite.accept')}
        busy={accept.isPending}
        onPress={() => acceptInvite()}
      />
    );
  }

  return (
    <Screen
      header={
        <Header title={t('invite.title')}>
          <OpenInApp />
        </Header>
      }
      footer={query.data && nextStep(query.data.group)}
    >
      <Loaded query={query}>
        {({ group }) => (
          <>
            <GroupIntro group={group} />
            <Writing>{group.description}</Writing>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
