import { joinRequest } from '@activity-group-events/core/schemas/groups.js';
import { useTranslation } from 'react-i18next';
import { askToJoin } from '../../hooks/groups/useMembership';
import { useForm } from '../../hooks/useForm';
import { Button, FormError, Sheet, TextField } from '../ui';

/** Stays mounted while closed, so that a note which was begun is still there. */
export function JoinRequestSheet({ group, open, onClose }) {
  const { t } = useTranslation('groups');
  const form = useForm({
    schema: joinRequest,
    initial: { note: '' },
    async onSubmit(body) {
      await askToJoin(group, body);
      onClose();
    },
  });
  const send = <Button online label={t('join.send')} busy={form.busy} onPress={form.submit} />;

  return (
    <Sheet open={open} onClose={onClose} title={t('join.ask')} footer={send}>
      <TextField
        multiline
        label={t('join.note')}
        hint={t('join.noteHint')}
        {...form.field('note')}
      />
      <FormError message={form.error} />
    </Sheet>
  );
}
