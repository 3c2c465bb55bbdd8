import { parseArgs } from 'node:util';
import { stopOnSignal } from '#platform/stopOnSignal.js';
import { readConfig } from '../config.js';
import { buildLiveApp } from './index.js';

export async function run(args) {
  parseArgs({ args });
  const config = readConfig(process.env);
  const app = await buildLiveApp(config);
  process.on('uncaughtException', (error) => {
    app.log.fatal({ err: error }, 'The server crashed');
    process.exit(1);
  });
  stopOnSignal(app);
  await app.listen({ host: config.host, port: config.port });
}
