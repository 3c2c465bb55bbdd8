import assert from 'node:assert/strict';
import { hash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readdir, readFile, rename, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { createDatabase } from '#platform/database/index.js';
import { migrate, MIGRATIONS } from '#platform/database/migrate.js';
import { connectPostgres } from '#platform/database/postgres.js';

const SERVER_URL = process.env.TEST_DATABASE_URL;

// On a busy machine an ordinary test must not meet the time limits, which have tests of their own.
const PATIENT_LIMITS = { connectMs: 120_000, silenceMs: 120_000, lockMs: 120_000, lineMs: 120_000 };

async function administer(statement) {
  const client = new pg.Client(SERVER_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A new, empty database on the tests' PostgreSQL server. */
export async function createPostgresDatabase() {
  assert.ok(SERVER_URL, 'This test needs PostgreSQL. Set TEST_DATABASE_URL to its address.');
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = Object.assign(new URL(SERVER_URL), { pathname: name }).href;
  return { url, drop: () => administer(`drop database ${name} with (force)`) };
}

/** PGlite starts several times faster from a snapshot, so one is kept for each set of migrations. */
async function openFromSnapshot() {
  const { openEmbedded } = await import('#platform/database/embedded.js');
  const names = await readdir(MIGRATIONS);
  const schema = await Promise.all(names.map((name) => readFile(join(MIGRATIONS, name))));
  const path = join(tmpdir(), `activity-group-events-${hash('sha1', Buffer.concat(schema))}.tar`);
  if (existsSync(path)) return openEmbedded({ snapshot: new Blob([await readFile(path)]) });

  const engine = await openEmbedded();
  await migrate(createDatabase(engine), 'demo');
  const draft = `${path}.${process.pid}`;
  await writeFile(draft, (await engine.snapshot()).stream());
  await rename(draft, path);
  return engine;
}

/** A new database: on PostgreSQL where TEST_DATABASE_URL is set, and else on PGlite. */
export async function openTestEngine() {
  if (!SERVER_URL) return openFromSnapshot();
  const { url, drop } = await createPostgresDatabase();
  const engine = connectPostgres(url, PATIENT_LIMITS);
  return { ...engine, url, close: () => engine.close().then(drop) };
}
