import { createDatabase } from '#platform/database/index.js';
import { connectPostgres } from '#platform/database/postgres.js';
import { startDemo } from '../demo/index.js';
import { createScene } from './client.js';
import { createPostgresDatabase } from './databases.js';
import { startFreezingProxy } from './freezingProxy.js';

/**
 * A demo server for the test `t` alone, which reaches a new database through a `proxy`, under the
 * time `limits` of connectPostgres. `db` is the test's own way in, and `logged` collects the log.
 */
export async function startServerOnPostgres(t, limits) {
  const { url, drop } = await createPostgresDatabase();
  const proxy = await startFreezingProxy(url);
  const app = await startDemo({ engine: connectPostgres(proxy.url, limits), empty: true });
  const own = connectPostgres(url);
  const logged = [];
  for (const level of ['warn', 'error']) {
    app.log[level] = ({ err }, message) => logged.push(`${message}: ${err?.message}`);
  }
  t.after(async () => {
    await Promise.all([app.close(), own.close()]);
    proxy.stop();
    await drop();
  });
  const { ctx } = app;
  const scene = createScene(ctx.config.publicUrl);
  return { ...scene, ctx, proxy, logged, databaseUrl: url, db: createDatabase(own) };
}
