import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { PRODUCT_NAME } from '#core/product.js';

const FORM = 'multipart/form-data';
const text = (description) => ({ type: 'string', description });

const COMPONENTS = {
  securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
  schemas: {
    Error: {
      type: 'object',
      required: ['code', 'message'],
      properties: {
        code: text('Names the cause for a program, such as not_found'),
        message: text('A sentence that is fit to show'),
        fields: { type: 'object', additionalProperties: text('What is wrong with this field') },
      },
      additionalProperties: true,
    },
  },
  responses: {
    Error: {
      description: 'A refusal (4xx), or a fault of the server (5xx)',
      content: { 'application/json': { schema: { $ref: '#/components/schemas/Error' } } },
    },
  },
};

const ERROR = { $ref: '#/components/responses/Error' };

const IDEMPOTENCY_KEY = {
  name: 'Idempotency-Key',
  in: 'header',
  description: 'A request that is repeated with the same key returns the first record',
  schema: { type: 'string' },
};

const file = { type: 'string', format: 'binary' };
const UPLOAD = { type: 'object', required: ['file'], properties: { file } };

/** GET /events/{id}/rsvp-counts is getEventsByIdRsvpCounts. */
const operationId = (method, path) =>
  method +
  path
    .replaceAll('{', 'by-')
    .match(/[a-z\d]+/gi)
    .map((word) => word[0].toUpperCase() + word.slice(1))
    .join('');

/** A file is read as a stream, so its route has no schema for the body. */
function describeRoute(route) {
  const { schema, url } = jsonSchemaTransform(route);
  return { url, schema: schema?.consumes?.includes(FORM) ? { ...schema, body: UPLOAD } : schema };
}

/** Adds what the conventions say of every operation. */
function complete(operation, method, path) {
  const { responses, parameters = [], requestBody } = operation;
  delete responses[204]?.content;
  // A reply without a schema is a file or a page, which a generated client would otherwise drop.
  if (responses[200]) responses[200].content ??= { '*/*': { schema: file } };
  const creates = method === 'post' && responses[201] && !requestBody?.content[FORM];
  Object.assign(operation, {
    operationId: operationId(method, path),
    parameters: creates ? [...parameters, IDEMPOTENCY_KEY] : parameters,
    responses: { ...responses, '4XX': ERROR, '5XX': ERROR },
  });
}

/** Has `app.swagger()` describe every route that is added from here on. */
export const describeApi = (app, config) =>
  app.register(swagger, {
    openapi: { info: { title: PRODUCT_NAME, version: '1' }, components: COMPONENTS },
    transform: describeRoute,
    transformObject({ openapiObject }) {
      for (const [path, operations] of Object.entries(openapiObject.paths)) {
        for (const method of Object.keys(operations)) complete(operations[method], method, path);
      }
      return { ...openapiObject, servers: [{ url: config.publicUrl }] };
    },
  });
