import * as z from 'zod';
import { instant } from '#platform/http/schemas.js';
import { sql } from '#platform/sql.js';

// A claim is a registration for a listing or a booking of a slot.

/** The statuses in which a claim takes spots. */
export const LIVE = sql`('pending_payment', 'confirmed')`;

export const myClaim = z.object({
  id: z.string(),
  status: z.string(),
  quantity: z.int(),
  paymentId: z.string().nullable(),
  holdExpiresAt: instant.nullable(),
});

/** `myClaim` of the row joined as `claim`, or null. */
export const myClaimJson = sql`
  case when claim.id is not null then json_build_object(
    'id', claim.id, 'status', claim.status, 'quantity', claim.quantity,
    'paymentId', claim.payment_id,
    'holdExpiresAt', to_char(claim.hold_expires_at, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')) end`;
