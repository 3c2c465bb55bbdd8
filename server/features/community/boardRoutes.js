import * as z from 'zod';
import { newComment, newPost, postChanges } from '#core/schemas/community.js';
import { id } from '#core/schemas/fields.js';
import { createOnce } from '#platform/http/createOnce.js';
import { cursorInstant, pageOf, pageQuery } from '#platform/http/paging.js';
import { ids, noContent, withNoContent } from '#platform/http/schemas.js';
import { needsLevel } from '../groups/access.js';
import { createPost, deletePost, getPost, listPosts, pinPost, postReply } from './board.js';
import {
  commentReply,
  createComment,
  deleteComment,
  getComment,
  listComments,
} from './comments.js';
import { timePageQuery } from './timePages.js';

const params = ids('id');

export function boardRoutes(app, ctx) {
  app.get('/groups/:id/posts', {
    schema: {
      summary: 'The board: pinned posts, then the newest',
      params,
      querystring: pageQuery(z.boolean(), cursorInstant, id),
      response: { 200: pageOf(postReply) },
    },
    handler: ({ params, userId, query }) => listPosts(ctx, params.id, userId, query),
  });

  app.post('/groups/:id/posts', {
    schema: { summary: 'Post to the board', params, body: newPost, response: { 201: postReply } },
    handler: (request, reply) =>
      createOnce(request, reply, {
        create: (postId) =>
          createPost(ctx, postId, request.params.id, request.userId, request.body),
        read: (postId) => getPost(ctx, postId, request.userId),
        authorize: needsLevel(ctx, 'member', request),
      }),
  });

  app.get('/posts/:id', {
    schema: { summary: 'A post', params, response: { 200: postReply } },
    handler: ({ params, userId }) => getPost(ctx, params.id, userId),
  });

  app.patch('/posts/:id', {
    schema: {
      summary: 'Pin or unpin a post',
      params,
      body: postChanges,
      response: { 200: postReply },
    },
    handler: ({ params, userId, body }) => pinPost(ctx, params.id, userId, body),
  });

  app.delete('/posts/:id', {
    schema: { summary: 'Delete a post and its comments', params, response: { 204: noContent } },
    handler: withNoContent(({ params, userId }) => deletePost(ctx, params.id, userId)),
  });

  app.get('/posts/:id/comments', {
    schema: {
      summary: 'A post’s comments, oldest first',
      params,
      querystring: timePageQuery,
      response: { 200: pageOf(commentReply) },
    },
    handler: ({ params, userId, query }) => listComments(ctx, params.id, userId, query),
  });

  app.post('/posts/:id/comments', {
    schema: {
      summary: 'Comment on a post',
      params,
      body: newComment,
      response: { 201: commentReply },
    },
    handler: (request, reply) =>
      createOnce(request, reply, {
        create: (commentId) =>
          createComment(ctx, commentId, request.params.id, request.userId, request.body),
        read: (commentId) => getComment(ctx, commentId),
        authorize: needsLevel(ctx, 'member', request),
      }),
  });

  app.delete('/comments/:id', {
    schema: { summary: 'Delete a comment', params, response: { 204: noContent } },
    handler: withNoContent(({ params, userId }) => deleteComment(ctx, params.id, userId)),
  });
}
