import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { ReportCard } from '../../components/community/ReportCard';
import { Empty, Header, PagedList, Screen } from '../../components/ui';
import { useDeleteWriting } from '../../hooks/community/useModeration';
import { useReports } from '../../hooks/community/useReports';
import { useGroup } from '../../hooks/groups/useGroup';
import { actionsOn, useMemberActions } from '../../hooks/groups/useMemberActions';

const memberOf = (report) => ({
  userId: report.personId,
  displayName: report.personName,
  role: report.personRole,
  status: report.personStatus,
});

export function ReportsScreen({ route }) {
  const { groupId } = route.params;
  const { t } = useTranslation('community');
  const { data: group } = useGroup(groupId);
  const { reports, dismiss } = useReports(groupId);
  const deleteWriting = useDeleteWriting();
  const act = useMemberActions(groupId);

  function renderReport({ item: report }) {
    const member = memberOf(report);
    const canRemove = member.status && actionsOn(member, group?.myMembership).includes('remove');
    return (
      <ReportCard
        report={report}
        onDismiss={() => dismiss.mutate(report.id)}
        onDelete={() => deleteWriting(report)}
        onRemove={canRemove ? () => act('remove', member) : null}
      />
    );
  }

  return (
    <Screen scroll={false} header={<Header title={t('reports.title')} subtitle={group?.name} />}>
      <PagedList
        query={reports}
        renderItem={renderReport}
        empty={<Empty icon={ShieldCheck} {...t('reports.empty', { returnObjects: true })} />}
      />
    </Screen>
  );
}
