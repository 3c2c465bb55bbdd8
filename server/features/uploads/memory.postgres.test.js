import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { createPostgresDatabase } from '#testing/databases.js';
import { eventually } from '#testing/eventually.js';
import { startLiveProcess } from '#testing/live.js';
import { asForm, HEAVY_PICTURES, uploadPicture } from '#testing/pictures.js';
import { startSmtpServer } from '#testing/smtpServer.js';

const CAP_BYTES = 700e6;
const linuxOnly = { skip: process.platform !== 'linux' };

const database = await createPostgresDatabase();
const smtp = await startSmtpServer();
const folder = await mkdtemp(join(tmpdir(), 'uploads-'));
const server = await startLiveProcess({ databaseUrl: database.url, smtp, env: { TMPDIR: folder } });
after(async () => {
  await server.stop();
  await Promise.all([smtp.stop(), database.drop(), rm(folder, { recursive: true })]);
});

/** Zero for a process that has ended. */
async function bytesOf(figure, pid = server.pid) {
  const status = await readFile(`/proc/${pid}/status`, 'utf8').catch(() => '');
  return (new RegExp(`${figure}:\\s+(\\d+)`).exec(status)?.[1] ?? 0) * 1024;
}

let peakWithDecoder = 0;

/** The server and its decoding process together, with the code that they share counted once. */
async function sampleWithDecoder() {
  const pid = await readFile(`/proc/${server.pid}/task/${server.pid}/children`, 'utf8');
  const both = (await bytesOf('VmRSS')) + (pid ? await bytesOf('RssAnon', parseInt(pid)) : 0);
  peakWithDecoder = Math.max(peakWithDecoder, both);
}

if (!linuxOnly.skip) {
  // The kernel refuses each of its processes what would take it past the cap. This limit also counts
  // what is only reserved, such as threads' stacks, so those that it starts with are added.
  await uploadPicture(await server.person());
  const reserved = (await bytesOf('VmData')) - (await bytesOf('VmRSS'));
  execFileSync('prlimit', ['--pid', server.pid, `--data=${CAP_BYTES + reserved}`]);
}

async function assertWithinCap(t) {
  const peak = Math.max(await bytesOf('VmHWM'), peakWithDecoder);
  t.diagnostic(`${Math.round(peak / 1e6)} MB resident at most, so far`);
  assert.ok(peak < CAP_BYTES);
}

/** Sends 14 MB of a file, and never the rest. Resolves once that is sent or refused. */
function startUpload({ token }, bytes) {
  const headers = {
    authorization: `Bearer ${token}`,
    'content-type': 'multipart/form-data; boundary=edge',
  };
  const upload = request(`${server.url}/uploads`, { method: 'POST', headers });
  upload.write('--edge\r\ncontent-disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n');
  return new Promise((resolve) => {
    upload.on('error', () => resolve(upload)).write(bytes, () => resolve(upload));
  });
}

const untilFiles = (count) =>
  eventually(async () => assert.equal((await readdir(folder)).length, count));

for (const [kind, make] of Object.entries(HEAVY_PICTURES)) {
  test(`eight 64-megapixel ${kind} at once take turns under the cap`, linuxOnly, async (t) => {
    const [bytes, people] = await Promise.all([make(), server.people(8)]);
    const sampling = setInterval(sampleWithDecoder, 20);
    t.after(() => clearInterval(sampling));
    await Promise.all(people.map((person) => person.post('/uploads', asForm(bytes))));
    await assertWithinCap(t);
  });
}

test(
  '100 unfinished uploads stay under the cap, block nobody else, and leave nothing',
  linuxOnly,
  async (t) => {
    const [other, ...senders] = await server.people(14);
    const bytes = Buffer.alloc(14e6);
    const uploads = await Promise.all(
      Array.from({ length: 100 }, (_, n) => startUpload(senders[Math.floor(n / 8)], bytes)),
    );
    t.after(() => uploads.forEach((upload) => upload.destroy()));
    await untilFiles(100);
    await uploadPicture(other);
    await assert.rejects(uploadPicture(senders[0]), /429.*too many pictures at once/);
    await assertWithinCap(t);

    uploads.forEach((upload) => upload.destroy());
    await untilFiles(0);
    await uploadPicture(senders[0]);
  },
);
