/** A fault in how the program was started. The command line prints its message alone. */
export class SetupError extends Error {}
