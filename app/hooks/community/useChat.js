import { useMemo } from 'react';
import { isWithdrawn } from '../../services/cache';
import { useChatQueue } from '../../services/chatQueue';
import { usePaged } from '../useApi';
import { useInFront } from '../useInFront';
import { useFrame, useWatch } from '../useSocket';
import { catchUp, historyPath } from './chatHistory';
import { useMarkRead } from './useUnread';

const PARAMS = { limit: 40 };

/** A group's chat, newest first: my unsent messages, which have no `id`, and then its history. */
export function useChat(groupId) {
  const query = usePaged(historyPath(groupId), { params: PARAMS });
  const unsent = useChatQueue((queue) => queue.unsent);
  const isReading = useInFront();
  const chatSeq = query.items[0]?.seq;

  useMarkRead(groupId, { chatSeq }, { version: chatSeq, isReading });
  useWatch(isReading ? `chat:${groupId}` : null);
  useFrame('ready', () => catchUp(groupId));

  const withdrawn = isWithdrawn(query.error);
  const messages = useMemo(() => {
    const history = withdrawn ? [] : query.items;
    const arrived = new Set(history.map(({ clientId }) => clientId));
    const waiting = unsent.filter((one) => one.groupId === groupId && !arrived.has(one.clientId));
    return [...waiting.reverse(), ...history];
  }, [groupId, query.items, unsent, withdrawn]);

  return { query, messages, withdrawn };
}
