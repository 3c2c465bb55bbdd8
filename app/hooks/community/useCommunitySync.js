export function useCommunitySync() {}
