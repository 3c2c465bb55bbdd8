import { createBus } from './bus.js';
import { createClock } from './clock.js';
import { createDatabase } from './database/index.js';
import { migrate } from './database/migrate.js';
import { createDueWork } from './dueWork.js';
import { createSockets } from './sockets.js';

/**
 * What every feature function takes first. `ctx.transaction(work)` hands `work` a context of the
 * same shape whose `db` is the transaction, so a function works inside one or outside.
 * `work` may be run again, so whatever it does outside the database belongs in `afterCommit`.
 */
export async function createContext({ engine, config, log }) {
  engine.log = log;
  const db = createDatabase(engine);
  await migrate(db, config.mode);
  const sockets = createSockets(log);
  const bus = await createBus(engine, log, () => sockets.tellEveryone({ type: 'resync' }));

  const ctx = {
    config,
    log,
    db,
    clock: await createClock(db, log),
    sockets,
    /** `{ send(message) }`, set by the mode. */
    mailer: null,
    /** A PaymentProcessor, set by the mode; selling is off without one. */
    processor: null,
    subscribe: bus.subscribe,
    afterCommit: (action) => action(),
    /** Sends a hint to every process, once the transaction has committed. */
    publish: bus.publish,
    async transaction(work, options) {
      let actions;
      const result = await db.transaction((txDb) => {
        actions = [];
        const tx = Object.create(ctx);
        tx.db = txDb;
        tx.afterCommit = (action) => actions.push(action);
        tx.publish = (topic, ids) => actions.push(() => bus.publish(topic, ids));
        tx.transaction = (inner) => inner(tx);
        return work(tx);
      }, options);
      for (const action of actions) action();
      return result;
    },
    async close() {
      await ctx.dueWork.stop();
      await bus.close();
      ctx.clock.stop();
    },
  };
  ctx.dueWork = createDueWork(ctx);
  return ctx;
}
