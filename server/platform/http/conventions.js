import compileSerializer from 'fast-json-stringify';
import * as z from 'zod';
import { badInput, notFound, Refusal, SERVER_FAULT } from '#core/refusal.js';
import { fieldMessages } from '#core/schemas/fields.js';
import { isOutage, UNAVAILABLE } from '../database/outage.js';

const CODES = { 404: 'not_found', 413: 'too_large', 429: 'too_many_requests' };

function validatorCompiler({ schema, httpPart }) {
  return (input) => {
    const { data, error } = schema.safeParse(input ?? {});
    if (!error) return { value: data };
    if (httpPart === 'params') return { error: notFound('item') };
    return { error: badInput(fieldMessages(error.issues)) };
  };
}

// fast-json-stringify runs a validator for every anyOf, but has a fast path for `nullable`.
function flattenNullable({ jsonSchema }) {
  const [value, other, ...more] = jsonSchema.anyOf ?? [];
  if (other?.type !== 'null' || more.length > 0) return;
  delete jsonSchema.anyOf;
  Object.assign(jsonSchema, value, { nullable: true });
}

const serializerCompiler = ({ schema }) =>
  compileSerializer(z.toJSONSchema(schema, { target: 'draft-7', override: flattenNullable }));

export function sendError(error, request, reply) {
  if (error instanceof Refusal) {
    const { status, code, message, details } = error;
    return reply.code(status).send({ code, message, ...details });
  }
  const status = error.statusCode;
  if (status >= 400 && status < 500) {
    return reply.code(status).send({ code: CODES[status] ?? 'bad_input', message: error.message });
  }
  if (isOutage(error)) return reply.code(503).header('retry-after', 2).send(UNAVAILABLE);
  request.log.error({ err: error }, 'A request failed');
  return reply.code(500).send(SERVER_FAULT);
}

/** What holds for every route: zod schemas in and out, one error shape, the server's time. */
export function applyConventions(app, { clock }) {
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);

  // Many clients label a request as JSON although it has no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, {}) : parseJson(request, body, done),
  );

  app.addHook('onRequest', (request, reply, done) => {
    reply.header('x-server-time', clock.millis());
    done();
  });
}
