import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Validator } from '@seriousme/openapi-schema-validator';
import { OpenAPIClientAxios } from 'openapi-client-axios';
import { plainPicture } from '#testing/pictures.js';
import { startTestServer } from '#testing/server.js';

const server = await startTestServer();
const readDocument = () => server.visitor.get('/openapi.json');
const { paths } = await readDocument();
const operations = Object.values(paths).flatMap(Object.values);

const owner = await server.person();
const client = await new OpenAPIClientAxios({
  definition: await readDocument(),
  axiosConfigDefaults: {
    headers: { authorization: `Bearer ${owner.token}` },
    validateStatus: null,
    proxy: false,
  },
}).init();

test('a validator passes the document, and every operation has a name of its own', async () => {
  assert.deepEqual(await new Validator().validate(await readDocument()), { valid: true });
  assert.equal(new Set(operations.map(({ operationId }) => operationId)).size, operations.length);
});

test('the document is made from the routes', () => {
  const { schema } = paths['/auth/verify'].post.requestBody.content['application/json'];
  assert.deepEqual(schema.required, ['email', 'code']);
  assert.deepEqual(paths['/ping'].get.responses[204], { description: 'Done' });
});

test('a generic client uploads a picture by the document alone', async () => {
  const { content } = client.api.getOperation('postUploads').requestBody;
  const [[type, { schema }]] = Object.entries(content);
  const [part] = schema.required;
  assert.equal(schema.properties[part].format, 'binary');

  const picture = await plainPicture().png().toBuffer();
  const headers = { 'content-type': type };
  const { status, data } = await client.postUploads(null, { [part]: picture }, { headers });
  assert.equal(status, 201);
  const name = data.url.split('/').at(-1);
  assert.equal((await client.getUploadsByName(name)).headers['content-type'], 'image/jpeg');
  assert.ok(paths['/uploads/{name}'].get.responses[200].content['*/*']);
});

test('a generic client reads an error as the document describes it', async () => {
  const { status, data } = await client.patchMe(null, { radiusKm: 0 });
  const { schema } =
    client.api.getOperation('patchMe').responses['4XX'].content['application/json'];
  assert.equal(status, 400);
  assert.deepEqual(Object.keys(data), Object.keys(schema.properties));
  assert.ok(operations.every(({ responses }) => responses['4XX'] && responses['5XX']));
});

test('a generic client repeats a creating request without making a second record', async () => {
  const fields = await server.group(owner);
  const create = () => client.postGroups({ 'Idempotency-Key': 'once' }, fields);
  const [first, second] = [await create(), await create()];
  assert.deepEqual([second.status, second.data.id], [201, first.data.id]);
});
