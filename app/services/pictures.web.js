import { LARGE_SIDE, MAX_UPLOAD_BYTES } from '@activity-group-events/core/pictures.js';

function chooseFile() {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    // Windows has no media type for HEIC.
    input.accept = 'image/*,.heic,.heif';
    input.hidden = true;
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve(input.files[0] ?? null);
    };
    document.body.append(input);
    input.click();
  });
}

async function shrink(file) {
  const picture = await createImageBitmap(file);
  const scale = Math.min(1, LARGE_SIDE / Math.max(picture.width, picture.height));
  const canvas = new OffscreenCanvas(picture.width * scale, picture.height * scale);
  const context = Object.assign(canvas.getContext('2d'), { imageSmoothingQuality: 'high' });
  context.drawImage(picture, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob();
}

/** Gives the chosen file, made smaller only if it is too heavy to send. The server judges the rest. */
export async function choosePicture() {
  const file = await chooseFile();
  return file?.size > MAX_UPLOAD_BYTES ? shrink(file).catch(() => file) : file;
}
