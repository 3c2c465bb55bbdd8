import { PICTURE_WIDTHS, SMALL_SIDE } from '@activity-group-events/core/pictures.js';
import { PixelRatio } from 'react-native';

// A third pixel for each point costs twice the bytes, and hardly shows in a photo.
const MAX_DENSITY = 2;

/** The lightest form of an uploaded picture that fills a box. Without a width, the whole picture. */
export function pictureAddress(url, { width, height }) {
  if (typeof width !== 'number') return url;
  const pixels = width * Math.min(PixelRatio.get(), MAX_DENSITY);
  const fixed = PICTURE_WIDTHS.find((candidate) => candidate >= pixels);
  if (width === height && pixels <= SMALL_SIDE) {
    return `${url}?size=small${fixed < SMALL_SIDE ? `&width=${fixed}` : ''}`;
  }
  return fixed ? `${url}?width=${fixed}` : url;
}
