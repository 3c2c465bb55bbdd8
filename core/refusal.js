import { pastFault } from './timeRules.js';

/** A request that is turned down for a reason that the person can be shown. */
export class Refusal extends Error {
  constructor(status, code, message, details) {
    super(message);
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

export const badInput = (fields, code = 'bad_input') =>
  new Refusal(400, code, Object.values(fields)[0], { fields });

export function demandFuture(field, instant, now) {
  const fault = pastFault(instant, now);
  if (fault) throw badInput({ [field]: fault });
}

export const unauthorized = () => new Refusal(401, 'unauthorized', 'Sign in to continue.');

export const forbidden = (code, message, details) => new Refusal(403, code, message, details);

export const notFound = (thing) =>
  new Refusal(404, 'not_found', `This ${thing} does not exist, or was deleted.`);

export const conflict = (code, message, details) => new Refusal(409, code, message, details);

export const tooMany = (message) => new Refusal(429, 'too_many_requests', message);

/** What a person is told of a failure that is no refusal. */
export const SERVER_FAULT = {
  code: 'server_error',
  message: 'Something went wrong on our side. Please try again.',
};
