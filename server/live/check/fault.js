/** How long each check waits for an answer. */
export const PATIENCE_MS = 15_000;

/** What a check found wrong. `error` is what the other side said, if anything. */
export class Fault extends Error {
  constructor({ cause, remedy }, error) {
    super(cause);
    this.remedy = remedy;
    this.detail = error && (error.message || error.code).trim().split('\n')[0];
  }
}
