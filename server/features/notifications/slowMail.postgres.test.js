import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE_MS } from '#core/time.js';
import { queueMail } from '#platform/mail/outbox.js';
import { createSmtpMailer } from '#platform/mail/smtp.js';
import { sql } from '#platform/sql.js';
import { club } from '#testing/community.js';
import { cancelRsvp, setUpGame } from '#testing/events.js';
import { eventually } from '#testing/eventually.js';
import { startTestServer } from '#testing/server.js';
import { startSmtpServer } from '#testing/smtpServer.js';
import { aboutEvent } from '../notices/about.js';
import { notifySelected } from '../notices/notify.js';

// `server.advance` waits for the mail under way, so these tests set the clock and let the poll run.

async function start(t) {
  const smtp = await startSmtpServer();
  const server = await startTestServer((ctx) => {
    ctx.mailer = createSmtpMailer({ url: smtp.url, from: 'hello@example.com' });
    ctx.log.level = 'error';
  });
  after(smtp.stop);
  let answer;
  const answered = new Promise((resolve) => (answer = resolve));
  t.after(() => answer());
  return {
    smtp,
    server,
    answer,
    /** The server takes the mails that pass the test, and does not say so until `answer()`. */
    hangOn: (isHung) => (smtp.beforeAnswer = (mail) => isHung(mail) && answered),
    skip: (minutes) => (server.ctx.clock.offsetMs += minutes * MINUTE_MS),
    queue: (to) => queueMail(server.ctx, { to, subject: 'Code', sections: [{ text: '123456' }] }),
  };
}

/** Puts so many more people on the event, and tells them all. */
async function tellCrowd({ ctx }, event, count, notice) {
  await ctx.db.run(sql`
    with crowd as (
      insert into users (email, created_at)
      select gen_random_uuid() || '@example.com', now() from generate_series(1, ${count}) returning id)
    insert into rsvps (event_id, group_id, person_id, user_id, status, place, created_at, updated_at)
    select ${event.id}, ${event.groupId}, id, id, 'going', 0, now(), now() from crowd`);
  const going = sql`select user_id from rsvps where event_id = ${event.id}`;
  await notifySelected(ctx, { ...aboutEvent(event), ...notice }, going);
}

describe('a slow mail server', { concurrency: true }, () => {
  test('that answers after 20 seconds gets one copy, also if its next try comes due', async (t) => {
    const { smtp, server, skip, queue } = await start(t);
    smtp.beforeAnswer = () => sleep(20_000);
    await queue('sam@example.com');
    await smtp.next('sam@example.com');
    skip(5);
    await server.ctx.dueWork.idle();
    assert.deepEqual([smtp.mails.length, await server.db.all(sql`select from outbox`)], [1, []]);
  });

  test('that hangs on one recipient, however often they are mailed, holds up nobody else', async (t) => {
    const { smtp, hangOn, queue, answer } = await start(t);
    hangOn(({ to }) => to === 'hangs@example.com');
    await queue('hangs@example.com');
    await smtp.next('hangs@example.com');
    for (let more = 0; more < 3; more++) await queue('hangs@example.com');
    await queue('sam@example.com');
    await smtp.next('sam@example.com');
    answer();
    assert.equal(smtp.mails.length, 2);
  });

  const CROWDS = {
    reminders: { kind: 'reminder' },
    'changes of another event': {
      kind: 'event_changed',
      facts: { was: { venueLabel: 'Old Hall' } },
    },
  };
  for (const [name, notice] of Object.entries(CROWDS)) {
    test(`gets a promotion and a code ahead of 5,000 ${name}`, async (t) => {
      const { smtp, server, skip, queue } = await start(t);
      const { event, players } = await setUpGame(server, { capacity: 1 }, 2);
      await tellCrowd(server, (await setUpGame(server)).event, 5000, notice);
      smtp.beforeAnswer = () => sleep(500);
      skip(1);
      await eventually(() => assert.ok(smtp.mails.length > 0));
      await cancelRsvp(players[0], event);
      skip(1);
      await queue('sam@example.com');
      await Promise.all([smtp.next(players[1].email), smtp.next('sam@example.com')]);
      assert.ok(smtp.mails.length < 500, `${smtp.mails.length} mails went first`);
      await server.db.run(sql`delete from notification_mail`);
    });
  }

  test('that hangs on all reminders and all of an organizer’s mail still gets a promotion', async (t) => {
    const { smtp, server, skip, hangOn, answer } = await start(t);
    const { event, players } = await setUpGame(server, { capacity: 1 }, 2);
    const { owner, at } = await club(server, ...'ABCDEFGH');
    hangOn(({ subject }) => !subject.startsWith('You’re in'));
    await tellCrowd(server, (await setUpGame(server)).event, 30, { kind: 'reminder' });
    await owner.post(`${at}/emails`, { subject: 'Kit', body: 'Bring bibs.' });
    skip(1);
    await eventually(() => assert.ok(smtp.mails.some(({ subject }) => subject.includes('Coming'))));
    await cancelRsvp(players[0], event);
    skip(1);
    await smtp.next(players[1].email);
    answer();
  });
});
