import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import PQueue from 'p-queue';
import sharp from 'sharp';
import { SMALL_SIDE } from '#core/pictures.js';
import { inspectPicture, refusePicture } from './inspect.js';
import { serverBusy } from './receive.js';
import { shrink } from './shrink.js';

const SMALL = { width: SMALL_SIDE, height: SMALL_SIDE, fit: 'cover', withoutEnlargement: true };
const MAX_WAITING = 20;
const GROUNDS = { light: 'white', dark: '#2A1E30' };
const LIGHT_FROM = 0.7 * 255;

// One picture at a time, since one may take most of the memory that a server is given.
const decoder = new PQueue({ concurrency: 1 });

async function shrinkHeic(path, header) {
  const worker = new Worker(new URL('./heicWorker.js', import.meta.url), {
    workerData: { path, header },
    resourceLimits: { codeRangeSizeMb: 16 },
  });
  try {
    const [picture] = await once(worker, 'message');
    return picture;
  } finally {
    await worker.terminate();
  }
}

/** JPEG has no transparency, so a light drawing gets a dark ground, and any other a white one. */
async function groundFor(picture) {
  const pixels = await picture.clone().resize(64, 64, { fit: 'fill' }).raw().toBuffer();
  let [light, cover] = [0, 0];
  for (let at = 0; at < pixels.length; at += 4) {
    const [red, green, blue, alpha] = pixels.subarray(at, at + 4);
    light += (0.3 * red + 0.59 * green + 0.11 * blue) * alpha;
    cover += alpha;
  }
  return light > LIGHT_FROM * cover ? GROUNDS.dark : GROUNDS.light;
}

async function encode(path, header) {
  // Phone cameras write slightly irregular JPEGs, which cause warnings but decode well.
  const shrunk =
    header.compression === 'hevc'
      ? shrinkHeic(path, header)
      : shrink(path, { autoOrient: true, failOn: 'error' });
  const { data, info } = await shrunk.catch(() => {
    throw refusePicture(
      'damaged_picture',
      'This picture is damaged or incomplete. Choose another.',
    );
  });
  const picture = sharp(data, { raw: { width: info.width, height: info.height, channels: 4 } });
  const background = await groundFor(picture);
  const large = await picture.flatten({ background }).jpeg({ quality: 82 }).toBuffer();
  return { large, small: await sharp(large).resize(SMALL).jpeg({ quality: 80 }).toBuffer() };
}

/** Two upright JPEGs of the file. sharp writes no metadata, so the camera's position is gone. */
export async function encodePicture(path) {
  const header = await inspectPicture(path);
  if (decoder.size >= MAX_WAITING) throw serverBusy();
  // Smallest first, so that an ordinary picture waits for one huge one at most.
  return decoder.add(() => encode(path, header), { priority: -header.width * header.height });
}

export const narrowPicture = (jpeg, width) =>
  sharp(jpeg).resize({ width, withoutEnlargement: true }).jpeg({ quality: 78 }).toBuffer();
