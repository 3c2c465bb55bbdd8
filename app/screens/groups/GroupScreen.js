import { isMember } from '@activity-group-events/core/access.js';
import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ReportButton } from '../../components/community/ReportButton';
import { AddToCalendar } from '../../components/following/AddToCalendar';
import { GroupAbout } from '../../components/groups/GroupAbout';
import { GroupEvents } from '../../components/groups/GroupEvents';
import { GroupIntro } from '../../components/groups/GroupIntro';
import { JoinRequestSheet } from '../../components/groups/JoinRequestSheet';
import { MembershipPanel } from '../../components/groups/MembershipPanel';
import { OpenInApp } from '../../components/items/OpenInApp';
import { GroupMarket, GroupPlans } from '../../components/market/GroupMarket';
import {
  Button,
  Empty,
  Header,
  IconButton,
  Loaded,
  Screen,
  SignInButton,
  Tabs,
} from '../../components/ui';
import { useLiveGroup } from '../../hooks/groups/useGroup';
import { useLeave } from '../../hooks/groups/useMembership';
import { shareLink } from '../../services/share';

function MemberTabs({ unread, onOpen }) {
  const { t } = useTranslation('groups');
  const tabs = [
    { value: 'Group', label: t('detail.overview') },
    { value: 'Board', label: t('detail.board'), unread: unread?.board },
    { value: 'Chat', label: t('detail.chat'), unread: unread?.chat },
  ];
  return <Tabs tabs={tabs} value="Group" onChange={onOpen} />;
}

function GroupBody({ group, navigation, asking, setAsking }) {
  const { t } = useTranslation('groups');
  const leave = useLeave(group);
  const isIn = isMember(group.myMembership);
  const isOpen = group.visibility === 'public';

  return (
    <>
      <GroupIntro group={group} />
      <MembershipPanel group={group} onAsk={() => setAsking(true)} />
      {isIn && (
        <MemberTabs
          unread={group.unread}
          onOpen={(screen) => navigation.navigate(screen, { groupId: group.id })}
        />
      )}
      {/* A newcomer first wants to know what the group is and costs, and a member what is on. */}
      {!isIn && <GroupAbout group={group} />}
      {!isIn && isOpen && <GroupPlans group={group} />}
      {isIn || isOpen ? (
        <>
          <GroupEvents group={group} />
          <GroupMarket group={group} />
        </>
      ) : (
        <Empty icon={Lock} title={t('detail.closedTitle')} body={t('detail.closedBody')} />
      )}
      {isIn && <GroupPlans group={group} />}
      {isIn && <GroupAbout group={group} />}
      <AddToCalendar group={group} />
      <ReportButton targetType="group" targetId={group.id} />
      {isIn && (
        <Button online kind="danger" icon={LogOut} label={t('join.leave')} onPress={leave} />
      )}
      <JoinRequestSheet
        group={group}
        open={asking && !group.myMembership}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

export function GroupScreen({ route, navigation }) {
  const { t } = useTranslation('groups');
  const { groupId } = route.params;
  const query = useLiveGroup(groupId);
  // Kept here because signing in, on the way to asking, reloads the body.
  const [asking, setAsking] = useState(false);

  const header = (
    <Header>
      <OpenInApp />
      <SignInButton />
      {query.data && (
        <IconButton
          icon={Share2}
          label={t('detail.share')}
          onPress={() => shareLink({ title: query.data.name, path: `/group/${groupId}` })}
        />
      )}
    </Header>
  );
  return (
    <Screen header={header} onRefresh={query.reload}>
      <Loaded query={query}>
        {(group) => (
          <GroupBody group={group} navigation={navigation} asking={asking} setAsking={setAsking} />
        )}
      </Loaded>
    </Screen>
  );
}
