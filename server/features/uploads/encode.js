import { fork } from 'node:child_process';
import { once } from 'node:events';
import PQueue from 'p-queue';
import sharp from 'sharp';
import { inspectPicture, refusePicture } from './inspect.js';
import { serverBusy } from './receive.js';

const MAX_WAITING = 20;
const TIMEOUT_MS = 60_000;

// No picture is read twice, so a cache would only hold on to memory.
sharp.cache(false);

// One picture at a time, since one may take most of the memory that a server is given.
const encoder = new PQueue({ concurrency: 1 });

async function encodeInProcess({ log }, path, { format, compression, channels, pagePrimary }) {
  const job = JSON.stringify({ path, compression, channels, pagePrimary });
  const child = fork(new URL('./encodeProcess.js', import.meta.url), [job], {
    execArgv: [],
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
    timeout: TIMEOUT_MS,
  });
  let result;
  child.on('message', (message) => (result = message));
  const [[exitCode, signal]] = await Promise.all([once(child, 'exit'), once(child, 'disconnect')]);
  if (!result) {
    log.error({ exitCode, signal, format }, 'The picture decoder crashed or ran out of time');
    throw refusePicture(
      'unreadable_picture',
      'This picture could not be read. Try again, or choose another.',
    );
  }
  if (!result.fault) return result;
  log.info({ reason: result.fault, format }, 'A picture could not be decoded');
  throw refusePicture('damaged_picture', 'This picture is damaged or incomplete. Choose another.');
}

/** Two upright JPEGs of the file. sharp writes no metadata, so the camera's position is gone. */
export async function encodePicture(ctx, path) {
  const header = await inspectPicture(path);
  if (encoder.size >= MAX_WAITING) throw serverBusy();
  // Smallest first, so that an ordinary picture waits for one huge one at most.
  return encoder.add(() => encodeInProcess(ctx, path, header), {
    priority: -header.width * header.height,
  });
}

export const narrowPicture = (jpeg, width) =>
  sharp(jpeg).resize({ width, withoutEnlargement: true }).jpeg({ quality: 78 }).toBuffer();
