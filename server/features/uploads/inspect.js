import { stat } from 'node:fs/promises';
import sharp from 'sharp';
import { badInput } from '#core/refusal.js';

const MAX_MEGAPIXELS = 200;
const MAX_SIDE = 30_000;
const DECODER_MEGABYTES = 420;

const JPEG_SAMPLES = { '4:2:0': 1.5, '4:2:2': 2 };
const bytesPerSample = ({ depth }) => (depth === 'uchar' ? 1 : 2);

/** The formats that are read, and the bytes for each pixel that decoding keeps in memory. */
const BYTES_PER_PIXEL = {
  jpeg: ({ isProgressive, chromaSubsampling, channels }) =>
    isProgressive ? 2 * (JPEG_SAMPLES[chromaSubsampling] ?? channels) : 0,
  png: (header) => (header.isProgressive ? header.channels * bytesPerSample(header) : 0),
  webp: () => 8,
  gif: () => 8,
  heif: (header) =>
    (header.compression === 'hevc' && !header.hasAlpha ? 6.5 : 16) * bytesPerSample(header),
};

export const refusePicture = (code, message) => badInput({ file: message }, code);

/** Reads only the file's header, and throws unless the picture can be decoded within our memory. */
export async function inspectPicture(path) {
  if ((await stat(path)).size === 0) throw refusePicture('not_a_picture', 'This file is empty.');
  const header = await sharp(path, { limitInputPixels: false })
    .metadata()
    .catch(() => ({}));
  const bytesPerPixel = BYTES_PER_PIXEL[header.format]?.(header);
  if (bytesPerPixel === undefined) {
    throw refusePicture(
      'not_a_picture',
      'This is not a JPEG, PNG, HEIC, WebP, GIF or AVIF picture.',
    );
  }

  const tooLarge = (fault) =>
    refusePicture('too_many_pixels', `This picture ${fault}. Choose a smaller one.`);
  const megapixels = Math.min(MAX_MEGAPIXELS, DECODER_MEGABYTES / bytesPerPixel);
  if (header.width * header.height > megapixels * 1e6) {
    throw tooLarge(`has more than ${Math.floor(megapixels)} megapixels`);
  }
  if (Math.max(header.width, header.height) > MAX_SIDE) {
    throw tooLarge(`is more than ${MAX_SIDE.toLocaleString('en')} pixels long`);
  }
  return header;
}
