import * as z from 'zod';
import { notFound } from '#core/refusal.js';
import { toPage } from '#platform/http/paging.js';
import { instant } from '#platform/http/schemas.js';
import { empty, sql } from '#platform/sql.js';
import { authorize, authorizeLocked } from '../groups/access.js';
import { isShown } from '../groups/audience.js';
import { viewChanged } from '../groups/liveViews.js';
import { unreachableBy } from './moderation/blocks.js';
import { announce } from '../notices/notify.js';
import { authorizeDeleting, authorName, clearTraces } from './writing.js';

export const authoredReply = z.object({
  id: z.string(),
  groupId: z.string(),
  authorId: z.string(),
  authorName: z.string(),
  authorPhotoUrl: z.string().nullable(),
  authorDeleted: z.boolean(),
  body: z.string(),
  createdAt: instant,
});

export const postReply = authoredReply.extend({ pinned: z.boolean(), commentCount: z.int() });

export const authorColumns = sql`
  ${authorName} as author_name, u.photo_url as author_photo_url,
  u.deleted_at is not null as author_deleted`;

export const postLink = ({ groupId, id }) => `/group/${groupId}/board/${id}`;

const selectPosts = (viewerId) => sql`
  select p.*, ${authorColumns}, (
      select count(*) from comments c
      where c.post_id = p.id and ${isShown(sql`p.group_id`, sql`c.author_id`, viewerId)}) as comment_count
  from posts p join users u on u.id = p.author_id
  where ${isShown(sql`p.group_id`, sql`p.author_id`, viewerId)}`;

export async function listPosts(ctx, groupId, userId, { limit, cursor }) {
  await authorize(ctx, 'member', groupId, userId);
  const after = cursor
    ? sql`and (p.pinned, p.created_at, p.id) < (${cursor[0]}, ${cursor[1]}, ${cursor[2]})`
    : empty;
  const posts = await ctx.db.all(sql`
    ${selectPosts(userId)} and p.group_id = ${groupId} ${after}
    order by p.pinned desc, p.created_at desc, p.id desc limit ${limit + 1}`);
  return toPage(posts, limit, ({ pinned, createdAt, id }) => [pinned, createdAt, id]);
}

export async function getPost(ctx, id, userId, level = 'member') {
  const post = await ctx.db.one(sql`${selectPosts(userId)} and p.id = ${id}`);
  if (!post) throw notFound('post');
  await authorize(ctx, level, post.groupId, userId);
  return post;
}

export const createPost = (ctx, id, groupId, authorId, { body, pinned = false }) =>
  ctx.transaction(async (tx) => {
    const level = pinned ? 'organizer' : 'member';
    await authorizeLocked(tx, level, groupId, authorId);
    await tx.db.run(sql`
      insert into posts (id, group_id, author_id, body, pinned, created_at)
      values (${id}, ${groupId}, ${authorId}, ${body}, ${pinned}, ${tx.clock.now()})`);
    await announce(tx, {
      kind: 'board',
      groupId,
      except: await unreachableBy(tx, authorId),
      sourceId: id,
      link: postLink({ groupId, id }),
    });
    viewChanged(tx, 'board', groupId);
  });

export async function pinPost(ctx, id, userId, { pinned }) {
  const post = await getPost(ctx, id, userId, 'organizer');
  await ctx.db.run(sql`update posts set pinned = ${pinned} where id = ${id}`);
  viewChanged(ctx, 'board', post.groupId);
  return { ...post, pinned };
}

export const deletePost = (ctx, id, userId) =>
  ctx.transaction(async (tx) => {
    const post = await tx.db.one(sql`select * from posts where id = ${id} for update`);
    if (!post) return;
    await authorizeDeleting(tx, post, userId);
    const comments = await tx.db.all(sql`delete from comments where post_id = ${id} returning id`);
    await tx.db.run(sql`delete from posts where id = ${id}`);
    await clearTraces(tx, post, [id, ...comments.map((comment) => comment.id)], userId);
    viewChanged(tx, 'board', post.groupId);
  });
