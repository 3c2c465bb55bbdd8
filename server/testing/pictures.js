import { readFile } from 'node:fs/promises';
import sharp from 'sharp';

export const plainPicture = (width = 40, height = 30) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

export function asForm(bytes) {
  const form = new FormData();
  form.append('file', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}

/** Uploads a small picture as this person, and resolves to its address. */
export const uploadPicture = async (person) =>
  (await person.post('/uploads', asForm(await plainPicture().jpeg().toBuffer()))).url;

/** A HEIC file, made with libheif's `heif-enc`, since sharp cannot write one. */
export const sampleHeic = (name) => readFile(new URL(`./samples/${name}.heic`, import.meta.url));

const phoneSized = () => plainPicture(9248, 6936);

/** Small files of 64 megapixels, of the kinds that cannot be decoded a few rows at a time. */
export const HEAVY_PICTURES = {
  'progressive JPEGs': () =>
    phoneSized().jpeg({ progressive: true, chromaSubsampling: '4:4:4' }).toBuffer(),
  'interlaced PNGs': () =>
    phoneSized().ensureAlpha().png({ progressive: true, compressionLevel: 1 }).toBuffer(),
  'HEIC photos': () => sampleHeic('teal-9248x6936'),
};
