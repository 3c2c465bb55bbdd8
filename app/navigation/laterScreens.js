// The screens that a browser fetches as a second file, by route name.

export { InterestsScreen as Interests } from '../screens/account/InterestsScreen';
export { OnboardingScreen as Onboarding } from '../screens/account/OnboardingScreen';
export { SignInLinkScreen as SignInLink } from '../screens/account/SignInLinkScreen';
export { SignInScreen as SignIn } from '../screens/account/SignInScreen';
export { BlockedScreen as Blocked } from '../screens/community/BlockedScreen';
export { BoardScreen as Board } from '../screens/community/BoardScreen';
export { ChatScreen as Chat } from '../screens/community/ChatScreen';
export { EmailMembersScreen as EmailMembers } from '../screens/community/EmailMembersScreen';
export { PostScreen as Post } from '../screens/community/PostScreen';
export { ReportsScreen as Reports } from '../screens/community/ReportsScreen';
export { CreateEventScreen as CreateEvent } from '../screens/events/CreateEventScreen';
export { EditEventScreen as EditEvent } from '../screens/events/EditEventScreen';
export { EventDatesScreen as EventDates } from '../screens/events/EventDatesScreen';
export { HistoryScreen as EventHistory } from '../screens/events/HistoryScreen';
export { RosterScreen as Roster } from '../screens/events/RosterScreen';
export { CreateGroupScreen as CreateGroup } from '../screens/groups/CreateGroupScreen';
export { CreateScreen as Create } from '../screens/groups/CreateScreen';
export { DashboardScreen as Dashboard } from '../screens/groups/DashboardScreen';
export { EditGroupScreen as EditGroup } from '../screens/groups/EditGroupScreen';
export { MembersScreen as Members } from '../screens/groups/MembersScreen';
export {
  RegistrationsScreen as Registrations,
  BookingsScreen as Bookings,
} from '../screens/market/AttendeesScreen';
export { CheckoutScreen as Checkout } from '../screens/market/CheckoutScreen';
export { PaymentsScreen as Payments } from '../screens/market/PaymentsScreen';
export { ReceiptScreen as Receipt } from '../screens/market/ReceiptScreen';
export { ReceiptsScreen as Receipts } from '../screens/market/ReceiptsScreen';
export { PlansScreen as Plans, DiscountsScreen as Discounts } from '../screens/market/catalogs';
export {
  CreateListingScreen as CreateListing,
  EditListingScreen as EditListing,
  CreateExperienceScreen as CreateExperience,
  EditExperienceScreen as EditExperience,
} from '../screens/market/saleForms';
export {
  GroupListingsScreen as GroupListings,
  GroupSlotsScreen as GroupSlots,
} from '../screens/market/schedules';
export { InboxScreen as Inbox } from '../screens/notifications/InboxScreen';
export { NotificationSettingsScreen as NotificationSettings } from '../screens/notifications/NotificationSettingsScreen';
export { AddWeeksScreen as AddWeeks } from '../screens/organizing/AddWeeksScreen';
export { CallOffScreen as CallOff } from '../screens/organizing/CallOffScreen';
export { MessageScreen as MessagePlayers } from '../screens/organizing/MessageScreen';
export { RegularsScreen as Regulars } from '../screens/organizing/RegularsScreen';
export { AttendanceScreen as Attendance } from '../screens/season/AttendanceScreen';
export { DuesScreen as Dues } from '../screens/season/DuesScreen';
export { OwedScreen as Owed } from '../screens/season/OwedScreen';
export { TabNavigator as Tabs } from './TabNavigator';
