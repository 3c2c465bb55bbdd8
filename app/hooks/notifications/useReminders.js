import { useEffect } from 'react';
import { logger } from '../../services/logger';
import { planReminders } from '../../services/notifications/reminders';
import { systemTray } from '../../services/notifications/systemTray';
import { useInboxStore } from '../../stores/inbox';
import { useMyActivities } from '../following/useMyActivities';
import { useNotificationPrefs } from './useNotificationPrefs';

/** Keeps the phone's own reminders in step with my RSVPs, my toggle and the permission. */
export function useReminders(signedIn) {
  const enabled = signedIn && systemTray.planner !== null;
  const permission = useInboxStore((inbox) => inbox.permission);
  const wanted = useNotificationPrefs({ enabled }).data?.reminders;
  const { isSuccess, isFetchedAfterMount, items } = useMyActivities('upcoming', { enabled });
  // The saved list may be older than reminders that are already planned, and would withdraw them.
  const activities = isSuccess && isFetchedAfterMount && items;

  useEffect(() => {
    if (!enabled || !activities || wanted === undefined) return;
    planReminders(wanted ? activities : []).catch(logger.error);
  }, [enabled, activities, wanted, permission]);
}
