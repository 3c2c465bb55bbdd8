import { useTranslation } from 'react-i18next';
import { useEmailForm } from '../../hooks/account/useSignIn';
import { Button, FormError, Header, Question, Screen, TextField } from '../ui';

export function EmailStep({ email, reason, onSent, onBack }) {
  const { t } = useTranslation('account');
  const form = useEmailForm(email, onSent);

  return (
    <Screen header={<Header onBack={onBack} />}>
      <Question
        title={t(reason ? 'email.confirm' : 'email.title')}
        hint={reason ?? t('email.body')}
      />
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
