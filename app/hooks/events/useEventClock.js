import { HOUR_MS } from '@activity-group-events/core/time.js';
import { useState } from 'react';
import { useNow } from '../useNow';

/** The server's time, ticking fast while a countdown of the event shows seconds. */
export function useEventClock({ rsvpOpensAt, myRsvp }) {
  const [isUrgent, setUrgent] = useState(false);
  const now = useNow(isUrgent ? 250 : undefined);
  const left = Date.parse(myRsvp?.holdExpiresAt ?? rsvpOpensAt) - now;
  if (isUrgent !== (left > 0 && left < HOUR_MS)) setUrgent(!isUrgent);
  return now;
}
