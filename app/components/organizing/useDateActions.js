import { DAY_MS } from '@activity-group-events/core/time.js';
import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Copy from 'lucide-react-native/icons/copy';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { useRestore } from '../../hooks/events/useEventWrites';
import { isDeletedOutright } from './describe';

/** What an organizer can do to the date now, by name: a button's props, or nothing. */
export function useDateActions(event, now) {
  const { t } = useTranslation('organizing');
  const navigation = useNavigation();
  const restore = useRestore(event);
  const { id: eventId, groupId, seriesId, status } = event;
  const [start, end] = [event.startsAt, event.endsAt].map(Date.parse);

  const opens =
    (screen, params = { eventId }) =>
    () =>
      navigation.navigate(screen, params);
  const action = (isOffered, name, icon, onPress, props) =>
    isOffered ? { label: t(`action.${name}`), icon, onPress, online: true, ...props } : undefined;

  return {
    roster: action(true, 'roster', ClipboardList, opens('Roster'), { online: false }),
    message: action(now < end + DAY_MS, 'message', Megaphone, opens('MessagePlayers')),
    callOff: action(
      status === 'scheduled' && now < end,
      isDeletedOutright(event) ? 'delete' : 'callOff',
      CalendarX,
      opens('CallOff'),
      { tone: 'danger' },
    ),
    restore: action(status === 'cancelled' && now < start, 'restore', CalendarCheck, restore.ask, {
      tone: 'success',
      disabled: restore.busy,
    }),
    regulars: action(seriesId, 'regulars', Star, opens('Regulars')),
    addWeeks: action(seriesId, 'addWeeks', CalendarPlus, opens('AddWeeks')),
    copy: action(true, 'copy', Copy, opens('CreateEvent', { groupId, copy: eventId })),
  };
}
