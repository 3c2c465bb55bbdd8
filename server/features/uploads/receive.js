import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { MAX_UPLOAD_MEGABYTES } from '#core/pictures.js';
import { badInput, Refusal, tooMany } from '#core/refusal.js';

const AT_ONCE = { forPerson: 8, forProcess: 128 };

/** The sender of each upload under way, by its file. */
const senders = new Map();

export const serverBusy = () =>
  new Refusal(503, 'busy', 'Many pictures are being sent just now. Try again in a minute.');

const noFile = () =>
  badInput({ file: 'Send one picture as multipart form data, in a part named "file".' });

async function save(request, path) {
  const part = await request.file().catch(() => null);
  if (!part) throw noFile();
  await pipeline(part.file, createWriteStream(path, { flags: 'wx', mode: 0o600 })).catch(
    (error) => {
      // A fault of the disk is ours; any other is a request that broke off.
      throw ['open', 'write'].includes(error.syscall) ? error : noFile();
    },
  );
  if (part.file.truncated) {
    const message = `This file is larger than ${MAX_UPLOAD_MEGABYTES} MB. Choose a smaller one.`;
    throw new Refusal(413, 'too_large', message, { fields: { file: message } });
  }
}

/** Runs `use(path)` on the request's file, which waits on disk so that a slow sender costs no memory. */
export async function withUploadedFile(request, use) {
  if (senders.size >= AT_ONCE.forProcess) throw serverBusy();
  if ([...senders.values()].filter((id) => id === request.userId).length >= AT_ONCE.forPerson) {
    throw tooMany('That is too many pictures at once. Wait for the others to finish.');
  }
  const path = join(tmpdir(), `upload-${randomUUID()}`);
  senders.set(path, request.userId);
  try {
    await save(request, path);
    return await use(path);
  } finally {
    senders.delete(path);
    await rm(path, { force: true });
  }
}
