import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { space } from '../../styles/theme';
import { formatWhen } from '../../utils/dates';
import { money } from '../../utils/money';
import { formatDeadlineOf } from '../events/describe';
import { Fact } from '../items/ItemIntro';
import { ITEM_ICONS } from '../market/describe';
import { Button, Card, Divider, FormError, Header, Screen, Stepper, Text, TextField } from '../ui';
import { HoldTimer } from './HoldTimer';
import { Totals } from './Totals';

// The server's other refusals already say what to do.
const ADVISED = ['processor_unavailable', 'payout_required', 'full'];

function refusalOf(error, t) {
  if (!error) return null;
  return ADVISED.includes(error.code)
    ? t(`checkout.refused.${error.code}`, { reason: error.message })
    : error.message;
}

function ItemCard({ itemType, quote, onQuantity }) {
  const { t } = useTranslation('market');
  const now = useNow();
  const { item, quantity, holdExpiresAt } = quote;
  // Spots that I hold are not among those left.
  const most = Math.min(item.maxQuantity, (holdExpiresAt ? null : item.spotsLeft) ?? Infinity);
  const when = item.periodDays
    ? t('checkout.addsDays', { count: item.periodDays })
    : formatWhen(item, now);
  return (
    <Card>
      <Fact icon={ITEM_ICONS[itemType]} text={item.title} detail={`${item.groupName}\n${when}`} />
      {Math.max(most, quantity) > item.minQuantity && (
        <>
          <Divider />
          <Stepper
            online
            label={t('checkout.spots')}
            hint={
              quote.unitCents > 0 &&
              t('checkout.each', { price: money(quote.unitCents, quote.currency) })
            }
            value={quantity}
            min={item.minQuantity}
            max={most}
            onChange={onQuantity}
          />
        </>
      )}
    </Card>
  );
}

/** Only an event has a refund deadline. */
function RefundTerms({ item }) {
  const { refundUntil } = item;
  const { t } = useTranslation('market');
  const now = useNow();
  const eventTerms = () =>
    Date.parse(refundUntil) > now
      ? t('checkout.refunds.event', { time: formatDeadlineOf(item, refundUntil, now) })
      : t('events:deadline.refundOver');
  return (
    <Text variant="small" color="muted">
      {refundUntil
        ? eventTerms()
        : t(`checkout.refunds.${item.periodDays ? 'membership' : 'other'}`)}
    </Text>
  );
}

/** What is being bought and what it costs, for a `useOrder` that has its quote. */
export function OrderStep({ itemType, order }) {
  const { t } = useTranslation('market');
  const { payment, codeField, applyCode, hasUnappliedCode } = order;
  const { data: quote, isPlaceholderData: isRepricing } = order.quote;
  const { totalCents, currency, holdExpiresAt } = quote;

  const payLabel = t(totalCents > 0 ? 'checkout.pay' : 'checkout.confirm', {
    amount: money(totalCents, currency),
  });

  const footer = (
    <>
      <FormError message={refusalOf(payment.error, t)} />
      <Button
        online
        kind="gradient"
        label={hasUnappliedCode ? t('checkout.applyCode') : payLabel}
        busy={payment.isPending}
        disabled={isRepricing}
        onPress={hasUnappliedCode ? applyCode : () => payment.mutate()}
      />
    </>
  );
  const apply = (
    <Button
      small
      online
      kind="ghost"
      label={t('checkout.apply')}
      disabled={!codeField.value.trim()}
      onPress={applyCode}
      style={styles.apply}
    />
  );

  return (
    <Screen header={<Header close title={t('checkout.title')} />} footer={footer}>
      {holdExpiresAt && <HoldTimer until={holdExpiresAt} itemType={itemType} />}
      <ItemCard itemType={itemType} quote={quote} onQuantity={order.setQuantity} />
      {quote.subtotalCents > 0 && (
        <TextField
          label={t('checkout.code')}
          autoCapitalize="characters"
          autoCorrect={false}
          onSubmitEditing={applyCode}
          right={apply}
          {...codeField}
        />
      )}
      <Totals of={quote} />
      {totalCents > 0 && <RefundTerms item={quote.item} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ apply: { marginRight: space.xxs } });
