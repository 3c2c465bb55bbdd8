export function useNotificationsSync() {}
