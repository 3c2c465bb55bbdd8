import { refreshSoon } from '../../services/refreshSoon';
import { useFrame, useMissedFrames } from '../useSocket';

/** Refetches exactly these paths when the server says that this view of the group has changed. */
export function useLiveView(view, groupId, paths) {
  const lookAgain = () => refreshSoon(...paths);
  useFrame('changed', (frame) => frame.view === view && frame.groupId === groupId && lookAgain());
  useMissedFrames(lookAgain);
}
