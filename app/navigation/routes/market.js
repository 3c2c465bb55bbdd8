import { AttendeesScreen } from '../../screens/market/AttendeesScreen';
import { DiscountsScreen, PlansScreen } from '../../screens/market/catalogs';
import { CheckoutScreen } from '../../screens/market/CheckoutScreen';
import { ExperienceScreen } from '../../screens/market/ExperienceScreen';
import { ListingScreen } from '../../screens/market/ListingScreen';
import {
  CreateExperienceScreen,
  CreateListingScreen,
  EditExperienceScreen,
  EditListingScreen,
} from '../../screens/market/saleForms';
import { PaymentsScreen } from '../../screens/market/PaymentsScreen';
import { ReceiptScreen } from '../../screens/market/ReceiptScreen';
import { ReceiptsScreen } from '../../screens/market/ReceiptsScreen';

const page = (name, path, screen) => ({ name, path, screen, signedIn: true });
const form = (...route) => ({ ...page(...route), sheet: true });

export const routes = [
  { name: 'Listing', path: 'listing/:listingId', screen: () => ListingScreen },
  form('CreateListing', 'group/:groupId/new-listing', () => CreateListingScreen),
  form('EditListing', 'listing/:listingId/edit', () => EditListingScreen),
  page('Registrations', 'listing/:listingId/registrations', () => AttendeesScreen),

  { name: 'Experience', path: 'experience/:experienceId', screen: () => ExperienceScreen },
  form('CreateExperience', 'group/:groupId/new-experience', () => CreateExperienceScreen),
  form('EditExperience', 'experience/:experienceId/edit', () => EditExperienceScreen),
  page('Bookings', 'experience/:experienceId/bookings', () => AttendeesScreen),

  page('Plans', 'group/:groupId/plans', () => PlansScreen),
  page('Discounts', 'group/:groupId/discounts', () => DiscountsScreen),
  page('Payments', 'group/:groupId/payments', () => PaymentsScreen),

  form('Checkout', 'checkout/:itemType/:itemId', () => CheckoutScreen),
  page('Receipt', 'receipt/:paymentId', () => ReceiptScreen),
  page('Receipts', 'receipts', () => ReceiptsScreen),
];
