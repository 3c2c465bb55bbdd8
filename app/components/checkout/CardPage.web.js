import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStable } from '../../hooks/useStable';
import { fenceFrameHistory } from './frameHistory';

const FILL = { flex: 1, width: '100%', border: 0 };

/** `onBack` is called when the browser's Back leaves the frame's first page. */
export function CardPage({ url, onBack }) {
  const { t } = useTranslation('market');
  const navigation = useNavigation();
  const stepBack = useStable(onBack);

  useEffect(() => {
    let fence;
    // By then the navigator has put the payment into the address.
    const timer = setTimeout(() => navigation.isFocused() && (fence = fenceFrameHistory(stepBack)));
    return () => {
      clearTimeout(timer);
      fence?.release();
      if (navigation.isFocused()) fence?.rewind();
    };
  }, [navigation, stepBack]);

  return <iframe title={t('checkout.cardPage')} src={url} allow="payment" style={FILL} />;
}
