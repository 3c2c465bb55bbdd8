import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OrderStep } from '../../components/checkout/OrderStep';
import { PaymentStep } from '../../components/checkout/PaymentStep';
import { ItemGate } from '../../components/items/ItemScreen';
import { Empty, Header, Screen } from '../../components/ui';
import { useOrder } from '../../hooks/market/useOrder';

/** The payment's id is in the address, so that a reload comes back to its card page or result. */
export function CheckoutScreen({ route, navigation }) {
  const { t } = useTranslation('market');
  const { itemType, itemId, paymentId } = route.params;
  const [leftId, leave] = useState(null);
  const order = useOrder({ itemType, itemId }, ({ id }) => navigation.setParams({ paymentId: id }));

  if (paymentId && paymentId !== leftId) {
    return <PaymentStep paymentId={paymentId} onBack={() => leave(paymentId)} />;
  }
  if (order.quote.data?.isGoing) {
    const onPress = () => navigation.popTo('Event', { eventId: itemId });
    return (
      <Screen header={<Header close title={t('checkout.title')} />}>
        <Empty
          icon={CalendarCheck}
          {...t('checkout.going', { returnObjects: true })}
          action={{ label: t('checkout.seeEvent'), onPress }}
        />
      </Screen>
    );
  }
  return (
    <ItemGate query={order.quote} title={t('checkout.title')}>
      {() => <OrderStep itemType={itemType} order={order} />}
    </ItemGate>
  );
}
