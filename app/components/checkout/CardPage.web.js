import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

const FILL = { flex: 1, width: '100%', border: 0 };

/** How far the frame has gone from its first page. A processor's own site does not tell. */
const stepsOf = (frame) =>
  frame.contentDocument && frame.contentWindow.navigation?.currentEntry?.index;

export function CardPage({ url }) {
  const { t } = useTranslation('market');
  const navigation = useNavigation();
  const frame = useRef(null);

  // A frame's steps stay in the browser's history when it goes, where Back would stick on them.
  useLayoutEffect(() => {
    const element = frame.current;
    return () => {
      const steps = stepsOf(element);
      if (steps > 0 && navigation.isFocused()) queueMicrotask(() => globalThis.history.go(-steps));
    };
  }, [navigation]);

  return (
    <iframe ref={frame} title={t('checkout.cardPage')} src={url} allow="payment" style={FILL} />
  );
}
