import { readableEmail } from '@activity-group-events/core/schemas/accounts.js';
import { CODE_MINUTES } from '@activity-group-events/core/signIn.js';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCodeForm, useResend } from '../../hooks/account/useSignIn';
import { useConfig } from '../../hooks/useConfig';
import { useNow } from '../../hooks/useNow';
import { serverNow } from '../../stores/clock';
import { Band, Button, FormError, Header, Question, Screen, toast } from '../ui';
import { CODE_LENGTH, CodeBoxes } from './CodeBoxes';

const RESEND_AFTER_SECONDS = 30;

function Resend({ email, onSent }) {
  const { t } = useTranslation('account');
  const [sentAt, setSentAt] = useState(serverNow);
  const waited = Math.max(0, Math.floor((useNow(1000) - sentAt) / 1000));
  const seconds = RESEND_AFTER_SECONDS - waited;
  const resend = useResend(email, () => {
    setSentAt(serverNow());
    toast(t('code.resent'));
    onSent();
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

export function CodeStep({ email, ticket, onBack }) {
  const { t } = useTranslation('account');
  const { demo } = useConfig();
  const form = useCodeForm({ email, ticket });

  const type = (code) =>
    code.length === CODE_LENGTH ? form.submitWith({ code }) : form.set('code', code);

  return (
    <Screen header={<Header onBack={onBack} />}>
      <Question
        title={t('code.title')}
        hint={t('code.body', { email: readableEmail(email), minutes: CODE_MINUTES })}
      />
      <CodeBoxes {...form.field('code')} label={t('code.label')} onChange={type} />
      <FormError message={form.error} />
      {demo && <Band icon={Info} text={t('code.demo')} />}
      <Button online label={t('code.submit')} busy={form.busy} onPress={form.submit} />
      <Resend email={email} onSent={() => form.reset()} />
    </Screen>
  );
}
