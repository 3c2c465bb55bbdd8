import { useTranslation } from 'react-i18next';
import { Button, FormError, Header, Screen } from '../ui';

/** A long `useForm` form on one screen. A fault is repeated by Save, as its field may be far off. */
export function EditForm({
  title,
  subtitle,
  form,
  submitLabel,
  kind,
  onSubmit,
  aboveSubmit,
  children,
}) {
  const { t } = useTranslation('events');
  const [fault] = Object.values(form.errors);
  const footer = (
    <>
      <FormError message={form.error ?? (fault && t('common:notSaved', { fault }))} />
      {aboveSubmit}
      <Button
        online
        kind={kind}
        label={submitLabel ?? t('common:save')}
        busy={form.busy}
        onPress={onSubmit ?? form.submit}
      />
    </>
  );
  return (
    <Screen header={<Header close title={title} subtitle={subtitle} />} footer={footer}>
      {children}
    </Screen>
  );
}
