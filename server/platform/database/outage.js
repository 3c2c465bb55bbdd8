// The network's codes, and PostgreSQL's for a lost connection, no room, and stopping or starting.
const CODES = /^(ECONN\w+|EPIPE|ETIMEDOUT|E\w+UNREACH|ENOTFOUND|EAI_AGAIN|08...|53300|57P0.)$/;
// The pg driver gives its own errors no code.
const MESSAGES = /^(Connection terminated|timeout exceeded when trying|Client .* is not queryable)/;

/** Whether the error means that the database is away, and not that the program is at fault. */
export const isOutage = (error) => CODES.test(error.code) || MESSAGES.test(error.message);

export const UNAVAILABLE = {
  code: 'unavailable',
  message: 'The service is away for a moment. Please try again.',
};
