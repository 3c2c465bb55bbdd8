import { useEffect } from 'react';
import { patchUnseen } from '../../services/cache';
import { serverNow } from '../../stores/clock';

const toClaim = ({ id, status, quantity, paymentId, holdExpiresAt, unpaidHolds }) => ({
  id,
  status,
  quantity,
  paymentId,
  holdExpiresAt,
  unpaidHolds,
});

/** Gives a function that corrects my state on any stored event, listing or experience. */
function correctorFrom(activities, hasMore) {
  const byItem = new Map(activities.map((activity) => [activity.itemId, activity]));
  const listedUntil = hasMore ? Date.parse(activities.at(-1).startsAt) : Infinity;
  const wouldBeListed = ({ startsAt }) =>
    serverNow() < Date.parse(startsAt) && Date.parse(startsAt) < listedUntil;

  function correctEvent(event) {
    const current = byItem.get(event.id)?.event;
    if (current) return { ...event, ...current };
    return event.myRsvp && wouldBeListed(event)
      ? { ...event, myRsvp: null, myAnswer: null }
      : event;
  }

  function correctClaim(item, field) {
    const activity = byItem.get(item.id);
    if (activity) return { ...item, [field]: toClaim(activity) };
    return wouldBeListed(item) ? { ...item, [field]: null } : item;
  }

  return (record) => {
    if (record?.myRsvp !== undefined) return correctEvent(record);
    // A listing that sells a plan is among my activities as that plan.
    if (record?.myRegistration !== undefined && !record.planId) {
      return correctClaim(record, 'myRegistration');
    }
    if (!record?.slots) return record;
    return { ...record, slots: record.slots.map((slot) => correctClaim(slot, 'myBooking')) };
  };
}

/**
 * What is not on screen is not fetched again, yet may next be read offline. So it takes my state
 * from each fresh list of my `upcoming` activities.
 */
export function useStoredStates({ items, hasNextPage, isSuccess, isFetchedAfterMount }) {
  const isFresh = isSuccess && isFetchedAfterMount;
  useEffect(() => {
    if (isFresh) patchUnseen(correctorFrom(items, hasNextPage));
  }, [isFresh, items, hasNextPage]);
}
