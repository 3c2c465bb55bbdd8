import * as z from 'zod';
import { notFound } from '#core/refusal.js';
import { sql } from '#platform/sql.js';
import { AS_MEMBER, authorizeLocked } from '../groups/access.js';
import { isShown } from '../groups/audience.js';
import { viewChanged } from '../groups/liveViews.js';
import { notBlocked } from './moderation/blocks.js';
import { notify } from '../notices/notify.js';
import { authorColumns, authoredReply, getPost, postLink } from './board.js';
import { pageByTime } from './timePages.js';
import { authorizeDeleting, clearTraces } from './writing.js';

export const commentReply = authoredReply.extend({ postId: z.string() });

const selectComments = sql`
  select c.*, ${authorColumns} from comments c join users u on u.id = c.author_id`;

export async function listComments(ctx, postId, userId, page) {
  const { groupId } = await getPost(ctx, postId, userId);
  const visible = sql`
    ${selectComments} where c.post_id = ${postId} and ${isShown(groupId, sql`c.author_id`, userId)}`;
  return pageByTime(ctx, 'c', { ...page, oldestFirst: true }, visible);
}

export async function getComment({ db }, id) {
  const comment = await db.one(sql`${selectComments} where c.id = ${id}`);
  if (!comment) throw notFound('comment');
  return comment;
}

/** The members who wrote the post or commented on it, and can still see both it and the writer. */
const followersOf = ({ db }, post, writerId) =>
  db.all(sql`
    select m.user_id from memberships m
    where m.group_id = ${post.groupId} and m.status in ${AS_MEMBER}
      and m.user_id in (
        select author_id from comments where post_id = ${post.id} union select ${post.authorId}::uuid)
      and m.user_id <> ${writerId}
      and ${notBlocked(sql`m.user_id`, writerId)} and ${notBlocked(sql`m.user_id`, post.authorId)}`);

export const createComment = (ctx, id, postId, authorId, { body }) =>
  ctx.transaction(async (tx) => {
    const post = await getPost(tx, postId, authorId);
    const { groupId } = await authorizeLocked(tx, 'member', post.groupId, authorId);
    const isStored = await tx.db.run(sql`
      insert into comments (id, post_id, group_id, author_id, body, created_at)
      select ${id}, id, group_id, ${authorId}, ${body}, ${tx.clock.now()}
      from posts where id = ${postId} for key share`);
    if (!isStored) throw notFound('post');
    viewChanged(tx, 'board', groupId);

    const notice = {
      kind: 'board',
      groupId,
      sourceId: id,
      link: postLink(post),
    };
    const followers = await followersOf(tx, post, authorId);
    await notify(
      tx,
      followers.map(({ userId }) => ({ ...notice, userId })),
    );
  });

export const deleteComment = (ctx, id, userId) =>
  ctx.transaction(async (tx) => {
    const comment = await tx.db.one(sql`select * from comments where id = ${id}`);
    if (!comment) return;
    await authorizeDeleting(tx, comment, userId);
    await tx.db.run(sql`delete from comments where id = ${id}`);
    await clearTraces(tx, comment, [id], userId);
    viewChanged(tx, 'board', comment.groupId);
  });
