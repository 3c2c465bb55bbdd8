import { id as idSchema } from '@activity-group-events/core/schemas/fields.js';
import { useInboxStore } from '../../stores/inbox';
import { api } from '../api';
import { openLink } from '../links';
import { logger } from '../logger';
import { socket } from '../socket';

/** Failing is harmless: what stays unread stays in the badge. */
export async function markRead(selection) {
  if (useInboxStore.getState().unreadCount === 0) return;
  await api.post('/me/notifications/read', selection).catch(logger.warn);
}

/** Where the tap cannot be reported now, opening the item reports it, after sign-in if need be. */
export function openNotification({ id, link }) {
  const isFromServer = idSchema.safeParse(id).success;
  if (isFromServer) socket.send({ type: 'ack', id });
  return openLink(link);
}
