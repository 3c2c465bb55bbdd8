import { useTranslation } from 'react-i18next';
import { TextField } from '../ui';

export function NameField({ form, ...props }) {
  const { t } = useTranslation('account');
  return (
    <TextField
      {...form.field('displayName')}
      label={t('name')}
      autoComplete="name"
      autoCapitalize="words"
      autoFocus
      {...props}
    />
  );
}
