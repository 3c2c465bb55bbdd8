import { api } from '../../services/api';
import { refresh } from '../../services/cache';
import { groupPath } from '../groups/useGroup';
import { usePaged } from '../useApi';

const POLL_MS = 2000;

const whileQueued = ({ state }) =>
  state.data?.pages[0].items.some(({ status }) => status === 'queued') ? POLL_MS : false;

export function useEmails(groupId) {
  const path = `${groupPath(groupId)}/emails`;
  return {
    emails: usePaged(path, { refetchInterval: whileQueued }),
    sendEmail: (email) => api.post(path, email).finally(() => void refresh(path)),
  };
}
