import * as z from 'zod';
import { id } from '#core/schemas/fields.js';

/** Path parameters that are all ids. */
export const ids = (...names) => z.object(Object.fromEntries(names.map((name) => [name, id])));

/** A number in a query string. Unlike coercion, it does not read an empty value as 0. */
export const fromQuery = (schema) =>
  z.preprocess(
    (value) => (typeof value === 'string' && value.trim() ? Number(value) : value),
    schema,
  );

/** An instant in a reply. It is a string already, so it needs no format that would convert it. */
export const instant = z.string().describe('UTC, ISO 8601');

export const noContent = z.null().describe('Done');

/** The handler of a route that does `action(request)` and answers 204. */
export const withNoContent = (action) => async (request, reply) => {
  await action(request);
  return reply.code(204).send();
};
