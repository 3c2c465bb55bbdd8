export function useFollowingSync() {}
