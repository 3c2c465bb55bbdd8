import { useEffect } from 'react';
import { logger } from '../../services/logger';
import { dequeue, markUnsendable, restoreQueue, sendQueue } from '../../stores/chatQueue';
import { useFrame } from '../useSocket';
import { addToHistory, dropFromHistory } from './chatHistory';

/** Sends the queue and keeps the chats seen before up to date, whichever screen is open. */
export function useCommunitySync() {
  useEffect(() => void restoreQueue().catch(logger.error), []);
  useFrame('ready', sendQueue);
  useFrame('message', (message) => {
    addToHistory(message);
    dequeue(message.clientId);
  });
  useFrame('message_deleted', dropFromHistory);
  useFrame('error', ({ clientId, message }) => markUnsendable(clientId, message));
}
