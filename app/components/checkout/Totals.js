import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/theme';
import { money } from '../../utils/money';
import { Card, Divider, Text } from '../ui';

/** A label and its value, which a screen reader takes as one. */
export function Figure({ label, value, variant = 'detail', color = 'text' }) {
  return (
    <View accessible role="group" aria-label={`${label} ${value}`} style={styles.figure}>
      <Text variant={variant} color={variant === 'detail' ? 'muted' : 'text'} style={layout.shrink}>
        {label}
      </Text>
      <Text variant={variant === 'detail' ? 'label' : variant} color={color}>
        {value}
      </Text>
    </View>
  );
}

/** The sum of a quote or a payment. */
export function Totals({ of: { quantity, subtotalCents, discountCents, totalCents, ...sum } }) {
  const { t } = useTranslation('market');
  const { currency, code } = sum;
  const isOff = discountCents > 0;
  return (
    <Card rim>
      <Figure label={t('totals.quantity')} value={quantity} />
      <Figure label={t('totals.subtotal')} value={money(subtotalCents, currency)} />
      <Figure
        label={t(code ? 'totals.discountWith' : 'totals.discount', { code })}
        value={(isOff ? '−' : '') + money(discountCents, currency)}
        color={isOff ? 'success' : 'text'}
      />
      <Divider />
      <Figure variant="subheading" label={t('totals.total')} value={money(totalCents, currency)} />
    </Card>
  );
}

const styles = StyleSheet.create({ figure: { ...layout.between, flexWrap: 'wrap', rowGap: 0 } });
