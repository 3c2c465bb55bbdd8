// The network's codes, and PostgreSQL's for a lost connection, read-only, a transaction left idle,
// no room, stopping or starting, and a failing disk.
const CODES =
  /^(ECONN\w+|EPIPE|ETIMEDOUT|E\w+UNREACH|ENOTFOUND|EAI_AGAIN|08...|25006|25P03|53...|57P0.|58030)$/;
// The pg driver gives its own errors no code.
const MESSAGES = /^(Connection terminated|timeout exceeded when trying|Client .* is not queryable)/;

export const READ_ONLY = '25006';
export const DISK_FULL = '53100';

/** Whether the error means that the database is away, and not that the program is at fault. */
export const isOutage = (error) => CODES.test(error.code) || MESSAGES.test(error.message);

/**
 * Whether a wait for a lock was given up. PostgreSQL reports it as a cancelled statement (57014)
 * when the time runs out just as the lock is granted.
 */
export const isBusy = ({ code }) => code === '55P03' || code === '57014';

/** Whether the same request may well work in a moment. */
export const isUnavailable = (error) => isOutage(error) || isBusy(error);

export const UNAVAILABLE = {
  code: 'unavailable',
  message: 'The service is away for a moment. Please try again.',
};
