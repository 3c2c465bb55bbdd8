import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '../fields/FormSheet';
import { Button, Note, TextField, toast } from '../ui';

function NoteSheet({ useNote, paymentId, words, onClose }) {
  const form = useNote(paymentId, () => {
    onClose();
    toast(words.done);
  });
  return (
    <FormSheet title={words.title} form={form} submitLabel={words.confirmLabel} onClose={onClose}>
      <Note>{words.body}</Note>
      <TextField multiline label={words.note} {...form.field('note')} />
    </FormSheet>
  );
}

/** Sends a note about `paymentId` through the hook `useNote`. Its words are under `ask.<name>`. */
export function NoteButton({ name, values, of, style, ...sending }) {
  const { t } = useTranslation('market');
  const [isOpen, setOpen] = useState(false);
  const words = t(`ask.${name}`, { returnObjects: true, ...values });
  return (
    <>
      <Button
        small
        online
        kind="quiet"
        label={words.label}
        aria-label={`${words.label}: ${of}`}
        onPress={() => setOpen(true)}
        style={style}
      />
      {isOpen && <NoteSheet {...sending} words={words} onClose={() => setOpen(false)} />}
    </>
  );
}
