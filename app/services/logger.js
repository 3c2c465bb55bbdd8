/* eslint-disable no-console */

/** The only door to the console. Warnings are for developers, and silent in a release. */
export const logger = {
  warn: (...details) => __DEV__ && console.warn(...details),
  error: (...details) => console.error(...details),
};
