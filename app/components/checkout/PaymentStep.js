import CloudOff from 'lucide-react-native/icons/cloud-off';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { serverUrl } from '../../config';
import { usePaymentUnderWay } from '../../hooks/market/usePayments';
import { useBackStep } from '../../hooks/useBackStep';
import { useOnline } from '../../hooks/useOnline';
import { layout, space } from '../../styles/theme';
import { Empty, FormError, Header, Loaded, Screen } from '../ui';
import { CardPage } from './CardPage';
import { Confirmation } from './Confirmation';
import { HoldTimer } from './HoldTimer';

/** Offline, paying would end on a browser's error page. Hidden, the page keeps what was typed. */
function ConnectedCardPage(props) {
  const { t } = useTranslation('market');
  const online = useOnline();
  const [hasOpened, setOpened] = useState(online);
  if (online && !hasOpened) setOpened(true);
  return (
    <>
      {!online && <Empty icon={CloudOff} {...t('checkout.offline', { returnObjects: true })} />}
      <View style={online ? layout.fill : styles.hidden}>
        {hasOpened && <CardPage {...props} />}
      </View>
    </>
  );
}

/**
 * The card page, until the server says how the payment ended. `onBack` returns to the order, and
 * `instead` is the screen for a payment that ended because it was no longer needed.
 */
export function PaymentStep({ paymentId, instead, onBack }) {
  const { t } = useTranslation('market');
  const query = usePaymentUnderWay(paymentId);
  const isPaid = query.data?.status === 'succeeded';
  const isNeedless = instead && query.data?.isOpen === false && !query.data.paidAt;
  useBackStep(isPaid || isNeedless ? null : onBack);
  if (isPaid) return <Confirmation payment={query.data} />;
  if (isNeedless) return instead;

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
        <ConnectedCardPage url={serverUrl(pageUrl)} onBack={onBack} />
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
