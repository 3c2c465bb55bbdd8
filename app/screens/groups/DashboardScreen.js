import { isOwner } from '@activity-group-events/core/access.js';
import Banknote from 'lucide-react-native/icons/banknote';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Eye from 'lucide-react-native/icons/eye';
import Flag from 'lucide-react-native/icons/flag';
import Mail from 'lucide-react-native/icons/mail';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { CreateActions } from '../../components/groups/CreateActions';
import { InviteLinks } from '../../components/groups/InviteLinks';
import { OrganizerGate } from '../../components/groups/OrganizerGate';
import { DashboardSelling } from '../../components/market/DashboardSelling';
import { Agenda } from '../../components/organizing/Agenda';
import {
  Button,
  Card,
  confirm,
  Divider,
  Header,
  IconButton,
  LinkRow,
  Screen,
  Section,
  toast,
} from '../../components/ui';
import { useDeleteGroup } from '../../hooks/groups/useGroup';
import { useDashboard } from '../../hooks/organizing/useNextDates';
import { goHome } from '../../services/navigation';

function DeleteGroup({ group: { id, name } }) {
  const { t } = useTranslation('groups');
  const wording = t('dashboard.delete', { name, returnObjects: true });
  const remove = useDeleteGroup(id, () => {
    toast(t('dashboard.deleted', { name }));
    goHome();
  });

  async function ask() {
    if (await confirm({ ...wording, icon: Trash, danger: true })) remove.mutate();
  }
  return (
    <Button
      online
      kind="danger"
      icon={Trash}
      label={wording.label}
      busy={remove.isPending}
      onPress={ask}
    />
  );
}

function Dashboard({ group, agenda, navigation, onRefresh }) {
  const { t } = useTranslation('groups');
  const groupId = group.id;
  const opens = (screen) => () => navigation.navigate(screen, { groupId });

  const header = (
    <Header title={t('dashboard.title')} subtitle={group.name}>
      <IconButton
        icon={Eye}
        label={t('dashboard.view')}
        onPress={() => navigation.navigate('Group', { groupId }, { pop: true })}
      />
      <IconButton online icon={Pencil} label={t('form.editTitle')} onPress={opens('EditGroup')} />
    </Header>
  );
  return (
    <Screen header={header} onRefresh={onRefresh}>
      <Agenda groupId={groupId} query={agenda} />
      <CreateActions groupId={groupId} />
      <InviteLinks group={group} />
      <Section title={t('dashboard.manage')}>
        <Card flush>
          <LinkRow
            icon={Users}
            label={t('members', { count: group.memberCount })}
            hint={t('dashboard.membersHint')}
            onPress={opens('Members')}
          />
          <Divider />
          <LinkRow
            icon={CalendarDays}
            label={t('dashboard.events')}
            hint={t('dashboard.eventsHint')}
            onPress={opens('EventDates')}
          />
          <Divider />
          <LinkRow
            icon={ClipboardCheck}
            label={t('season:attendance.title')}
            hint={t('season:attendance.linkHint')}
            onPress={opens('Attendance')}
          />
          <Divider />
          <LinkRow
            icon={Banknote}
            label={t('season:dues.title')}
            hint={t('season:dues.linkHint')}
            onPress={opens('Dues')}
          />
          <Divider />
          <LinkRow icon={Mail} label={t('dashboard.email')} onPress={opens('EmailMembers')} />
          <Divider />
          <LinkRow icon={Flag} label={t('dashboard.reports')} onPress={opens('Reports')} />
        </Card>
      </Section>
      <DashboardSelling group={group} />
      {isOwner(group.myMembership) && <DeleteGroup group={group} />}
    </Screen>
  );
}

export function DashboardScreen({ route, navigation }) {
  const { t } = useTranslation('groups');
  const agenda = useDashboard(route.params.groupId);
  return (
    <OrganizerGate groupId={route.params.groupId} title={t('dashboard.title')}>
      {(group, { reload }) => (
        <Dashboard group={group} agenda={agenda} onRefresh={reload} navigation={navigation} />
      )}
    </OrganizerGate>
  );
}
