import { isOnboarded } from '../services/links';
import { useSessionStore } from '../stores/session';
import { useApi } from './useApi';

export function useMeQuery() {
  const hasToken = useSessionStore((session) => session.token !== null);
  return useApi('/me', { enabled: hasToken, staleTime: 60_000 });
}

/** The signed-in person, or null. */
export function useMe() {
  const { data, isEnabled } = useMeQuery();
  return (isEnabled && data) || null;
}

export const useSignedIn = () => isOnboarded(useMe());
