import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { formatMoney, parsePrice, priceOrder, priceText } from './money.js';
import { coverRequests } from './refundCover.js';
import { MAX_PRICE_CENTS } from './schemas/fields.js';

const cents = fc.nat(MAX_PRICE_CENTS);

test('an amount is shown with its currency’s own decimals', () => {
  assert.equal(formatMoney(1250, 'GBP'), '£12.50');
  assert.equal(formatMoney(1250, 'JPY'), '¥1,250');
  assert.equal(formatMoney(1250, 'KWD'), 'KWD\u00a01.250');
  assert.equal(formatMoney(1250, 'EUR', 'de'), '12,50\u00a0€');
});

test('a price means the same with either decimal mark, in any locale', () => {
  const typed = {
    1250: ['12,50', '12.50', '12.5', ' £12.50 ', '12,5 €', '１２．５', '١٢٫٥٠', 'CHF 12.5'],
    1200: ['12', '12.', '012'],
    50: ['.5', '0,500'],
    125050: ['1,250.50', '1.250,50', '1 250,5', '1’250.50'],
    12500000: ['1,25,000', '125,000.00'],
  };
  for (const locale of ['en', 'de', 'fr', 'ar-EG']) {
    for (const [amount, texts] of Object.entries(typed)) {
      for (const text of texts) assert.equal(parsePrice(text, 'EUR', locale), Number(amount), text);
    }
  }
});

test('the locale decides only whether a mark before three digits is for thousands', () => {
  assert.equal(parsePrice('1,250', 'EUR', 'en'), 125000);
  assert.equal(parsePrice('1,250', 'EUR', 'de'), 125);
  assert.equal(parsePrice('1.250', 'EUR', 'de'), 125000);
  assert.equal(parsePrice('1,250', 'JPY', 'en'), 1250);
  assert.equal(parsePrice('1.250', 'KWD', 'en'), 1250);
});

test('what is not a price, or is finer than the currency, is not guessed at', () => {
  const typed = ['', 'free', '.', '-5', '1e3', '5k', '12.555', '1,2,3', '1.2.50', '10-15', '12 50'];
  for (const text of [...typed, '9'.repeat(20)]) assert.equal(parsePrice(text, 'EUR'), null, text);
  assert.equal(parsePrice('12.5', 'JPY'), null);
});

test('a price field reads back what it shows', () => {
  const currencies = fc.constantFrom('EUR', 'JPY', 'KWD');
  const locales = fc.constantFrom('en', 'de', 'fr', 'de-CH', 'hi', 'bn', 'fa', 'ar-EG', 'my', 'th');
  const property = fc.property(cents, currencies, locales, (amount, currency, locale) => {
    assert.equal(parsePrice(priceText(amount, currency, locale), currency, locale), amount);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('a discount is rounded half up on the subtotal, and never exceeds it', () => {
  const discountOf = (...order) => priceOrder(...order).discountCents;
  assert.equal(discountOf(29998, 1, { percentOff: 30 }), 8999);
  assert.equal(discountOf(1050, 1, { percentOff: 29 }), 305);
  assert.equal(discountOf(5, 3, { percentOff: 10 }), 2);
  assert.equal(discountOf(400, 2, { amountOffCents: 500 }), 500);
  assert.deepEqual(priceOrder(400, 1, { amountOffCents: 500 }), {
    subtotalCents: 400,
    discountCents: 400,
    totalCents: 0,
  });
});

const at = (minute) => minute && new Date(minute * 60_000).toISOString();
const payment = (id, totalCents, paid, requested = null) => ({
  id,
  totalCents,
  spentCents: 0,
  paidAt: at(paid),
  requestedAt: at(requested),
});

test('requests are covered oldest first, by later money that has not covered another', () => {
  const requests = [payment('newer', 10, 1, 4), payment('older', 20, 2, 3)];
  const coveredBy = (...later) => coverRequests([...requests, ...later]).covered;
  assert.deepEqual(coveredBy(payment('earlier', 99, 2)), []);
  assert.deepEqual(coveredBy(payment('a', 10, 5)), []);
  assert.deepEqual(coveredBy(payment('a', 10, 5), payment('b', 19, 6)), ['older']);
  assert.deepEqual(coveredBy(payment('a', 30, 5)), ['older', 'newer']);
  assert.deepEqual(coveredBy({ ...payment('a', 30, 5), spentCents: 1 }), ['older']);
});

test('automatic refunds never leave the organizer with less than before the first request', () => {
  const drawn = fc.array(
    fc.tuple(fc.integer({ min: 1, max: 30 }), fc.option(fc.nat(6), { freq: 2 })),
  );
  const property = fc.property(drawn, (rows) => {
    const payments = rows.map(([total, delay], n) =>
      payment(n, total, n + 1, delay === null ? null : n + 1.5 + delay),
    );
    const { covered } = coverRequests(payments);
    const [firstRequest] = payments.flatMap(({ requestedAt }) => requestedAt ?? []).sort();
    const totalOf = (keep) => payments.filter(keep).reduce((sum, p) => sum + p.totalCents, 0);
    const refunded = totalOf(({ id }) => covered.includes(id));
    assert.ok(refunded <= totalOf(({ paidAt }) => paidAt >= firstRequest));
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
