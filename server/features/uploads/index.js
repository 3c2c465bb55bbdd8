import multipart from '@fastify/multipart';
import * as z from 'zod';
import { MAX_UPLOAD_BYTES, PICTURE_WIDTHS } from '#core/pictures.js';
import { withUploadedFile } from './receive.js';
import { clearUnusedPictures, storePicture } from './store.js';
import { readAtWidth } from './widths.js';

const FOR_A_YEAR = 'private, max-age=31536000, immutable';

export async function uploads(app, ctx) {
  ctx.dueWork.addChore({ name: 'unused pictures', run: clearUnusedPictures });
  await app.register(multipart, {
    limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 5, fieldSize: 1024 },
  });

  app.post('/uploads', {
    schema: {
      summary: 'Upload a picture, as the multipart part "file"',
      consumes: ['multipart/form-data'],
      response: { 201: z.object({ url: z.string() }) },
    },
    async handler(request, reply) {
      const picture = await withUploadedFile(request, (path) =>
        storePicture(ctx, request.userId, path),
      );
      return reply.code(201).send(picture);
    },
  });

  app.get('/uploads/:name', {
    // Image elements send no token. The address is random, and known only to those it is shown to.
    config: { auth: 'none' },
    schema: {
      summary: 'A picture, as JPEG; the small size is cropped for avatars',
      params: z.object({ name: z.string().regex(/^[\w.-]+$/) }),
      querystring: z.object({
        size: z.enum(['large', 'small']).default('large'),
        width: z.enum(PICTURE_WIDTHS.map(String)).optional(),
      }),
    },
    async handler({ params, query, headers }, reply) {
      const url = `/uploads/${params.name}`;
      const wanted = { url, size: query.size, width: query.width && Number(query.width) };
      const { bytes, isLasting } = await readAtWidth(ctx, wanted);
      // A chat picture may be deleted, so a browser asks each time whether it is still there.
      const etag = `"${params.name}"`;
      reply.headers({ etag, 'cache-control': isLasting ? FOR_A_YEAR : 'private, no-cache' });
      if (headers['if-none-match'] === etag) return reply.code(304).send();
      return reply.type('image/jpeg').header('x-content-type-options', 'nosniff').send(bytes);
    },
  });
}
