import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '#testing/eventually.js';
import { startExim } from '#testing/exim.js';
import { findExim } from '#testing/programs.js';
import { startTestServer } from '#testing/server.js';
import { sql } from '../sql.js';
import { queueMail } from './outbox.js';
import { createSmtpMailer } from './smtp.js';

const skip = !findExim() && 'Exim was not found';

test(
  'a real Exim delivers a burst at once, and what it will not relay is kept',
  { skip },
  async (t) => {
    const exim = await startExim();
    t.after(exim.stop);
    const { ctx, db, advance } = await startTestServer((ctx) => {
      ctx.mailer = createSmtpMailer({ url: exim.url, from: 'hello@example.com' });
      ctx.log.level = 'error';
    });
    const addresses = Array.from({ length: 60 }, (_, n) => `player${n}@example.com`);
    await ctx.transaction(async (tx) => {
      for (const to of [...addresses, 'elsewhere@example.org']) {
        await queueMail(tx, { to, subject: 'Your code', sections: [{ text: '123456' }] });
      }
    });
    await advance(0);
    await eventually(async () =>
      assert.deepEqual((await exim.delivered()).sort(), addresses.sort()),
    );
    assert.deepEqual(await db.all(sql`select recipient from outbox`), [
      { recipient: 'elsewhere@example.org' },
    ]);
  },
);
