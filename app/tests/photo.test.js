import { phoneOf, server, sharp } from './support';

test('a large photo in another format is sent as a smaller JPEG, and becomes my picture', async () => {
  const sam = await server.person('Sam');
  const phone = await phoneOf(sam, '/profile');
  const create = { width: 3000, height: 4000, channels: 3, background: 'teal' };
  // The server reads no TIFF, as it reads none of an iPhone's HEIC.
  phone.device.photosToPick.push(await sharp({ create }).tiff().toBuffer());

  await phone.tap('Add a photo');
  await phone.see('Remove photo');

  const sent = [...phone.device.files.values()].at(-1);
  expect(await sharp(sent).metadata()).toMatchObject({ format: 'jpeg', width: 1500, height: 2000 });
  const { photoUrl } = await sam.get('/me');
  expect((await server.visitor.try.get(photoUrl)).headers.get('content-type')).toMatch(/^image\//);
});
