import { refundNote } from '@activity-group-events/core/schemas/market.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MARKET_VIEWS } from '../../hooks/market/views';
import { useForm } from '../../hooks/useForm';
import { api } from '../../services/api';
import { refresh } from '../../services/cache';
import { FormSheet } from '../fields/FormSheet';
import { Button, Note, TextField, toast } from '../ui';

function NoteSheet({ path, words, onClose }) {
  const form = useForm({
    schema: refundNote,
    initial: { note: '' },
    async onSubmit(body) {
      await api.post(path, body);
      onClose();
      toast(words.done);
      refresh(...MARKET_VIEWS);
    },
  });
  return (
    <FormSheet title={words.title} form={form} submitLabel={words.confirmLabel} onClose={onClose}>
      <Note>{words.body}</Note>
      <TextField multiline label={words.note} {...form.field('note')} />
    </FormSheet>
  );
}

/** Asks for a refund or declines one, with a note. Its words are under `ask.<name>`. */
export function NoteButton({ name, values, of, path, style }) {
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
      {isOpen && <NoteSheet path={path} words={words} onClose={() => setOpen(false)} />}
    </>
  );
}
