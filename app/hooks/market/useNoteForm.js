import { refundNote } from '@activity-group-events/core/schemas/market.js';
import { api } from '../../services/api';
import { refresh } from '../../services/cache';
import { useForm } from '../useForm';
import { MARKET_VIEWS } from './views';

/** A form that posts the note which goes with a refund request, or with its refusal. */
export const useNoteForm = (path, onSent) =>
  useForm({
    schema: refundNote,
    initial: { note: '' },
    async onSubmit(body) {
      await api.post(path, body);
      onSent();
      refresh(...MARKET_VIEWS);
    },
  });
