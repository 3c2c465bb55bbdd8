import { useIsFocused } from '@react-navigation/native';
import { exportCsv } from '../../services/exportCsv';
import { useAction, usePaged } from '../useApi';

const pathOf = (groupId) => `/groups/${groupId}/attendance`;

// A `view` is `{ since?, until?, sort? }`.

/** Every member's counts for an organizer, and for anyone else their own. */
export const useAttendance = (groupId, view) =>
  usePaged(pathOf(groupId), { params: { ...view, limit: 50 }, subscribed: useIsFocused() });

export const useAttendanceExport = (groupId, view) =>
  useAction(() => exportCsv('attendance.csv', `${pathOf(groupId)}.csv`, view));
