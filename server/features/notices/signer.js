import { createHmac } from 'node:crypto';
import { sql } from '#platform/sql.js';

/**
 * Resolves to `sign(data)`, which gives this installation's signature as bytes. One that was made
 * for one `purpose` is of no use for another.
 */
export async function loadSigner({ db }, purpose) {
  const { secret } = await db.one(sql`select secret from installation`);
  return (data) => createHmac('sha256', secret).update(`${purpose} `).update(data).digest();
}
