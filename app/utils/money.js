import { formatMoney, parsePrice, priceText } from '@activity-group-events/core/money.js';
import { locale } from '../locales/i18n';

export const money = (cents, currency) => formatMoney(cents, currency, locale);

/** What a price field starts with. */
export const typedPrice = (cents, currency) => (cents ? priceText(cents, currency, locale) : '');

/** The cents that were typed: 0 for nothing, and NaN, which schemas refuse, for no price. */
export const readPrice = (text, currency) =>
  text.trim() ? (parsePrice(text, currency, locale) ?? NaN) : 0;
