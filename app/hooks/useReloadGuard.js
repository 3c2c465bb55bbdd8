/** A phone's app cannot be reloaded, and is not asked before it is closed. */
export function useReloadGuard() {}
