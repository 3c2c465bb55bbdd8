import { useApi } from './useApi';

const UNKNOWN = {};

/** What this server offers: demo mode, selling, provider sign-in, map tiles and legal pages. */
export const useConfig = () => useApi('/config', { staleTime: 60_000 }).data ?? UNKNOWN;
