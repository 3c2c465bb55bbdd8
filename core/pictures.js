export const MAX_UPLOAD_MEGABYTES = 15;
export const MAX_UPLOAD_BYTES = MAX_UPLOAD_MEGABYTES * 2 ** 20;

/** The longest side of a stored picture, and the side of its square crop, in pixels. */
export const LARGE_SIDE = 1600;
export const SMALL_SIDE = 300;

/** The narrower widths in which either can be fetched. */
export const PICTURE_WIDTHS = [96, 200, 400, 800, 1200];
