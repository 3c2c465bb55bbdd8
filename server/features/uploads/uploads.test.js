import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { DAY } from '#core/time.js';
import { sql } from '#platform/sql.js';
import { asForm, plainPicture, sampleHeic, uploadPicture } from '#testing/pictures.js';
import { startTestServer } from '#testing/server.js';

const server = await startTestServer();
const sam = await server.person('Sam');

const download = async (url) => Buffer.from(await (await fetch(server.url + url)).arrayBuffer());
const statusOf = async (url) => (await server.visitor.try.get(url)).status;

const upload = async (bytes) => (await sam.post('/uploads', asForm(bytes))).url;

async function sizeOf(url) {
  const { width, height } = await sharp(await download(url)).metadata();
  return [width, height];
}

/** Red, green and blue at a point, each as 0 or 1. */
async function colourAt(url, left, top) {
  const pixel = sharp(await download(url)).extract({ left, top, width: 1, height: 1 });
  return [...(await pixel.raw().toBuffer())].map((level) => Math.round(level / 255));
}

/** The JPEG with another size in its frame header. */
function claimingSize(jpeg, width, height) {
  const copy = Buffer.from(jpeg);
  const frame = copy.findIndex((byte, at) => byte === 0xff && [0xc0, 0xc2].includes(copy[at + 1]));
  copy.writeUInt16BE(height, frame + 5);
  copy.writeUInt16BE(width, frame + 7);
  return copy;
}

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

test('a phone’s 9248×6936 photo is accepted', async () => {
  const url = await upload(await plainPicture(9248, 6936).jpeg().toBuffer());
  assert.deepEqual(await sizeOf(url), [1600, 1200]);
});

test('a HEIC photo is read', async () => {
  const url = await upload(await sampleHeic('red-blue-642x240'));
  assert.deepEqual(await sizeOf(url), [642, 240]);
  assert.deepEqual(await colourAt(url, 300, 230), [1, 0, 0]);
  assert.deepEqual(await colourAt(url, 340, 230), [0, 0, 1]);
});

test('a logo on a transparent ground stands out, whether it is white or black', async () => {
  const margin = { top: 40, left: 40, right: 40, bottom: 40, background: '#0000' };
  for (const [background, logo, ground] of [
    ['white', 1, 0],
    ['black', 0, 1],
  ]) {
    const square = sharp({ create: { width: 20, height: 20, channels: 4, background } });
    const png = await square.extend(margin).png().toBuffer();
    for (const bytes of [png, await sharp(png).toColourspace('b-w').toBuffer()]) {
      const url = await upload(bytes);
      assert.deepEqual(await colourAt(url, 50, 50), [logo, logo, logo]);
      assert.deepEqual(await colourAt(url, 5, 5), [ground, ground, ground]);
    }
  }
});

test('a picture comes in a few widths, each made once and deleted with it', async () => {
  const owner = await server.person();
  const photo = await plainPicture(2000, 1000).jpeg().toBuffer();
  const { url } = await owner.post('/uploads', asForm(photo));
  const atOnce = await Promise.all([1, 2, 3].map(() => sizeOf(`${url}?width=800`)));
  assert.deepEqual(atOnce, Array(3).fill([800, 400]));
  assert.deepEqual(await sizeOf(`${url}?size=small&width=96`), [96, 96]);
  assert.equal(await statusOf(`${url}?width=801`), 400);

  await server.db.run(sql`update uploads set large = '' where url = ${url}`);
  assert.deepEqual(await sizeOf(`${url}?width=800`), [800, 400]);
  await owner.delete('/account');
  assert.equal(await statusOf(`${url}?width=800`), 404);
});

test('a decoder that crashes is logged, and the picture is not called damaged', async (t) => {
  const failures = t.mock.method(server.ctx.log, 'error', () => {});
  const crash = "--import=data:text/javascript,process.kill(process.pid,'SIGKILL')";
  const { env } = process;
  process.env = { ...env, NODE_OPTIONS: crash };
  t.after(() => (process.env = env));
  const jpeg = await plainPicture().jpeg().toBuffer();
  const { status, body } = await sam.try.post('/uploads', asForm(jpeg));
  assert.deepEqual([status, body.code], [400, 'unreadable_picture']);
  assert.equal(failures.mock.calls[0].arguments[0].signal, 'SIGKILL');
});

test('what is no usable picture is refused with the cause', async () => {
  const jpeg = await plainPicture(800, 800).jpeg().toBuffer();
  const progressive = await plainPicture().jpeg({ progressive: true }).toBuffer();
  const cases = [
    [Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1'), 400, /not a JPEG/],
    [(await sampleHeic('teal-9248x6936')).subarray(0, 1000), 400, /damaged|not a JPEG/],
    ['name,email\n', 400, /not a JPEG/],
    ['<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>', 400, /not a JPEG/],
    ['', 400, /empty/],
    [jpeg.subarray(0, jpeg.length / 2), 400, /damaged/],
    [claimingSize(jpeg, 16_000, 16_000), 400, /more than 200 megapixels/],
    [claimingSize(progressive, 16_000, 12_000), 400, /more than 140 megapixels/],
    [claimingSize(jpeg, 40_000, 8), 400, /30,000 pixels/],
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
