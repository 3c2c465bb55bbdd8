import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Flag from 'lucide-react-native/icons/flag';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pin from 'lucide-react-native/icons/pin';
import Receipt from 'lucide-react-native/icons/receipt';
import Repeat from 'lucide-react-native/icons/repeat';
import Trophy from 'lucide-react-native/icons/trophy';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserX from 'lucide-react-native/icons/user-x';

const LOOKS = {
  promoted: [CalendarCheck, 'success'],
  rsvp_added: [CalendarCheck, 'success'],
  booked: [CalendarCheck, 'success'],
  turn_result: [CalendarClock, 'accent'],
  every_week_on: [Repeat, 'success'],
  every_week_ended: [Repeat, 'muted'],
  regular_added: [UserCheck, 'success'],
  regular_removed: [UserX, 'muted'],
  offer: [Hourglass, 'warning'],
  hold_lapsed: [Hourglass, 'muted'],
  waitlist_ended: [Hourglass, 'muted'],
  rsvp_removed: [UserX, 'danger'],
  event_changed: [CalendarClock, 'warning'],
  event_cancelled: [CalendarX, 'danger'],
  item_cancelled: [CalendarX, 'danger'],
  event_message: [MessageCircle, 'warning'],
  event_restored: [CalendarCheck, 'success'],
  date_restored: [CalendarCheck, 'accent'],
  date_moved: [CalendarClock, 'accent'],
  dates_added: [CalendarPlus, 'accent'],
  series_ending: [CalendarPlus, 'warning'],
  short_of_players: [UserPlus, 'warning'],
  date_skipped: [CalendarX, 'muted'],
  refund_requested: [Receipt, 'warning'],
  refund_decided: [Receipt, 'accent'],
  refund_failed: [Receipt, 'danger'],
  purchase_revoked: [UserX, 'danger'],
  host_changed: [CalendarClock, 'warning'],
  made_free: [CalendarCheck, 'success'],
  made_host: [UserCheck, 'accent'],
  receipt: [Receipt, 'success'],
  join_request: [UserPlus, 'warning'],
  join_approved: [UserCheck, 'success'],
  let_back: [UserCheck, 'success'],
  report: [Flag, 'warning'],
  role_changed: [UserCheck, 'accent'],
  join_declined: [UserX, 'muted'],
  member_removed: [UserX, 'danger'],
  group_deleted: [UserX, 'danger'],
  membership_expired: [Hourglass, 'warning'],
  new_event: [CalendarPlus, 'accent'],
  new_listing: [Trophy, 'accent'],
  rsvp_opened: [CalendarClock, 'accent'],
  ask_now: [CalendarClock, 'accent'],
  nudge: [Bell, 'warning'],
  dues_reminder: [Receipt, 'warning'],
  chat: [MessageCircle, 'accent'],
  board: [Pin, 'accent'],
  reminder: [AlarmClock, 'accent'],
};

/** The `{icon, tone}` of a kind of notification. */
export function lookOf(kind) {
  const [icon, tone] = LOOKS[kind] ?? [Bell, 'accent'];
  return { icon, tone };
}
