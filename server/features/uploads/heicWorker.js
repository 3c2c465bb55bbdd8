// sharp has no decoder for HEIC's patented codec. This one is WebAssembly, which blocks its thread
// and never gives memory back, so each photo gets a thread of its own.
import { readFile } from 'node:fs/promises';
import { parentPort, workerData } from 'node:worker_threads';
import libheif from 'libheif-js/wasm-bundle.js';
import { shrink } from './shrink.js';

const { path, header } = workerData;
const { channels, pagePrimary } = header;
const { heif_chroma_interleaved_RGB: rgb, heif_chroma_interleaved_RGBA: rgba } =
  libheif.heif_chroma;

const image = new libheif.HeifDecoder().decode(await readFile(path))[pagePrimary];
// Unlike `image.display`, this gives the pixels where they lie, without a second copy.
const decoded = await libheif.heif_js_decode_image2(
  image.handle,
  libheif.heif_colorspace.heif_colorspace_RGB,
  channels === 4 ? rgba : rgb,
);
const [{ data, width, height, stride }] = decoded.channels;

// libheif pads its rows, and sharp expects them end to end.
const row = width * channels;
for (let y = 1; y < height; y++) data.copyWithin(y * row, y * stride, y * stride + row);

parentPort.postMessage(
  await shrink(data.subarray(0, row * height), { raw: { width, height, channels } }),
);
