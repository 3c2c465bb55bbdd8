import { createClient } from '#testing/client.js';
import { eventually } from '#testing/eventually.js';
import { freePort } from '#testing/freePort.js';
import { startLiveProcess } from '#testing/live.js';
import { startCluster } from '#testing/postgresCluster.js';
import { startSmtpServer } from '#testing/smtpServer.js';
import { startCardProcessor } from './cardProcessor.js';

export const PATIENCE_MS = 90_000;

/** Two live processes with their own PostgreSQL, SMTP server and card processor, all on loopback. */
export async function startSite() {
  const [cluster, smtp, cards] = await Promise.all([
    startCluster(),
    startSmtpServer(),
    startCardProcessor(),
  ]);
  const everStarted = [];
  process.once('exit', () => everStarted.forEach(({ stop }) => stop('SIGKILL')));

  async function launch(port) {
    const env = { ...cards.env, PORT: port, REQUESTS_PER_MINUTE: 100_000 };
    const server = await startLiveProcess({ databaseUrl: cluster.url, smtp, env });
    everStarted.push(server);
    return server;
  }
  const servers = [await launch(await freePort())];
  servers.push(await launch(await freePort()));

  return {
    cluster,
    smtp,
    cards,
    servers,
    urls: servers.map(({ url }) => url),
    /** Only a process that the drill killed is started again, so one that crashes fails the drill. */
    async killAndRestart(index) {
      await servers[index].stop('SIGKILL');
      servers[index] = await launch(new URL(servers[index].url).port);
    },
    healthy: () =>
      eventually(async () => {
        for (const { url } of servers) await createClient(url).get('/health');
      }, PATIENCE_MS),
    logs: () => everStarted.map(({ output }) => output()).join(''),
    async stop() {
      await Promise.all(servers.map(({ stop }) => stop()));
      await Promise.all([cluster.stop(), smtp.stop(), cards.stop()]);
    },
  };
}
