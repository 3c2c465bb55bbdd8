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
    const { history } = globalThis;
    const seen = frame.current;
    const { length, state } = history;
    if (!firstLengths.has(state?.id)) firstLengths.set(state?.id, length);
    return () => {
      const hasMoved = history.length !== length || seen.loads > 1;
      const steps = history.length - firstLengths.get(state?.id);
      if (hasMoved && steps > 0 && navigation.isFocused()) history.go(-steps);
    };
  }, [navigation]);
  return () => void frame.current.loads++;
}

export function CardPage({ url }) {
  const { t } = useTranslation('market');
  const onLoad = useHistoryUnwinding();
  return (
    <iframe title={t('checkout.cardPage')} src={url} allow="payment" onLoad={onLoad} style={FILL} />
  );
}
