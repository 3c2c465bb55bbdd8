import { refundGround } from '@activity-group-events/core/queue/playerCommands.js';

/** Whether cancelling now would refund my spot at once. */
export const isRefundable = (event, now) =>
  event.myRsvp?.status === 'going' &&
  Boolean(refundGround(event, event.myRsvp.updatedAt, new Date(now).toISOString()));
