import { createOnce, idFrom } from '#platform/http/createOnce.js';
import { needsLevel } from '../groups/access.js';
import { checkOut, startAtProcessor } from './checkout.js';
import { getPayment } from './records.js';

/**
 * Answers `POST /payments`. A repeated Idempotency-Key gets the same payment while that is open or
 * paid. One that ended unpaid is of no use, so the key then stands for the next id in a fixed row.
 */
export function startPayment(ctx, request, reply) {
  let currentId;
  let isNew = false;

  async function create(id) {
    currentId ??= id;
    await checkOut(ctx, currentId, { ...request.body, userId: request.userId });
    isNew = true;
  }

  async function read(id) {
    if (isNew) return startAtProcessor(ctx, await getPayment(ctx, currentId));
    currentId = id;
    const payment = await getPayment(ctx, id);
    return payment.isOpen || payment.paidAt ? startAtProcessor(ctx, payment) : read(idFrom(id));
  }

  return createOnce(request, reply, {
    create,
    read,
    authorize: needsLevel(ctx, 'takePart', request),
  });
}
