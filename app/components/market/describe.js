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

export const takesRegistrations = ({ status, registrationDeadline }, now) =>
  status === 'open' && now < Date.parse(registrationDeadline);

/** Where I stand on a listing, or why I cannot register, as `{ label, tone }`. Null if I can. */
export function listingState(listing, now) {
  const { status, myRegistration, spotsLeft } = listing;
  if (status === 'cancelled') return { label: t('state.cancelled'), tone: 'danger' };
  if (myRegistration) return claimState(myRegistration, 'registered', now);
  if (!takesRegistrations(listing, now)) return { label: t('state.closed'), tone: 'muted' };
  return spotsLeft === 0 ? { label: t('state.full'), tone: 'muted' } : null;
}

/** When the event that a payment was for takes place, since a series' dates share a title. */
export const paidForDate = (payment) => payment.startsAt && formatWhen(payment, serverNow());

/** What became of a payment, as `{ label, tone }`. */
export function paymentState({ status, paidAt, refundRequest, refundSent, totalCents }) {
  const state = (name, tone) => ({ label: t(`payment.${name}`), tone });
  if (status === 'refunded') {
    if (totalCents === 0) return state('cancelled', 'muted');
    return state(refundSent ? 'refunded' : 'refunding', 'muted');
  }
  if (!paidAt) return state('unpaid', 'muted');
  if (refundRequest === 'open') return state('requested', 'warning');
  return refundRequest === 'declined' ? state('declined', 'muted') : state('paid', 'success');
}

export const planTerms = (plan) =>
  t('plans.terms', { price: priceOf(plan), count: plan.periodDays });

/** My booking of a slot, or that it is full, as `{ label, tone }`. Null if I can book it. */
export function slotState({ myBooking, spotsLeft }, now) {
  if (myBooking) return claimState(myBooking, 'booked', now);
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
