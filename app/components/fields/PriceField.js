import { useTranslation } from 'react-i18next';
import { money, readPrice } from '../../utils/money';
import { TextField } from '../ui';

/** Holds the price as typed, and shows back how it is read. Send it through `readPrice`. */
export function PriceField({ currency, label, error, ...field }) {
  const { t } = useTranslation('events');
  const cents = readPrice(field.value, currency);
  const isUnreadable = error && !(cents > 0);
  return (
    <TextField
      label={`${label} (${currency})`}
      inputMode="decimal"
      hint={cents > 0 ? t('fields.priceReadAs', { price: money(cents, currency) }) : null}
      error={isUnreadable ? t('fields.priceUnreadable') : error}
      {...field}
    />
  );
}
