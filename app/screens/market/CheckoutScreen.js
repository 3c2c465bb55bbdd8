import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OrderStep } from '../../components/checkout/OrderStep';
import { PaymentStep } from '../../components/checkout/PaymentStep';
import { ItemGate } from '../../components/items/ItemScreen';
import { Empty, Header, Screen } from '../../components/ui';
import { useOrder } from '../../hooks/market/useOrder';

const ITEM_SCREENS = { event: 'Event', listing: 'Listing', experience: 'Experience' };

/** The payment's id is in the address, so that a reload comes back to its card page or result. */
export function CheckoutScreen({ route, navigation }) {
  const { t } = useTranslation('market');
  const { itemType, itemId, paymentId } = route.params;
  const [leftId, leave] = useState(null);
  const order = useOrder({ itemType, itemId }, ({ id }) => navigation.setParams({ paymentId: id }));

  const alreadyMine = order.quote.data?.isMine && (
    <Screen header={<Header close title={t('checkout.title')} />}>
      <Empty
        icon={CalendarCheck}
        title={t(`checkout.mine.${itemType}`)}
        body={t('checkout.nothingToPay')}
        action={{ label: t(`checkout.see.${itemType}`), onPress: seeItem }}
      />
    </Screen>
  );

  function seeItem() {
    // A slot is shown on its experience's screen.
    const id = order.quote.data.item.link.split('/').at(-1);
    navigation.popTo(ITEM_SCREENS[itemType], { [`${itemType}Id`]: id });
  }

  if (paymentId && paymentId !== leftId) {
    return (
      <PaymentStep paymentId={paymentId} instead={alreadyMine} onBack={() => leave(paymentId)} />
    );
  }
  if (alreadyMine) return alreadyMine;
  return (
    <ItemGate query={order.quote} title={t('checkout.title')}>
      {() => <OrderStep itemType={itemType} order={order} />}
    </ItemGate>
  );
}
