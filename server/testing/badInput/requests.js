import fc from 'fast-check';
import { anything, extremesLike, oneOf, unstorableLike } from './values.js';

const withoutNull = (schema) => ({ ...schema, ...schema.anyOf?.[0] });

/** A value that a form could have sent: the world's for this name, or else the schema's. */
function validValue(name, fullSchema, world) {
  const schema = withoutNull(fullSchema);
  if (schema.enum?.length < 20) return oneOf(schema.enum);
  if (name in world.fields) return fc.constant(world.fields[name]);
  const type = [schema.type].flat()[0];
  if (type === 'boolean') return fc.boolean();
  if (type === 'integer' || type === 'number') return fc.constant(Math.max(schema.minimum ?? 0, 2));
  return fc.constant('Sample text');
}

/** Mostly one field is spoilt, so that the request reaches the code behind the others. */
export function spoilt(valid, schemas, world) {
  const names = Object.keys(schemas);
  if (names.length === 0) return valid;
  const spoil = (fields) =>
    oneOf(names).chain((name) => {
      const schema = withoutNull(schemas[name]);
      const alike = (
        name in fields ? fc.constant(fields[name]) : validValue(name, schema, world)
      ).chain((value) => extremesLike(value, schema, world.ids));
      return fc
        .oneof({ weight: 3, arbitrary: alike }, anything, fc.constant(undefined))
        .map((value) => ({ ...fields, [name]: value }));
    });
  const once = valid.chain(spoil);
  return fc.oneof({ weight: 4, arbitrary: once }, once.chain(spoil));
}

function validFields({ properties, required = [] }, world) {
  const values = Object.entries(properties)
    .filter(([name]) => name !== 'cursor')
    .map(([name, schema]) => {
      const value = validValue(name, schema, world);
      return [name, required.includes(name) ? value : fc.oneof(value, fc.constant(undefined))];
    });
  return fc
    .record(Object.fromEntries(values))
    .map((fields) => Object.fromEntries(Object.entries(fields).filter(([, v]) => v !== undefined)));
}

/** For each field and each unstorable value, the required fields with that one added. */
function withUnstorable({ properties = {}, required = [] }, world) {
  const valueOf = (name) =>
    fc.sample(validValue(name, properties[name], world), { seed: 0, numRuns: 1 })[0];
  const base = Object.fromEntries(required.map((name) => [name, valueOf(name)]));
  return Object.keys(properties).flatMap((name) =>
    unstorableLike(valueOf(name)).map((value) => fc.constant({ ...base, [name]: value })),
  );
}

function querySchema({ parameters = [] }) {
  const query = parameters.filter((parameter) => parameter.in === 'query');
  return {
    properties: Object.fromEntries(query.map(({ name, schema }) => [name, schema])),
    required: query.filter(({ required }) => required).map(({ name }) => name),
  };
}

const asText = (value) =>
  typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value);

function toAddress(path, params, query) {
  const pairs = Object.entries(query).filter(([, value]) => value !== undefined);
  const search = new URLSearchParams(
    pairs.flatMap(([name, value]) => [value].flat().map((one) => [name, asText(one)])),
  );
  const filled = path.replace(/\{(.+?)\}/g, (_, name) =>
    encodeURIComponent(asText(params[name] ?? '')),
  );
  return pairs.length > 0 ? `${filled}?${search}` : filled;
}

/** Arbitraries of `{ address, body }` for an operation of the OpenAPI document. */
export function requestsFor({ path, method, ...operation }, world) {
  const params = world.paramsOf(path);
  const query = querySchema(operation);
  const body = operation.requestBody?.content['application/json']?.schema;
  const validParts = {
    params: fc.constant(params),
    query: validFields(query, world),
    body: body?.properties ? validFields(body, world) : fc.constant(undefined),
  };
  const request = (parts) =>
    fc
      .record({ ...validParts, ...parts })
      .map(({ params, query, body }) => ({ address: toAddress(path, params, query), body }));

  const paramSchemas = Object.fromEntries(Object.keys(params).map((name) => [name, {}]));
  const kinds = [
    [1, true, { params: spoilt(validParts.params, paramSchemas, world) }],
    [
      4,
      operation.parameters?.some((p) => p.in === 'query'),
      { query: spoilt(validParts.query, query.properties, world) },
    ],
    [10, body?.properties, { body: spoilt(validParts.body, body?.properties ?? {}, world) }],
    [1, method !== 'get', { body: anything }],
  ].filter(([, applies]) => applies);

  return {
    fieldCount: Object.keys({ ...query.properties, ...body?.properties }).length,
    valid: request({}),
    unstorable: [
      ...withUnstorable(query, world).map((fields) => request({ query: fields })),
      ...withUnstorable(body ?? {}, world).map((fields) => request({ body: fields })),
    ],
    spoilt: fc.oneof(...kinds.map(([weight, , parts]) => ({ weight, arbitrary: request(parts) }))),
  };
}

/** Cursors made from a real one, whose key is spoilt in one place. */
export function spoiltCursors(cursor, world) {
  const key = JSON.parse(Buffer.from(cursor, 'base64url'));
  const schemas = { ...key.map(() => ({})) };
  return spoilt(fc.constant({ ...key }), schemas, world).map((spoiltKey) =>
    Buffer.from(JSON.stringify(Object.values(spoiltKey))).toString('base64url'),
  );
}
