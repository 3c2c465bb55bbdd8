/** Only Android has a Back button of its own: see the twin. */
export function useBackStep() {}
