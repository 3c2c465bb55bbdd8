import { usePaged } from '../useApi';

export const useMyGroups = () => usePaged('/me/groups');
