import { useEffect, useRef } from 'react';
import { api } from '../../services/api';
import { patchCached } from '../../services/cache';
import { logger } from '../../services/logger';
import { refreshSoon } from '../../services/refreshSoon';
import { groupPath } from '../groups/useGroup';
import { useMe } from '../useSession';
import { useFrame } from '../useSocket';
import { useStable } from '../useStable';

// So that a lively chat costs its readers one request a second at most.
const MARK_EVERY_MS = 1000;

/** Keeps `unread: { chat, board }` current on my groups, whichever screen is open. */
export function useUnreadSync() {
  const myId = useMe()?.id;
  const lookAgain = ({ groupId }) => refreshSoon('/me/groups', groupPath(groupId));
  useFrame('message', ({ groupId, senderId }) => {
    if (senderId === myId) return;
    patchCached(groupId, ({ unread }) => ({ unread: { ...unread, chat: true } }));
  });
  useFrame('message_deleted', lookAgain);
  useFrame('changed', (frame) => frame.view === 'board' && lookAgain(frame));
  useFrame('read', () => refreshSoon('/me/groups'));
}

/** While `isReading`, sends `mark` whenever `version` has changed, and once more on leaving. */
export function useMarkRead(groupId, mark, { version, isReading }) {
  const sentVersion = useRef(null);
  const send = useStable(() => {
    if (!version || version === sentVersion.current) return;
    sentVersion.current = version;
    api
      .put(`${groupPath(groupId)}/read`, mark)
      .then((unread) => patchCached(groupId, { unread }), logger.warn);
  });

  useEffect(() => {
    if (!isReading) return undefined;
    const timer = setInterval(send, MARK_EVERY_MS);
    return () => {
      clearInterval(timer);
      send();
    };
  }, [isReading, send]);
}
