import { useTranslation } from 'react-i18next';
import { confirmDiscard } from '../../hooks/useLeaveGuard';
import { Button, FormError, Sheet } from '../ui';

/** A short `useForm` form in a sheet, which asks before its input is thrown away. */
export function FormSheet({ title, form, submitLabel, kind, belowSubmit, onClose, children }) {
  const { t } = useTranslation();
  async function close() {
    if (!form.dirty || (await confirmDiscard())) onClose();
  }
  const footer = (
    <>
      <FormError message={form.error} />
      <Button
        online
        kind={kind}
        label={submitLabel ?? t('save')}
        busy={form.busy}
        onPress={form.submit}
      />
      {belowSubmit}
    </>
  );
  return (
    <Sheet open title={title} footer={footer} onClose={close}>
      {children}
    </Sheet>
  );
}
