import { experienceForm } from '../../components/market/experienceForm';
import { listingForm } from '../../components/market/listingForm';
import { AttendeesScreen } from '../../screens/market/AttendeesScreen';
import { DiscountsScreen, PlansScreen } from '../../screens/market/catalogs';
import { CheckoutScreen } from '../../screens/market/CheckoutScreen';
import { ExperienceScreen } from '../../screens/market/ExperienceScreen';
import { ListingScreen } from '../../screens/market/ListingScreen';
import { createScreenOf, editScreenOf } from '../../screens/market/offerForms';
import { PaymentsScreen } from '../../screens/market/PaymentsScreen';
import { ReceiptScreen } from '../../screens/market/ReceiptScreen';
import { ReceiptsScreen } from '../../screens/market/ReceiptsScreen';

const page = (name, path, component) => ({ name, path, component, signedIn: true });
const form = (...route) => ({ ...page(...route), sheet: true });

export const routes = [
  { name: 'Listing', path: 'listing/:listingId', component: ListingScreen },
  form('CreateListing', 'group/:groupId/new-listing', createScreenOf(listingForm)),
  form('EditListing', 'listing/:listingId/edit', editScreenOf(listingForm)),
  page('Registrations', 'listing/:listingId/registrations', AttendeesScreen),

  { name: 'Experience', path: 'experience/:experienceId', component: ExperienceScreen },
  form('CreateExperience', 'group/:groupId/new-experience', createScreenOf(experienceForm)),
  form('EditExperience', 'experience/:experienceId/edit', editScreenOf(experienceForm)),
  page('Bookings', 'experience/:experienceId/bookings', AttendeesScreen),

  page('Plans', 'group/:groupId/plans', PlansScreen),
  page('Discounts', 'group/:groupId/discounts', DiscountsScreen),
  page('Payments', 'group/:groupId/payments', PaymentsScreen),

  form('Checkout', 'checkout/:itemType/:itemId', CheckoutScreen),
  page('Receipt', 'receipt/:paymentId', ReceiptScreen),
  page('Receipts', 'receipts', ReceiptsScreen),
];
