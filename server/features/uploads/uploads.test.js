import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { DAY } from '#core/time.js';
import { asForm, plainPicture, uploadPicture } from '#testing/pictures.js';
import { startTestServer } from '#testing/server.js';

const server = await startTestServer();
const sam = await server.person('Sam');

const download = async (url) => Buffer.from(await (await fetch(server.url + url)).arrayBuffer());
const statusOf = async (url) => (await server.visitor.try.get(url)).status;

test('a phone photo comes back upright, smaller and without its position', async () => {
  const photo = await plainPicture(4000, 3000)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  assert.ok((await sharp(photo).metadata()).exif);

  const { status, body } = await sam.try.post('/uploads', asForm(photo));
  assert.equal(status, 201);
  const { format, width, height, exif } = await sharp(await download(body.url)).metadata();
  assert.deepEqual([format, width, height, exif], ['jpeg', 1200, 1600, undefined]);
  const small = await sharp(await download(`${body.url}?size=small`)).metadata();
  assert.deepEqual([small.width, small.height], [300, 300]);
});

test('the kind of picture is read from its bytes, whatever it is called', async () => {
  for (const format of ['png', 'webp', 'gif', 'avif']) {
    const { url } = await sam.post('/uploads', asForm(await plainPicture()[format]().toBuffer()));
    assert.equal((await sharp(await download(url)).metadata()).width, 40, format);
  }
});

test('what is no usable picture is refused with the cause', async () => {
  const jpeg = await plainPicture(800, 800).jpeg().toBuffer();
  const cases = [
    [Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1'), 400, /HEIC/],
    ['name,email\n', 400, /not a JPEG/],
    ['<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>', 400, /not a JPEG/],
    ['', 400, /empty/],
    [jpeg.subarray(0, jpeg.length / 2), 400, /damaged/],
    [await plainPicture(9000, 8000).png({ compressionLevel: 1 }).toBuffer(), 400, /64 megapixels/],
    [Buffer.alloc(15 * 2 ** 20 + 1), 413, /15 MB/],
  ];
  for (const [bytes, expected, cause] of cases) {
    const { status, body } = await sam.try.post('/uploads', asForm(bytes));
    assert.equal(status, expected, String(cause));
    assert.match(body.fields.file, cause);
  }
});

test('a request with no file is told what to send, and a visitor to sign in', async () => {
  for (const body of [{ file: 'photo.jpg' }, new FormData()]) {
    assert.match((await sam.try.post('/uploads', body)).body.message, /multipart/);
  }
  assert.equal((await server.visitor.try.post('/uploads', asForm('x'))).status, 401);
  assert.equal(await statusOf('/uploads/missing.jpg'), 404);
});

test('pictures that nothing uses are cleared after a week, and the rest stay', async () => {
  const [unused, photoUrl, coverUrl, imageUrl] = await Promise.all(
    Array.from({ length: 4 }, () => uploadPicture(sam)),
  );
  await sam.patch('/me', { photoUrl });
  const group = await server.group(sam, { coverUrl });
  const socket = await sam.socket();
  socket.send({ type: 'send', groupId: group.id, body: 'Look', imageUrl, clientId: 'one' });
  await socket.next('message');

  await server.advance(6 * DAY);
  assert.equal(await statusOf(unused), 200);
  await server.advance(2 * DAY);
  const statuses = await Promise.all([unused, photoUrl, coverUrl, imageUrl].map(statusOf));
  assert.deepEqual(statuses, [404, 200, 200, 200]);
});
