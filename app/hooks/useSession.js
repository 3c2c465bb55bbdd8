import { isOnboarded } from '../services/links';
import { useSessionStore } from '../stores/session';
import { useApi } from './useApi';

const STARTED_AT = Date.now();

// The stored copy can lack a change that was made just before the app closed.
const isStoredCopy = ({ dataUpdatedAt }) => dataUpdatedAt < STARTED_AT;
const staleTime = ({ state }) => (isStoredCopy(state) ? 0 : 60_000);

export function useMeQuery() {
  const hasToken = useSessionStore((session) => session.token !== null);
  return useApi('/me', { enabled: hasToken, staleTime });
}

/** The signed-in person, or null. */
export function useMe() {
  const { data, isEnabled } = useMeQuery();
  return (isEnabled && data) || null;
}

/** Whether the server says that the signed-in person has yet to give a name. */
export function useLacksName() {
  const query = useMeQuery();
  return query.isEnabled && !isStoredCopy(query) && !isOnboarded(query.data);
}

export const useSignedIn = () => isOnboarded(useMe());
