import { randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { migrateFurther } from './migration.js';

const awhile = () => sleep(randomInt(500, 2000));

/** Each breaks something and brings only that back. The servers must do the rest. */
export const FAULTS = [
  ['kill -9 of one process', (site) => site.killAndRestart(randomInt(site.servers.length))],
  ['columns added by a migration', ({ cluster }) => migrateFurther(cluster.url)],
  ['PostgreSQL restarted', ({ cluster }) => cluster.restart({ whileDown: awhile })],
  ['SMTP away', ({ smtp }) => smtp.stop().then(awhile).then(smtp.start)],
  ['PostgreSQL crashed', ({ cluster }) => cluster.restart({ crash: true, whileDown: awhile })],
  ['kill -9 of both processes', (site) => Promise.all([0, 1].map(site.killAndRestart))],
];
