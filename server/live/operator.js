import { parseArgs } from 'node:util';
import { email } from '#core/schemas/accounts.js';
import { id } from '#core/schemas/fields.js';
import { SetupError } from '#platform/setupError.js';
import { sql } from '#platform/sql.js';
import { readConfig } from '../config.js';
import { endAllSessions } from '../features/accounts/sessions.js';
import { lockGroup } from '../features/groups/locks.js';
import { dissolveGroup } from '../features/lifecycle/changeGroup.js';
import { buildLiveApp } from './index.js';

const parsed = (schema, text) => schema.safeParse(text).data ?? null;

async function removeGroup(tx, text) {
  const groupId = parsed(id, text);
  await lockGroup(tx, groupId);
  const group = await tx.db.one(sql`select name, deleted_at from groups where id = ${groupId}`);
  if (!group) throw new SetupError('No group has this id.');
  if (group.deletedAt) return `"${group.name}" was already removed.`;
  await dissolveGroup(tx, { groupId, actorId: null });
  return `Removed "${group.name}". Whatever it had upcoming is cancelled and being refunded.`;
}

async function setSuspension({ db }, text, suspendedAt) {
  const user = await db.one(sql`
    update users set suspended_at = ${suspendedAt}
    where (id = ${parsed(id, text)} or email = ${parsed(email, text)}) and deleted_at is null
    returning id, display_name`);
  if (!user) throw new SetupError('No account has this id or email address.');
  return user;
}

async function suspend(tx, text) {
  const user = await setSuspension(tx, text, tx.clock.now());
  await endAllSessions(tx, user.id);
  return `Suspended "${user.displayName}" (${user.id}), who is signed out everywhere.`;
}

async function unsuspend(tx, text) {
  const user = await setSuspension(tx, text, null);
  return `"${user.displayName}" (${user.id}) can sign in again.`;
}

const ACTIONS = { 'remove-group': removeGroup, suspend, unsuspend };

/** Acts as one more process of the live server, so that the running ones hear of it at once. */
export async function run(args, name) {
  const { positionals } = parseArgs({ args, allowPositionals: true });
  if (positionals.length !== 1) throw new SetupError(`Give ${name} one argument. See --help.`);
  const app = await buildLiveApp({ ...readConfig(process.env), logLevel: 'error' });
  try {
    await app.ready();
    console.log(await app.ctx.transaction((tx) => ACTIONS[name](tx, positionals[0])));
  } finally {
    await app.close();
  }
}
