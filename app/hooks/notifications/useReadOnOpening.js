import { useEffect } from 'react';
import { currentPath, navigationRef } from '../../services/navigation';
import { markRead } from '../../services/notifications/reading';

/**
 * Opening a screen reads the notifications that lead to it. One that arrives while the screen is
 * open stays unread, since nobody may be looking.
 */
export function useReadOnOpening(signedIn) {
  useEffect(() => {
    if (!signedIn) return undefined;
    let openPath = null;
    function follow() {
      const path = navigationRef.isReady() ? currentPath().split('?')[0] : null;
      if (path === openPath) return;
      if (path) markRead({ link: path });
      openPath = path;
    }
    follow();
    const stops = ['ready', 'state'].map((event) => navigationRef.addListener(event, follow));
    return () => stops.forEach((stop) => stop());
  }, [signedIn]);
}
