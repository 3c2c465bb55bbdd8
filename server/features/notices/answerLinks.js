import { timingSafeEqual } from 'node:crypto';
import { loadSigner } from './signer.js';

// A link's token is the ids of a date and a person, and this server's signature of the two.

const TOKEN = /^[\w-]{64}$/;
const IDS_BYTES = 32;
const SIGNATURE_BYTES = 16;

async function loadAnswerSigner(ctx) {
  const sign = await loadSigner(ctx, 'answer');
  return (ids) => sign(ids).subarray(0, SIGNATURE_BYTES);
}

const toId = (bytes) => bytes.toString('hex').replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');

/** Resolves to `urlFor(eventId, answer)`: the page on which the person says 'yes' or 'no' to a date. */
export async function answerUrls(ctx, userId) {
  const sign = await loadAnswerSigner(ctx);
  return (eventId, answer) => {
    const ids = Buffer.from(`${eventId}${userId}`.replaceAll('-', ''), 'hex');
    const token = Buffer.concat([ids, sign(ids)]).toString('base64url');
    return `${ctx.config.publicUrl}/answer/${token}/${answer}`;
  };
}

/** Resolves to `{ eventId, userId }`, or to null unless this server signed the token. */
export async function readAnswerToken(ctx, token) {
  if (!TOKEN.test(token)) return null;
  const bytes = Buffer.from(token, 'base64url');
  const ids = bytes.subarray(0, IDS_BYTES);
  if (!timingSafeEqual(bytes.subarray(IDS_BYTES), (await loadAnswerSigner(ctx))(ids))) return null;
  return { eventId: toId(ids.subarray(0, 16)), userId: toId(ids.subarray(16)) };
}

/** What the two answers are called for someone with this spot. One who waits or must pay has no yes. */
export function answerLabels({ status, confirmed }) {
  if (status === 'going' && !confirmed) return { yes: 'I’m coming', no: 'Pass it on' };
  return { ...(['going', 'cancelled'].includes(status) && { yes: 'I’m in' }), no: 'Can’t go' };
}
