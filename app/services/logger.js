/* eslint-disable no-console */

/** All logging goes through this. Warnings are for developers, and silent in a release. */
export const logger = {
  warn: (...details) => __DEV__ && console.warn(...details),
  error: (...details) => console.error(...details),
};
