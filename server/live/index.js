import { connectPostgres } from '#platform/database/postgres.js';
import { createSmtpMailer } from '#platform/mail/smtp.js';
import { SetupError } from '#platform/setupError.js';
import { buildApp } from '../app.js';
import { explainDatabaseFault } from './databaseFaults.js';
import { drainOnClose } from './drain.js';
import { limitRequests, limitSockets } from './limits.js';
import { loggingOptions } from './logging.js';
import { loadProcessor } from './paymentModule.js';
import { enforceQuotas } from './quotas.js';
import { lineUpWrites } from './writeLines.js';

// Long enough for a photo over a weak signal.
const REQUEST_TIMEOUT_MS = 120_000;

async function openDatabase(url) {
  const engine = connectPostgres(url);
  try {
    await engine.query('select 1');
  } catch (error) {
    const { cause, remedy } = explainDatabaseFault(error);
    throw new SetupError(
      `The database at DATABASE_URL cannot be opened: ${error.message || error.code}\n${cause} ${remedy}`,
    );
  }
  return engine;
}

/** The server with real mail and payments, and with limits, not yet listening. */
export async function buildLiveApp(config) {
  const processor = await loadProcessor(config);
  return buildApp({
    engine: await openDatabase(config.databaseUrl),
    config,
    fastifyOptions: {
      ...loggingOptions(config.logLevel),
      trustProxy: config.trustProxy,
      requestTimeout: REQUEST_TIMEOUT_MS,
      return503OnClosing: false,
    },
    async mode(app, ctx) {
      ctx.mailer = createSmtpMailer(config.smtp);
      ctx.processor = processor;
      drainOnClose(app);
      await limitRequests(app, config);
      limitSockets(ctx);
      enforceQuotas(app, ctx);
      // Last, so that counting a quota waits its turn too.
      lineUpWrites(app, ctx);
    },
  });
}
