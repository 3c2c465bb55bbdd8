import { randomUUID } from 'node:crypto';
import { createClient, createScene } from './client.js';
import { startProcess } from './process.js';

export const liveEnvironment = (databaseUrl, smtp) => ({
  DATABASE_URL: databaseUrl,
  PUBLIC_URL: 'https://clubs.example.com',
  SMTP_URL: smtp.url,
  MAIL_FROM: 'Sample Town Sports <hello@example.com>',
  OPERATOR_EMAIL: 'operator@example.com',
  HOST: '127.0.0.1',
  PORT: '0',
});

/** Runs `serve`, with the shortcuts of `createScene`. Its people sign in with a mailed code. */
export async function startLiveProcess({ databaseUrl, smtp, env, nodeArgs }) {
  const { url, pid, output, stop } = await startProcess(['serve'], {
    env: { ...liveEnvironment(databaseUrl, smtp), ...env },
    nodeArgs,
  });
  const scene = createScene(url);

  async function mailCode(email) {
    await scene.visitor.post('/auth/email-code', { email });
    return /\d{6}/.exec((await smtp.next(email)).subject)[0];
  }

  async function person(name = 'Sample Player', email = `${randomUUID()}@example.com`) {
    const code = await mailCode(email);
    const { token, user } = await scene.visitor.post('/auth/verify', { email, code });
    const client = Object.assign(createClient(url, token), { id: user.id, email, name });
    await client.patch('/me', { displayName: name, interests: ['soccer'] });
    return client;
  }

  return Object.assign(scene, { pid, output, stop, mailCode, person });
}
