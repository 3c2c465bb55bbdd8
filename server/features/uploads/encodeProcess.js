// Encodes one picture and exits. Only so does all the memory of decoding return to the system, and
// a decoder that crashes takes nothing with it.
import sharp from 'sharp';
import { LARGE_SIDE, SMALL_SIDE } from '#core/pictures.js';

const LARGE = { width: LARGE_SIDE, height: LARGE_SIDE, fit: 'inside', withoutEnlargement: true };
const SMALL = { width: SMALL_SIDE, height: SMALL_SIDE, fit: 'cover', withoutEnlargement: true };
const GROUNDS = { light: 'white', dark: '#2A1E30' };
const LIGHT_FROM = 0.7 * 255;

async function open({ path, compression, ...header }) {
  if (compression === 'hevc') return (await import('./heic.js')).openHeic(path, header);
  // Phone cameras write slightly irregular JPEGs, which cause warnings but decode well.
  return sharp(path, { autoOrient: true, failOn: 'error' });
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

async function encode(job) {
  const { data, info } = await (
    await open(job)
  )
    .resize(LARGE)
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const picture = sharp(data, { raw: { width: info.width, height: info.height, channels: 4 } });
  const background = await groundFor(picture);
  const large = await picture.flatten({ background }).jpeg({ quality: 82 }).toBuffer();
  const small = await sharp(large).resize(SMALL).jpeg({ quality: 80 }).toBuffer();
  return { large, small };
}

sharp.cache(false);
const result = await encode(JSON.parse(process.argv[2])).catch(({ message }) => ({
  fault: message,
}));
process.send(result, () => process.exit());
