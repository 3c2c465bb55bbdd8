import multipart from '@fastify/multipart';
import * as z from 'zod';
import { badInput, Refusal } from '#core/refusal.js';
import { clearUnusedPictures, readPicture, storePicture } from './store.js';

const MAX_MEGABYTES = 15;
const FOR_A_YEAR = 'private, max-age=31536000, immutable';

async function readFile(request) {
  try {
    const part = await request.file();
    return await part.toBuffer();
  } catch (error) {
    if (error.code !== 'FST_REQ_FILE_TOO_LARGE') {
      throw badInput({ file: 'Send one picture as multipart form data, in a part named "file".' });
    }
    const message = `This file is larger than ${MAX_MEGABYTES} MB. Choose a smaller one.`;
    throw new Refusal(413, 'too_large', message, { fields: { file: message } });
  }
}

export async function uploads(app, ctx) {
  ctx.dueWork.addChore({ name: 'unused pictures', run: clearUnusedPictures });
  await app.register(multipart, {
    limits: { fileSize: MAX_MEGABYTES * 2 ** 20, files: 1, fields: 5, fieldSize: 1024 },
  });

  app.post('/uploads', {
    schema: {
      summary: 'Upload a picture, as the multipart part "file"',
      consumes: ['multipart/form-data'],
      response: { 201: z.object({ url: z.string() }) },
    },
    async handler(request, reply) {
      const picture = await storePicture(ctx, request.userId, await readFile(request));
      return reply.code(201).send(picture);
    },
  });

  app.get('/uploads/:name', {
    // Image elements send no token. The address is random, and known only to those it is shown to.
    config: { auth: 'none' },
    schema: {
      summary: 'A picture, as JPEG; the small size is cropped for avatars',
      params: z.object({ name: z.string().regex(/^[\w.-]+$/) }),
      querystring: z.object({ size: z.enum(['large', 'small']).default('large') }),
    },
    async handler({ params, query, headers }, reply) {
      const { bytes, isLasting } = await readPicture(ctx, `/uploads/${params.name}`, query.size);
      // A chat picture may be deleted, so a browser asks each time whether it is still there.
      const etag = `"${params.name}"`;
      reply.headers({ etag, 'cache-control': isLasting ? FOR_A_YEAR : 'private, no-cache' });
      if (headers['if-none-match'] === etag) return reply.code(304).send();
      return reply.type('image/jpeg').header('x-content-type-options', 'nosniff').send(bytes);
    },
  });
}
