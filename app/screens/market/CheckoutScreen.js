import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OrderStep } from '../../components/checkout/OrderStep';
import { PaymentStep } from '../../components/checkout/PaymentStep';
import { ItemGate } from '../../components/items/ItemScreen';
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
  return (
    <ItemGate query={order.quote} title={t('checkout.title')}>
      {() => <OrderStep itemType={itemType} order={order} />}
    </ItemGate>
  );
}
