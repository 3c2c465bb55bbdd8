import { usePaged } from '../useApi';

// More than a phone can plan reminders for, so that the first page serves for those too.
const ACTIVITIES_PER_PAGE = 60;

export const useMyActivities = (when, options) =>
  usePaged('/me/activities', { params: { when, limit: ACTIVITIES_PER_PAGE }, ...options });
