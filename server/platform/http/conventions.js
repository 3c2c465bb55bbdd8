import compileSerializer from 'fast-json-stringify';
import * as z from 'zod';
import { badInput, notFound, Refusal, SERVER_FAULT } from '#core/refusal.js';
import { fieldMessages } from '#core/schemas/fields.js';
import { isUnavailable, UNAVAILABLE } from '../database/outage.js';
import { sendErrorPage, wantsPage } from './pages.js';

const CODES = { 404: 'not_found', 413: 'too_large', 429: 'too_many_requests' };

const PLAIN_WORDS = { error: () => 'This is missing or not valid.' };

/**
 * Many clients write "not given" as an empty query value or as null, so a field that refuses those
 * is taken as left out. Not in a PATCH, where null asks to clear the field.
 */
function withoutBlanks(input, issues, { method, httpPart }) {
  const blank = httpPart === 'body' ? null : '';
  const blanks = issues.map(({ path }) => path[0]).filter((name) => input[name] === blank);
  if (blanks.length === 0 || (method === 'PATCH' && httpPart === 'body')) return input;
  return Object.fromEntries(Object.entries(input).filter(([name]) => !blanks.includes(name)));
}

function validatorCompiler(route) {
  const { schema, httpPart } = route;
  return (given) => {
    const input = given ?? {};
    const asGiven = schema.safeParse(input);
    if (asGiven.success) return { value: asGiven.data };
    if (httpPart === 'params') return { error: notFound('item') };
    const rest = withoutBlanks(input, asGiven.error.issues, route);
    const { data, error } = schema.safeParse(rest, PLAIN_WORDS);
    return error ? { error: badInput(fieldMessages(error.issues)) } : { value: data };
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

function errorBody(error, request, reply) {
  if (error instanceof Refusal) {
    const { status, code, message, details } = error;
    reply.code(status);
    return { code, message, ...details };
  }
  const status = error.statusCode;
  if (status >= 400 && status < 500) {
    reply.code(status);
    return { code: CODES[status] ?? 'bad_input', message: error.message };
  }
  if (isUnavailable(error)) {
    reply.code(503).header('retry-after', 2);
    return UNAVAILABLE;
  }
  request.log.error({ err: error }, 'A request failed');
  reply.code(500);
  return SERVER_FAULT;
}

export function sendError(error, request, reply) {
  const body = errorBody(error, request, reply);
  return wantsPage(request) ? sendErrorPage(reply, body) : reply.send(body);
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
