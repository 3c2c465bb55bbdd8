import { useTranslation } from 'react-i18next';
import { api } from '../../services/api';
import { confirm, toast } from '../../stores/overlays';
import { money } from '../../utils/money';
import { useAction } from '../useApi';
import { MARKET_VIEWS } from './views';

/**
 * The props of a button that asks before it sends. Its words are under `ask.<name>`, filled in
 * with `values`; `of` names its object to a screen reader, and `warning` follows the body.
 */
export function useConfirmed(name, send, { values, of, warning, danger = true, onDone } = {}) {
  const { t } = useTranslation('market');
  const { label, done, ...question } = t(`ask.${name}`, { returnObjects: true, ...values });
  const action = useAction(send, {
    refreshes: MARKET_VIEWS,
    onSuccess() {
      toast(done);
      onDone?.();
    },
  });
  return {
    label,
    'aria-label': of ? `${label}: ${of}` : label,
    online: true,
    disabled: action.isPending,
    async onPress() {
      const body = [question.body, warning].filter(Boolean).join(' ');
      if (await confirm({ ...question, body, danger })) action.mutate();
    },
  };
}

/** The same for deleting what is at `path`. `refunds` says how much money that sends back. */
export function useEnding(name, path, { refunds: { refundCents, currency } = {}, onDone }) {
  const { t } = useTranslation('market');
  const warning = refundCents > 0 && t('goesBack', { amount: money(refundCents, currency) });
  return useConfirmed(name, () => api.delete(path), { warning, onDone });
}
