import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { api } from '../../services/api';
import { refresh } from '../../services/cache';
import { logger } from '../../services/logger';
import { currentPath, navigationRef } from '../../services/navigation';
import { startBackgroundPoll } from '../../services/notifications/backgroundPoll';
import {
  displayNotifications,
  readPermission,
  showUnreadCount,
} from '../../services/notifications/display';
import { PushGateway } from '../../services/notifications/pushGateway';
import { openNotification } from '../../services/notifications/reading';
import { useInboxStore } from '../../stores/inbox';
import { useSessionStore } from '../../stores/session';
import { useSignedIn } from '../useSession';
import { useFrame } from '../useSocket';
import { INBOX } from './useInbox';
import { PREFS } from './useNotificationPrefs';
import { useReadOnOpening } from './useReadOnOpening';
import { useReminders } from './useReminders';

const MY_STANDING = ['/me/activities', '/me/feed', '/me/groups', '/me/payments', '/payments'];
const ITEMS = ['/events', '/listings', '/experiences'];

/** The API paths that a notification shows to be out of date. */
function pathsOutdatedBy({ kind, toggle, groupId }) {
  if (kind === 'chat' || kind === 'reminder') return [];
  if (kind === 'board') return [`/groups/${groupId}/posts`, '/posts'];
  // A whole group gets these at once, and Following has a frame of its own.
  if (toggle === 'newEvents') return [`/groups/${groupId}`];
  return [`/groups/${groupId}`, ...ITEMS, ...MY_STANDING];
}

// After a reconnect the server catches up before it hears which chat is open.
const isOpenChat = ({ kind, link }) =>
  kind === 'chat' && navigationRef.isReady() && link === currentPath() && focusManager.isFocused();

function receive(notifications) {
  refresh(INBOX, ...notifications.flatMap(pathsOutdatedBy));
  displayNotifications(notifications.filter((each) => !isOpenChat(each))).catch(logger.error);
}

/** The session for which the server has this device's token. */
let registeredSession = null;

async function registerDevice() {
  const { token } = useSessionStore.getState();
  if (token === registeredSession) return;
  await startBackgroundPoll();
  await api.patch(PREFS, { pushToken: await PushGateway.register() });
  registeredSession = token;
}

export function useNotificationsSync() {
  const signedIn = useSignedIn();
  useReadOnOpening(signedIn);
  useReminders(signedIn);

  useEffect(() => PushGateway.onReceive(receive), []);
  useEffect(() => PushGateway.onOpen(openNotification), []);

  useFrame('ready', () => registerDevice().catch(logger.warn));
  // The chat's entry may have gone back to the message before, which changes no count.
  useFrame('message_deleted', () => refresh(INBOX));
  useFrame('inbox', ({ unreadCount }) => {
    // A rise comes with its notification. A fall is reading, here or on another device.
    if (unreadCount < useInboxStore.getState().unreadCount) refresh(INBOX);
    showUnreadCount(unreadCount);
  });

  // The person may have changed it in the system's settings meanwhile.
  useEffect(() => {
    const check = () => readPermission().catch(logger.warn);
    check();
    return focusManager.subscribe(check);
  }, []);
}
