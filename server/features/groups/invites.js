import { randomBytes } from 'node:crypto';
import * as z from 'zod';
import { Refusal } from '#core/refusal.js';
import { afterCursor, toPage } from '#platform/http/paging.js';
import { instant } from '#platform/http/schemas.js';
import { sql } from '#platform/sql.js';
import { shownName } from '../accounts/shownName.js';
import { authorize, authorizeLocked } from './access.js';
import { GROUP_CARD_COLUMNS, groupCardJoins, toGroupCard } from './card.js';
import { viewChanged } from './liveViews.js';

const CODE_BYTES = 12;

export const inviteReply = z.object({
  code: z.string(),
  url: z.string(),
  authorName: z.string(),
  joinedCount: z.int(),
  createdAt: instant,
});

export const inviteEnded = () =>
  new Refusal(404, 'invite_ended', 'This invite no longer works. Ask for a new link.');

const selectInvites = ({ config }) => sql`
  select i.*, ${`${config.publicUrl}/invite/`}::text || i.code as url,
    ${shownName('u')} as author_name
  from invites i join users u on u.id = i.author_id`;

export const createInvite = (ctx, { id, groupId, userId }) =>
  ctx.transaction(async (tx) => {
    await authorizeLocked(tx, 'organizer', groupId, userId);
    const code = randomBytes(CODE_BYTES).toString('hex');
    await tx.db.run(sql`
      insert into invites (id, group_id, code, author_id, created_at)
      values (${id}, ${groupId}, ${code}, ${userId}, ${tx.clock.now()})`);
    viewChanged(tx, 'invites', groupId);
  });

export async function getInvite(ctx, id) {
  const invite = await ctx.db.one(sql`${selectInvites(ctx)} where i.id = ${id}`);
  if (!invite) throw inviteEnded();
  return invite;
}

/** The links that still work, newest first. */
export async function listInvites(ctx, { groupId, userId }, { limit, cursor }) {
  await authorize(ctx, 'organizer', groupId, userId);
  const invites = await ctx.db.all(sql`
    ${selectInvites(ctx)} where i.group_id = ${groupId} and i.revoked_at is null
      ${afterCursor(cursor, sql`i.created_at, i.id`, 'desc')}
    order by i.created_at desc, i.id desc limit ${limit + 1}`);
  return toPage(invites, limit, (invite) => [invite.createdAt, invite.id]);
}

async function revoke(ctx, groupId, which) {
  const count = await ctx.db.run(sql`
    update invites set revoked_at = ${ctx.clock.now()}
    where group_id = ${groupId} and ${which} and revoked_at is null`);
  if (count > 0) viewChanged(ctx, 'invites', groupId);
}

export async function revokeInvite(ctx, { groupId, userId }, code) {
  await authorize(ctx, 'organizer', groupId, userId);
  await revoke(ctx, groupId, sql`code = ${code}`);
}

/** For someone who is no longer an organizer, and so may no longer let people in. */
export const revokeInvitesBy = (tx, { groupId, userId }) =>
  revoke(tx, groupId, sql`author_id = ${userId}`);

/** The group that a working link leads to. */
export async function previewInvite({ db }, code, viewerId) {
  const row = await db.one(sql`
    select ${GROUP_CARD_COLUMNS}
    from invites i join groups g on g.id = i.group_id ${groupCardJoins(viewerId)}
    where i.code = ${code} and i.revoked_at is null and g.deleted_at is null`);
  if (!row) throw inviteEnded();
  return { code, group: toGroupCard(row) };
}
