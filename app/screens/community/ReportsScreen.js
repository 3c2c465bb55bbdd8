import Flag from 'lucide-react-native/icons/flag';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { WholePicture } from '../../components/community/WholePicture';
import {
  Button,
  Card,
  Empty,
  Header,
  Note,
  PagedList,
  Screen,
  Tag,
  Text,
} from '../../components/ui';
import { useGroupRole } from '../../hooks/community/useGroupRole';
import { useDeleteWriting } from '../../hooks/community/useModeration';
import { useAction, usePaged } from '../../hooks/useApi';
import { useNow } from '../../hooks/useNow';
import { api } from '../../services/api';
import { colors, layout, space } from '../../styles/theme';
import { formatAgo } from '../../utils/dates';

function ReportCard({ report, onDismiss, onDelete, onOpenMembers }) {
  const { t } = useTranslation('community');
  const now = useNow();
  const { targetType, body, imageUrl, note } = report;

  return (
    <Card style={styles.card}>
      <View style={layout.wrap}>
        <Tag icon={Flag} tone="warning" label={t(`report.reasons.${report.reason}`)} />
        <Text variant="small" color="muted">
          {formatAgo(report.createdAt, now)}
        </Text>
      </View>
      <Text variant="strong">{t(`reports.about.${targetType}`, { name: report.personName })}</Text>
      <WholePicture url={imageUrl} />
      {body ? <Text style={styles.quote}>{body}</Text> : null}
      {note ? <Note>{t('reports.note', { note })}</Note> : null}
      <View style={layout.wrap}>
        {targetType === 'person' ? (
          <Button small kind="quiet" label={t('reports.members')} onPress={onOpenMembers} />
        ) : (
          <Button
            online
            small
            kind="danger"
            label={t(`delete.action.${targetType}`)}
            onPress={() => onDelete(report)}
          />
        )}
        <Button
          online
          small
          kind="quiet"
          label={t('reports.dismiss')}
          onPress={() => onDismiss(report.id)}
        />
      </View>
    </Card>
  );
}

export function ReportsScreen({ route, navigation }) {
  const { groupId } = route.params;
  const { t } = useTranslation('community');
  const { groupName } = useGroupRole(groupId);
  const path = `/groups/${groupId}/reports`;
  const reports = usePaged(path);
  const dismiss = useAction((id) => api.delete(`/reports/${id}`), { refreshes: [path] });
  const deleteWriting = useDeleteWriting();

  return (
    <Screen scroll={false} header={<Header title={t('reports.title')} subtitle={groupName} />}>
      <PagedList
        query={reports}
        renderItem={({ item }) => (
          <ReportCard
            report={item}
            onDismiss={dismiss.mutate}
            onDelete={deleteWriting}
            onOpenMembers={() => navigation.navigate('Members', { groupId })}
          />
        )}
        empty={<Empty icon={ShieldCheck} {...t('reports.empty', { returnObjects: true })} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: space.md, marginVertical: space.xs },
  quote: { paddingLeft: space.sm, borderLeftWidth: 2, borderLeftColor: colors.orchid },
});
