import { codeEntry } from '@activity-group-events/core/schemas/accounts.js';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useApi';
import { useConfig } from '../../hooks/useConfig';
import { useForm } from '../../hooks/useForm';
import { useNow } from '../../hooks/useNow';
import { api } from '../../services/api';
import { startSession } from '../../services/session';
import { serverNow } from '../../stores/clock';
import { Band, Button, FormError, Header, Question, Screen, toast } from '../ui';
import { CODE_LENGTH, CodeBoxes } from './CodeBoxes';

const RESEND_AFTER_SECONDS = 30;

function Resend({ email, onSent }) {
  const { t } = useTranslation('account');
  const [sentAt, setSentAt] = useState(serverNow);
  const waited = Math.max(0, Math.floor((useNow(1000) - sentAt) / 1000));
  const seconds = RESEND_AFTER_SECONDS - waited;
  const resend = useAction(() => api.post('/auth/email-code', { email }), {
    onSuccess() {
      setSentAt(serverNow());
      toast(t('code.resent'));
      onSent();
    },
  });

  return (
    <Button
      online
      kind="ghost"
      label={seconds > 0 ? t('code.resendIn', { seconds }) : t('code.resend')}
      disabled={seconds > 0}
      busy={resend.isPending}
      onPress={resend.mutate}
    />
  );
}

export function CodeStep({ email, onBack }) {
  const { t } = useTranslation('account');
  const { demo } = useConfig();
  const form = useForm({
    schema: codeEntry,
    initial: { email, code: '' },
    onSubmit: async (body) => startSession(await api.post('/auth/verify', body)),
  });

  const type = (code) =>
    code.length === CODE_LENGTH ? form.submitWith({ code }) : form.set('code', code);

  return (
    <Screen header={<Header onBack={onBack} />}>
      <Question title={t('code.title')} hint={t('code.body', { email })} />
      <CodeBoxes {...form.field('code')} label={t('code.label')} onChange={type} />
      <FormError message={form.error} />
      {demo && <Band icon={Info} text={t('code.demo')} />}
      <Button online label={t('code.submit')} busy={form.busy} onPress={form.submit} />
      <Resend email={email} onSent={() => form.reset()} />
    </Screen>
  );
}
