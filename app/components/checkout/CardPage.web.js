import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

const FILL = { flex: 1, width: '100%', border: 0 };

/** How long the browser's history was when each of its entries first showed a card page. */
const firstLengths = new Map();

/**
 * Each page that a frame goes on to adds a step to the browser's history, and the steps outlast
 * the frame. They are taken back when it goes, or Back would seem to do nothing.
 */
function useHistoryUnwinding() {
  const navigation = useNavigation();
  const frame = useRef({ loads: 0 });

  useEffect(() => {
    const seen = frame.current;
    return () => {
      const { history } = globalThis;
      const hasMoved = seen.loads > 1 || history.length !== seen.length;
      const steps = history.length - firstLengths.get(seen.entryId);
      if (hasMoved && steps > 0 && navigation.isFocused()) history.go(-steps);
    };
  }, [navigation]);

  // Only by the first load has the navigator made this screen's own entry.
  return function onLoad() {
    if (frame.current.loads++ > 0) return;
    const { length, state } = globalThis.history;
    Object.assign(frame.current, { length, entryId: state.id });
    if (!firstLengths.has(state.id)) firstLengths.set(state.id, length);
  };
}

export function CardPage({ url }) {
  const { t } = useTranslation('market');
  const onLoad = useHistoryUnwinding();
  return (
    <iframe title={t('checkout.cardPage')} src={url} allow="payment" onLoad={onLoad} style={FILL} />
  );
}
