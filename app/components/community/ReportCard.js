import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { colors, layout, space } from '../../styles/theme';
import { formatAgo } from '../../utils/dates';
import { Button, Card, Note, Tag, Text } from '../ui';
import { WholePicture } from './WholePicture';

const Action = (props) => <Button online small kind="danger" {...props} />;

/** Reported words may be a scam, so their addresses cannot be tapped. `onRemove` is optional. */
export function ReportCard({ report, onDismiss, onDelete, onRemove }) {
  const { t } = useTranslation('community');
  const now = useNow();
  const { targetType, body, imageUrl, note, targetDeleted } = report;

  return (
    <Card style={styles.card}>
      <View style={layout.wrap}>
        <Tag icon={Flag} tone="warning" label={t(`report.reasons.${report.reason}`)} />
        {report.personStatus === 'removed' && <Tag tone="danger" label={t('reports.removed')} />}
        <Text variant="small" color="muted">
          {formatAgo(report.createdAt, now)}
        </Text>
      </View>
      <Text variant="strong">{t(`reports.about.${targetType}`, { name: report.personName })}</Text>
      <WholePicture url={imageUrl} />
      {body ? <Text style={styles.quote}>{body}</Text> : null}
      {targetDeleted && <Note>{t('reports.deleted')}</Note>}
      {note ? <Note>{t('reports.note', { note })}</Note> : null}
      <View style={layout.wrap}>
        {onRemove && <Action label={t('reports.remove')} onPress={onRemove} />}
        {targetType !== 'person' && !targetDeleted && (
          <Action label={t(`delete.action.${targetType}`)} onPress={onDelete} />
        )}
        <Action kind="quiet" label={t('reports.dismiss')} onPress={onDismiss} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: space.md, marginVertical: space.xs },
  quote: { paddingLeft: space.sm, borderLeftWidth: 2, borderLeftColor: colors.orchid },
});
