import assert from 'node:assert/strict';
import { test } from 'node:test';
import Fastify from 'fastify';
import { loggingOptions } from './logging.js';

test('a failure is logged with its code and place, and without the data that it carries', () => {
  const lines = [];
  const { logger } = loggingOptions('info');
  const { log } = Fastify({ logger: { ...logger, stream: { write: (line) => lines.push(line) } } });
  const cause = new Error('550 <sam@example.com> is unknown');
  const fields = { code: '23505', detail: 'Key (token_hash)=(secret) already exists.' };
  const err = Object.assign(new Error('No account for sam@example.com', { cause }), fields);

  log.error({ err, reason: cause.message }, 'It failed');

  assert.doesNotMatch(lines[0], /sam@|example\.com|secret/);
  const entry = JSON.parse(lines[0]);
  assert.equal(entry.err.code, '23505');
  assert.match(entry.err.stack, /No account for \[address\][^]*logging\.test\.js/);
  assert.match(entry.err.cause.stack, /is unknown/);
});
