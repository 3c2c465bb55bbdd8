// An amount is a whole number of its currency's minor units, called cents whatever the currency.

const NO_MINOR_UNIT = 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const THOUSANDTHS = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

/** The currency's decimals by ISO 4217. Intl's differ for some, and from one phone to the next. */
function minorDigits(currency) {
  if (NO_MINOR_UNIT.includes(currency)) return 0;
  return THOUSANDTHS.includes(currency) ? 3 : 2;
}

const formats = new Map();

/** "£12.50". */
export function formatMoney(cents, currency, locale = 'en') {
  const digits = minorDigits(currency);
  const key = `${currency} ${locale}`;
  if (!formats.has(key)) {
    const decimals = { minimumFractionDigits: digits, maximumFractionDigits: digits };
    formats.set(key, new Intl.NumberFormat(locale, { style: 'currency', currency, ...decimals }));
  }
  return formats.get(key).format(cents / 10 ** digits);
}

const decimalMark = (locale) =>
  new Intl.NumberFormat(locale).format(1.5).includes(',') ? ',' : '.';

/** "12.50": an amount as a price field shows it, which `parsePrice` reads back. */
export function priceText(cents, currency, locale = 'en') {
  const digits = minorDigits(currency);
  return (cents / 10 ** digits).toFixed(digits).replace('.', decimalMark(locale));
}

// Arabic, Persian, Devanagari and Bengali keypads.
const DIGIT_ZEROS = [0x660, 0x6f0, 0x966, 0x9e6];

const toPlainDigit = (character) => {
  const code = character.charCodeAt(0);
  const zero = DIGIT_ZEROS.find((first) => code >= first && code <= first + 9);
  return zero ? String(code - zero) : character;
};

const plainNumber = (text) =>
  text
    .normalize('NFKC')
    .replace(/[\u0660-\u09ef]/g, toPlainDigit)
    .replace(/\u066b/g, '.')
    .replace(/[\s'’\u066c](?=\d{3}(?!\d))/g, '');

const GROUPED = /^[1-9]\d{0,2}(?:([.,])\d{2,3}(?:\1\d{2,3})*)?$/;

const isGrouped = (digits) => GROUPED.test(digits) && /\d{3}$/.test(digits);

/** Only "1,250" and "1.250" can be read both ways, and there the locale decides. */
function splitAtDecimalMark(number, locale) {
  const [, whole, mark, fraction] = /^(.*)([.,])(\d*)$/.exec(number) ?? [];
  if (!mark) return [number, ''];
  const marksThousands =
    whole.includes(mark) || (isGrouped(number) && mark !== decimalMark(locale));
  return marksThousands ? [number, ''] : [whole, fraction];
}

/** The amount that a person typed, such as "12,50" or "£12.5", or null if it is not one. */
export function parsePrice(text, currency, locale = 'en') {
  // A currency may stand on either side, but the "k" of "5k" is none.
  const number = /^[^\d.,\-−]*([\d.,]+)(?!k\b)[^\d.,]*$/i.exec(plainNumber(text))?.[1];
  if (!number || !/\d/.test(number)) return null;

  const [whole, fraction] = splitAtDecimalMark(number, locale);
  const digits = minorDigits(currency);
  if (/\D/.test(whole) && !isGrouped(whole)) return null;
  if (/[1-9]/.test(fraction.slice(digits))) return null;
  const cents = Number(whole.replace(/\D/g, '') + fraction.padEnd(digits, '0').slice(0, digits));
  return Number.isSafeInteger(cents) ? cents : null;
}

/** What so many spots cost. A percentage is rounded half up, once, on the subtotal. */
export function priceOrder(unitCents, quantity, discount) {
  const subtotalCents = unitCents * quantity;
  const offCents = discount?.percentOff
    ? Math.floor((subtotalCents * discount.percentOff + 50) / 100)
    : (discount?.amountOffCents ?? 0);
  const discountCents = Math.min(subtotalCents, offCents);
  return { subtotalCents, discountCents, totalCents: subtotalCents - discountCents };
}
