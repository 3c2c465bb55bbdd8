import { createHash, randomUUID } from 'node:crypto';
import { conflict } from '#core/refusal.js';

const UNIQUE_VIOLATION = '23505';

/** The same UUID for the same text. */
export function idFrom(text) {
  const hex = createHash('sha256').update(text).digest('hex');
  return hex.replace(/(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
}

/**
 * Answers a creating POST with 201 and the record. An Idempotency-Key decides the record's id, so
 * a repeat, even a simultaneous one, meets the first record's primary key and gets that record.
 * `create(id)` stores it; `read(id)` returns it, or throws a 404 refusal. A repeat gets it only
 * if `authorize(record)` does not throw, since the caller may have lost their access meanwhile.
 */
export async function createOnce(request, reply, { create, read, authorize }) {
  const key = request.headers['idempotency-key'];
  const id = key ? idFrom(`${request.userId} ${request.url} ${key}`) : randomUUID();

  async function readEarlier() {
    if (!key) return null;
    try {
      const earlier = await read(id);
      await authorize(earlier);
      return earlier;
    } catch (error) {
      if (error.status === 404) return null;
      throw error;
    }
  }

  let record = await readEarlier();
  if (!record) {
    try {
      await create(id);
    } catch (error) {
      const isRepeat = key && error.code === UNIQUE_VIOLATION;
      const earlier = (isRepeat || error.status === 409) && (await readEarlier());
      if (earlier) return reply.code(201).send(earlier);
      if (isRepeat) throw conflict('key_used', 'This was made before, and has since been deleted.');
      throw error;
    }
    record = await read(id);
  }
  return reply.code(201).send(record);
}
