import { MAILS_PER_DAY, newEmail } from '@activity-group-events/core/schemas/community.js';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  Card,
  Failed,
  FormError,
  Header,
  Loaded,
  MoreButton,
  Note,
  Screen,
  Section,
  Tag,
  Text,
  TextField,
  toast,
  Writing,
} from '../../components/ui';
import { useEmails } from '../../hooks/community/useEmails';
import { useGroupRole } from '../../hooks/community/useGroupRole';
import { useForm } from '../../hooks/useForm';
import { useNow } from '../../hooks/useNow';
import { isWithdrawn } from '../../services/cache';
import { layout } from '../../styles/theme';
import { formatAgo } from '../../utils/dates';

const TONES = { queued: 'warning', sent: 'success', failed: 'danger' };

function EarlierEmail({ email }) {
  const { t } = useTranslation('community');
  const now = useNow();
  const { sentCount: sent, recipientCount: count, failedCount } = email;
  return (
    <Card>
      <View style={[layout.between, layout.wrap]}>
        <Text variant="strong" style={layout.shrink}>
          {email.subject}
        </Text>
        <Tag label={t(`email.status.${email.status}`)} tone={TONES[email.status]} />
      </View>
      <Writing variant="detail" numberOfLines={3}>
        {email.body}
      </Writing>
      <Text variant="small" color="muted">
        {[
          email.senderName,
          formatAgo(email.createdAt, now),
          t('email.reached', { sent, count }),
        ].join(' · ')}
      </Text>
      {failedCount > 0 && (
        <Text variant="small" color="danger">
          {t('email.undelivered', { count: failedCount })}
        </Text>
      )}
    </Card>
  );
}

function EarlierEmails({ emails }) {
  const { t } = useTranslation('community');
  if (emails.items.length === 0) return null;
  return (
    <Section title={t('email.earlier')}>
      {emails.items.map((email) => (
        <EarlierEmail key={email.id} email={email} />
      ))}
      <MoreButton query={emails} label={t('older')} />
    </Section>
  );
}

export function EmailMembersScreen({ route }) {
  const { groupId } = route.params;
  const { t } = useTranslation('community');
  const { groupName } = useGroupRole(groupId);
  const { emails, sendEmail } = useEmails(groupId);
  const form = useForm({
    schema: newEmail,
    initial: { subject: '', body: '' },
    guard: true,
    async onSubmit(email) {
      const { recipientCount: count } = await sendEmail(email);
      form.reset();
      toast(t('email.done', { count }));
    },
  });
  const header = <Header title={t('email.title')} subtitle={groupName} />;

  if (isWithdrawn(emails.error)) {
    return (
      <Screen header={header}>
        <Failed error={emails.error} />
      </Screen>
    );
  }

  return (
    <Screen header={header} onRefresh={emails.refetch}>
      <Note>{t('email.intro', { limit: MAILS_PER_DAY })}</Note>
      <TextField label={t('email.subject')} {...form.field('subject')} />
      <TextField multiline label={t('email.body')} {...form.field('body')} />
      <FormError message={form.error} />
      <Button online icon={Mail} label={t('email.send')} busy={form.busy} onPress={form.submit} />
      <Loaded query={emails}>{() => <EarlierEmails emails={emails} />}</Loaded>
    </Screen>
  );
}
