import { useEffect } from 'react';
import { logger } from '../../services/logger';
import { dequeue, markUnsendable, restoreQueue, sendQueue } from '../../services/chatQueue';
import { useMe } from '../useSession';
import { useFrame } from '../useSocket';
import { addToHistory, dropFromHistory } from './chatHistory';
import { useUnreadSync } from './useUnread';

/** Sends the queue and keeps chats up to date, whichever screen is open. */
export function useCommunitySync() {
  const myId = useMe()?.id;
  useEffect(() => {
    if (myId) restoreQueue(myId).catch(logger.error);
  }, [myId]);
  useUnreadSync();
  useFrame('resend', sendQueue);
  useFrame('message', (message) => {
    addToHistory(message);
    dequeue(message.clientId);
  });
  useFrame('message_deleted', dropFromHistory);
  useFrame('error', ({ clientId, message }) => markUnsendable(clientId, message));
}
