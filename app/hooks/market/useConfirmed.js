import { useTranslation } from 'react-i18next';
import { confirm, toast } from '../../stores/overlays';
import { useAction } from '../useApi';
import { MARKET_VIEWS } from './views';

/**
 * The props of a button that asks before it sends. Its words are under `ask.<name>`, filled in
 * with `values`; `of` names its object to a screen reader.
 */
export function useConfirmed(name, send, { values, of, danger = true, onDone } = {}) {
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
      if (await confirm({ ...question, danger })) action.mutate();
    },
  };
}
