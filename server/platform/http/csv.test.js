import assert from 'node:assert/strict';
import { test } from 'node:test';
import Fastify from 'fastify';
import { sendCsv } from './csv.js';

test('a name starts no formula, whether commas or semicolons separate', async () => {
  const rows = [
    ['A;=2+2', 'B;=2+2', -1, true],
    ['=2+2', 'Ann; Lee', null, false],
  ];
  const columns = ['Name', 'Host', 'Sum', 'Paid'];
  const app = Fastify().get('/', (_, reply) =>
    sendCsv(reply, { filename: 'a.csv', columns, rows }),
  );
  assert.deepEqual((await app.inject('/')).body.split('\r\n'), [
    '\uFEFFName,Host,Sum,Paid',
    `"A;=2+2","B;'=2+2",-1,yes`,
    `'=2+2,"Ann; Lee",,no`,
    '',
  ]);
});
