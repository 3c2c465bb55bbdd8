import { after } from 'node:test';
import { startDemo } from '../demo/index.js';
import { createScene } from './client.js';
import { openTestEngine } from './databases.js';

/**
 * A real demo server on a new database, which stops when the file's tests end. Call it at
 * the top of a file. `adjust(ctx)` may replace a stand-in, such as `ctx.mailer`.
 */
export async function startTestServer(adjust) {
  const engine = await openTestEngine();
  const app = await startDemo({ engine, empty: true, adjust });
  after(() => app.close());
  const { ctx } = app;
  return { ...createScene(ctx.config.publicUrl), app, ctx, db: ctx.db, databaseUrl: engine.url };
}
