import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createDatabase } from '#platform/database/index.js';
import { connectPostgres } from '#platform/database/postgres.js';
import { sql } from '#platform/sql.js';
import { createPostgresDatabase } from '#testing/databases.js';
import { eventually } from '#testing/eventually.js';
import { startLiveProcess } from '#testing/live.js';
import { refusalOf } from '#testing/market.js';
import { startSmtpServer } from '#testing/smtpServer.js';

const database = await createPostgresDatabase();
const engine = connectPostgres(database.url);
const db = createDatabase(engine);
const smtp = await startSmtpServer();
const server = await startLiveProcess({ databaseUrl: database.url, smtp });
after(async () => {
  await Promise.all([server.stop(), engine.close()]);
  await Promise.all([smtp.stop(), database.drop()]);
});

// A post's first step is to count itself.
const postsBegun = async () => (await db.one(sql`select used from quota_counters`)).used;

async function setUpBoard() {
  const owner = await server.person();
  const path = `/groups/${(await server.group(owner)).id}/posts`;
  const post = (_, n) => owner.try.post(path, { body: `Post ${n}` });
  return {
    owner,
    postAtOnce: (length) => Promise.all(Array.from({ length }, post)),
    posts: () => owner.all(path),
  };
}

test('a person’s writes that come at once are all stored', async () => {
  const { postAtOnce, posts } = await setUpBoard();
  assert.deepEqual(new Set((await postAtOnce(12)).map(({ status }) => status)), new Set([201]));
  assert.equal((await posts()).length, 12);
});

test('of a burst that is stuck, few reach the database, and the rest are told to try again', async () => {
  const { postAtOnce, posts } = await setUpBoard();
  await db.run(sql`delete from quota_counters`);
  const replies = await db.transaction(async (held) => {
    await held.run(sql`lock table posts in share mode`);
    return postAtOnce(100);
  });
  assert.deepEqual(new Set(replies.map(refusalOf)), new Set(['503 unavailable']));
  const begun = await postsBegun();
  assert.ok(begun <= 25, `${begun} reached the database`);
  assert.ok(replies.every(({ headers }) => headers.get('retry-after') === '2'));

  await postAtOnce(1);
  assert.equal((await posts()).length, 1);
});

test('writes that are waiting when their sender’s session ends are refused', async () => {
  const { owner, postAtOnce } = await setUpBoard();
  await db.run(sql`delete from quota_counters`);
  const { replies, begun } = await db.transaction(async (held) => {
    await held.run(sql`lock table posts in share mode`);
    const replies = postAtOnce(30);
    // The second pair begins only once the first has given up, long after all have arrived.
    await eventually(async () => assert.ok((await postsBegun()) >= 4));
    await db.run(sql`delete from sessions where user_id = ${owner.id}`);
    return { replies, begun: await postsBegun() };
  });
  const refused = (await replies).filter(({ status }) => status === 401);
  assert.equal(refused.length, 30 - begun);
});
