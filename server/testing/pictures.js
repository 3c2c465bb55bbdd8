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
