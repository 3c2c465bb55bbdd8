// What a share link opens, by route name. In a browser all that these import comes before anything
// works, so every other screen belongs in laterScreens.js.

export { EventScreen as Event } from '../screens/events/EventScreen';
export { GroupScreen as Group } from '../screens/groups/GroupScreen';
export { InviteScreen as Invite } from '../screens/groups/InviteScreen';
export { ExperienceScreen as Experience } from '../screens/market/ExperienceScreen';
export { ListingScreen as Listing } from '../screens/market/ListingScreen';
