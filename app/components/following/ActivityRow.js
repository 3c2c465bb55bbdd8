import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MapPin from 'lucide-react-native/icons/map-pin';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { goTo } from '../../services/navigation';
import { formatDate, formatWhen } from '../../utils/dates';
import { formatDeadline } from '../events/describe';
import { EventRow } from '../events/EventRow';
import { PurchaseActions, cancelEffect } from '../market/PurchaseActions';
import { ListRow, Tile } from '../ui';
import { MoreDates } from './MoreDates';

const TONES = {
  going: 'success',
  listing: 'success',
  experience: 'success',
  active: 'success',
  pending_payment: 'warning',
  calledOff: 'danger',
};

function stateOf({ itemType, status, calledOff, removed, missedOut }) {
  if (calledOff) return 'calledOff';
  if (removed) return 'removed';
  if (missedOut) return 'missedOut';
  if (status === 'confirmed') return itemType;
  // The money has a tag of its own.
  return status === 'refunded' ? 'cancelled' : status;
}

function tagsOf(activity, t, now) {
  const { holdExpiresAt, paymentStatus, totalCents, refundRequest } = activity;
  const state = stateOf(activity);
  const time = holdExpiresAt && formatDeadline(holdExpiresAt, now);
  const refund = paymentStatus === 'refunded' ? totalCents > 0 && 'done' : refundRequest;
  return [
    {
      label: t(`activities.state.${state}`, {
        time,
      }),
      tone: TONES[state] ?? 'muted',
    },
    refund && {
      label: t(`activities.refund.${refund}`),
      tone: refund === 'open' ? 'warning' : 'muted',
    },
  ];
}

function linesOf(activity, t, now) {
  const { itemType, status, endsAt, venueLabel, quantity } = activity;
  if (itemType === 'membership') {
    const text = t(status === 'active' ? 'activities.until' : 'activities.ended', {
      date: formatDate(endsAt),
    });
    return [status !== 'refunded' && { icon: CalendarDays, text }];
  }
  return [
    { icon: CalendarDays, text: formatWhen(activity, now) },
    venueLabel && { icon: MapPin, text: venueLabel },
    quantity > 1 && { icon: Users, text: t('activities.spots', { count: quantity }) },
  ];
}

export function ActivityRow({ activity, onUnfold }) {
  const { t } = useTranslation('following');
  const now = useNow();
  const { id, event, itemType, activityType, fold } = activity;

  if (event) {
    const moreDates = fold?.count > 0 && (
      <MoreDates count={fold.count} title={event.title} onPress={() => onUnfold(fold.key)} />
    );
    return <EventRow event={event} extraAction={moreDates} />;
  }
  const effect = cancelEffect(activity, now);
  return (
    <ListRow
      overline={activity.groupName}
      title={activity.title}
      struck={activity.calledOff}
      lines={linesOf(activity, t, now)}
      tags={tagsOf(activity, t, now)}
      tile={
        <Tile
          activityType={activityType}
          icon={itemType === 'membership' ? BadgeCheck : undefined}
        />
      }
      action={
        (effect || activity.totalCents > 0) && (
          <PurchaseActions key={id} activity={activity} effect={effect} />
        )
      }
      onPress={() => goTo(activity.link)}
    />
  );
}
