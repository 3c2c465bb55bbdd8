import { registrationState } from '@activity-group-events/core/listings.js';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Trophy from 'lucide-react-native/icons/trophy';
import { i18n } from '../../locales/i18n';
import { serverNow } from '../../stores/clock';
import { formatDate, formatWhen } from '../../utils/dates';
import { money } from '../../utils/money';
import { formatDeadline, withParty } from '../events/describe';

const t = (key, values) => i18n.t(`market:${key}`, values);

export const ITEM_ICONS = {
  event: CalendarDays,
  listing: Trophy,
  experience: GraduationCap,
  membership: BadgeCheck,
};

export const priceOf = ({ priceCents, currency }) =>
  priceCents > 0 ? money(priceCents, currency) : t('free');

export const formatAndLength = ({ format, durationMin }) =>
  `${t(`formats.${format}`)} · ${t('minutes', { count: durationMin })}`;

/** A registration or booking as `{ label, tone }`. `confirmed` names its settled state. */
function claimState({ status, quantity, holdExpiresAt }, confirmed, now) {
  if (status !== 'confirmed') {
    return {
      label: t('state.held', { time: formatDeadline(holdExpiresAt, now) }),
      tone: 'warning',
    };
  }
  return { label: withParty(t(`state.${confirmed}`), quantity - 1), tone: 'success' };
}

export const registrationAt = (listing, now) =>
  registrationState(listing, new Date(now).toISOString());

/** A listing's start, or the length of the membership that it sells. */
export const listingWhen = (listing, now) =>
  listing.periodDays ? t('listing.lasts', { count: listing.periodDays }) : formatWhen(listing, now);

/** Where I stand on a listing, or why I cannot register, as `{ label, tone }`. Null if I can. */
export function listingState(listing, now) {
  if (listing.myRegistration) return claimState(listing.myRegistration, 'registered', now);
  const state = registrationAt(listing, now);
  if (state === 'open') return null;
  return { label: t(`state.${state}`), tone: state === 'cancelled' ? 'danger' : 'muted' };
}

/** When the thing that a payment was for takes place. A membership has no such date. */
export const paidForDate = (payment) => payment.startsAt && formatWhen(payment, serverNow());

/** What became of a payment, as `{ label, tone }`. */
export function paymentState({
  status,
  paidAt,
  refundRequest,
  refundSent,
  refundFailed,
  totalCents,
}) {
  const state = (name, tone) => ({ label: t(`payment.${name}`), tone });
  if (status === 'refunded') {
    if (totalCents === 0) return state('cancelled', 'muted');
    if (refundFailed) return state('refundFailed', 'danger');
    return state(refundSent ? 'refunded' : 'refunding', 'muted');
  }
  if (!paidAt) return state('unpaid', 'muted');
  if (refundRequest === 'open') return state('requested', 'warning');
  return refundRequest === 'declined' ? state('declined', 'muted') : state('paid', 'success');
}

export const planTerms = (plan) =>
  t('plans.terms', { price: priceOf(plan), count: plan.periodDays });

/** My booking of a slot, or why it has no room, as `{ label, tone }`. Null if I can book it. */
export function slotState({ myBooking, spotsLeft, isHostBusy }, now) {
  if (myBooking) return claimState(myBooking, 'booked', now);
  if (isHostBusy) return { label: t('state.hostBusy'), tone: 'muted' };
  return spotsLeft === 0 ? { label: t('state.full'), tone: 'muted' } : null;
}

/** "Register · £40.00", and without a price just the verb. */
export const buyLabel = (verb, item) =>
  item.priceCents > 0 ? `${t(verb)} · ${priceOf(item)}` : t(verb);

export function discountTerms({ percentOff, amountOffCents, validUntil, maxUses, ...discount }) {
  const off = percentOff ? `${percentOff}%` : money(amountOffCents, discount.currency);
  return [
    t('discounts.off', { off }),
    t(`types.${discount.appliesTo}`),
    t(maxUses ? 'discounts.usedOf' : 'discounts.used', { used: discount.usedCount, maxUses }),
    validUntil &&
      t(Date.parse(validUntil) < serverNow() ? 'discounts.expired' : 'discounts.until', {
        date: formatDate(validUntil, discount.utcOffsetMinutes),
      }),
  ]
    .filter(Boolean)
    .join(' · ');
}
