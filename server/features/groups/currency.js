import currencyOfCountry from 'country-to-currency';
import { badInput } from '#core/refusal.js';
import { sql } from '#platform/sql.js';
import { nearestCity } from '../places/cities.js';

const CURRENCIES = new Set(Object.values(currencyOfCountry));

export const localCurrency = async (lat, lng) =>
  currencyOfCountry[(await nearestCity(lat, lng)).country];

export function checkCurrency(currency) {
  if (!CURRENCIES.has(currency)) {
    throw badInput({ currency: `${currency} is not a currency in use. Try one such as EUR.` });
  }
}

/** Prices, fees, holds, discounts and takings are bare amounts, so once a group has any, its currency stays. */
export async function hasAmounts({ db }, groupId) {
  const { sold } = await db.one(sql`
    select exists (
      select from events
      where group_id = ${groupId} and deleted_at is null
        and (price_cents > 0 or venue_fee_cents > 0 or dues_cents > 0 or held_count > 0)
      union all select from discounts
      where group_id = ${groupId} and amount_off_cents > 0 and ended_at is null
      union all select from payments where group_id = ${groupId} and subtotal_cents > 0
      union all select from listings where group_id = ${groupId} and price_cents > 0
      union all select from experiences where group_id = ${groupId} and price_cents > 0
      union all select from plans where group_id = ${groupId} and price_cents > 0) as sold`);
  return sold;
}
