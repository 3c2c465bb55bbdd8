import sharp from 'sharp';
import { badInput } from '#core/refusal.js';

const MAX_MEGAPIXELS = 64;
const LARGE = { width: 1600, height: 1600, fit: 'inside', withoutEnlargement: true };
const SMALL = { width: 300, height: 300, fit: 'cover', withoutEnlargement: true };
const FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif'];
const HEIC_HEADER = /^ftyp(hei[cxms]|hev[cx]|m[is]f1)$/;

// No picture is decoded twice, so a cache would only hold on to memory.
sharp.cache(false);

const refuse = (code, message) => badInput({ file: message }, code);

async function checkPicture(bytes) {
  if (bytes.length === 0) throw refuse('not_a_picture', 'This file is empty.');
  // sharp reads AVIF, which shares HEIC's container, but has no decoder for HEIC's patented codec.
  if (HEIC_HEADER.test(bytes.toString('latin1', 4, 12))) {
    throw refuse('heic', 'This is a HEIC photo, which cannot be read here. Save it as JPEG first.');
  }
  const { format, width, height } = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(() => ({}));
  if (!FORMATS.includes(format)) {
    throw refuse('not_a_picture', 'This is not a JPEG, PNG, WebP, GIF or AVIF picture.');
  }
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw refuse(
      'too_many_pixels',
      `This picture has more than ${MAX_MEGAPIXELS} megapixels. Choose a smaller one.`,
    );
  }
}

/** Two upright JPEGs of the picture. sharp writes no metadata, so the camera's position is gone. */
export async function encodePicture(bytes) {
  await checkPicture(bytes);
  // Phone cameras write slightly irregular JPEGs, which cause warnings but decode well.
  const large = await sharp(bytes, { autoOrient: true, failOn: 'error' })
    .resize(LARGE)
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer()
    .catch(() => {
      throw refuse('damaged_picture', 'This picture is damaged or incomplete. Choose another.');
    });
  return { large, small: await sharp(large).resize(SMALL).jpeg({ quality: 80 }).toBuffer() };
}
