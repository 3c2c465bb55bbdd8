import sharp from 'sharp';
import { LARGE_SIDE } from '#core/pictures.js';

// No picture is decoded twice, so a cache would only hold on to memory.
sharp.cache(false);

/** The picture at its stored size, as `{data, info}` with four bytes for each pixel. */
export const shrink = (input, options) =>
  sharp(input, options)
    .resize({ width: LARGE_SIDE, height: LARGE_SIDE, fit: 'inside', withoutEnlargement: true })
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
