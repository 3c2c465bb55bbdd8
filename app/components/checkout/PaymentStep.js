import CloudOff from 'lucide-react-native/icons/cloud-off';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { serverUrl } from '../../config';
import { MARKET_VIEWS } from '../../hooks/market/views';
import { useApi } from '../../hooks/useApi';
import { useOnline } from '../../hooks/useOnline';
import { refresh } from '../../services/cache';
import { layout, space } from '../../styles/theme';
import { Empty, FormError, Header, Loaded, Screen } from '../ui';
import { CardPage } from './CardPage';
import { Confirmation } from './Confirmation';
import { HoldTimer } from './HoldTimer';

const ASK_EVERY_MS = 1500;

/** Offline, paying would end on a browser's error page. Hidden, the page keeps what was typed. */
function ConnectedCardPage({ url }) {
  const { t } = useTranslation('market');
  const online = useOnline();
  const [hasOpened, setOpened] = useState(online);
  if (online && !hasOpened) setOpened(true);
  return (
    <>
      {!online && <Empty icon={CloudOff} {...t('checkout.offline', { returnObjects: true })} />}
      <View style={online ? layout.fill : styles.hidden}>
        {hasOpened && <CardPage url={url} />}
      </View>
    </>
  );
}

/** The card page, until the server says how the payment ended. `onBack` returns to the order. */
export function PaymentStep({ paymentId, onBack }) {
  const { t } = useTranslation('market');
  const query = useApi(`/payments/${paymentId}`, {
    refetchInterval: ({ state }) => Boolean(state.data?.isOpen) && ASK_EVERY_MS,
  });
  const hasEnded = query.data?.isOpen === false;
  useEffect(() => {
    if (hasEnded) refresh(...MARKET_VIEWS);
  }, [hasEnded]);

  if (query.data?.status === 'succeeded') return <Confirmation payment={query.data} />;

  function body({ isOpen, status, itemType, holdExpiresAt, pageUrl }) {
    if (!isOpen) {
      const words = t(`checkout.${status === 'refunded' ? 'refunded' : 'lapsed'}`, {
        returnObjects: true,
      });
      const action = { label: t('checkout.startAgain'), onPress: onBack };
      return <Empty icon={TimerOff} {...words} action={action} />;
    }
    return (
      <>
        <View style={styles.notices}>
          <HoldTimer until={holdExpiresAt} itemType={itemType} />
          <FormError message={status === 'failed' && t('checkout.declined')} />
        </View>
        <ConnectedCardPage url={serverUrl(pageUrl)} />
      </>
    );
  }
  return (
    <Screen scroll={false} header={<Header title={t('checkout.title')} onBack={onBack} />}>
      <Loaded query={query}>{body}</Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
  notices: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.xs },
});
