import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';
import { isWithdrawn } from '../../services/cache';
import { useChatQueue } from '../../services/chatQueue';
import { usePaged } from '../useApi';
import { useFrame, useWatch } from '../useSocket';
import { catchUp, historyPath } from './chatHistory';

const PARAMS = { limit: 40 };

const onAppFocus = (notify) => focusManager.subscribe(notify);

/** A group's chat, newest first: my unsent messages, which have no `id`, and then its history. */
export function useChat(groupId) {
  const query = usePaged(historyPath(groupId), { params: PARAMS });
  const unsent = useChatQueue((queue) => queue.unsent);
  const appInFront = useSyncExternalStore(onAppFocus, () => focusManager.isFocused());
  const screenInFront = useIsFocused();

  useWatch(appInFront && screenInFront ? `chat:${groupId}` : null);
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
