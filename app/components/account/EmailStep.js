import { codeRequest } from '@activity-group-events/core/schemas/accounts.js';
import { useTranslation } from 'react-i18next';
import { useForm } from '../../hooks/useForm';
import { api } from '../../services/api';
import { Button, FormError, Header, Question, Screen, TextField } from '../ui';

export function EmailStep({ email, onSent, onBack }) {
  const { t } = useTranslation('account');
  const form = useForm({
    schema: codeRequest,
    initial: { email },
    async onSubmit(body) {
      await api.post('/auth/email-code', body);
      onSent(body.email);
    },
  });

  return (
    <Screen header={<Header onBack={onBack} />}>
      <Question title={t('email.title')} hint={t('email.body')} />
      <TextField
        {...form.field('email')}
        label={t('email.label')}
        placeholder={t('email.example')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
      <FormError message={form.error} />
      <Button online label={t('email.send')} busy={form.busy} onPress={form.submit} />
    </Screen>
  );
}
