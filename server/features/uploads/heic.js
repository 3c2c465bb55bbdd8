import { readFile } from 'node:fs/promises';
import libheif from 'libheif-js/wasm-bundle.js';
import sharp from 'sharp';

const { heif_chroma: chroma, heif_colorspace: colorspace } = libheif;

/** Opens a HEIC photo for sharp, which has no decoder of its own for that patented codec. */
export async function openHeic(path, { channels, pagePrimary }) {
  const image = new libheif.HeifDecoder().decode(await readFile(path))[pagePrimary];
  // Unlike `image.display`, this gives the pixels where they lie, without a second copy.
  const decoded = await libheif.heif_js_decode_image2(
    image.handle,
    colorspace.heif_colorspace_RGB,
    channels === 4 ? chroma.heif_chroma_interleaved_RGBA : chroma.heif_chroma_interleaved_RGB,
  );
  const [{ data, width, height, stride }] = decoded.channels;

  // libheif pads its rows, and sharp expects them end to end.
  const row = width * channels;
  for (let y = 1; y < height; y++) data.copyWithin(y * row, y * stride, y * stride + row);
  return sharp(data.subarray(0, row * height), { raw: { width, height, channels } });
}
