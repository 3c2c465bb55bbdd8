const page = (name, path) => ({ name, path, signedIn: true });
const form = (...route) => ({ ...page(...route), sheet: true });

export const routes = [
  { name: 'Listing', path: 'listing/:listingId' },
  form('CreateListing', 'group/:groupId/new-listing'),
  form('EditListing', 'listing/:listingId/edit'),
  page('Registrations', 'listing/:listingId/registrations'),

  { name: 'Experience', path: 'experience/:experienceId' },
  form('CreateExperience', 'group/:groupId/new-experience'),
  form('EditExperience', 'experience/:experienceId/edit'),
  page('Bookings', 'experience/:experienceId/bookings'),

  page('GroupListings', 'group/:groupId/listings'),
  page('GroupSlots', 'group/:groupId/lessons'),
  page('Plans', 'group/:groupId/plans'),
  page('Discounts', 'group/:groupId/discounts'),
  page('Payments', 'group/:groupId/payments'),

  form('Checkout', 'checkout/:itemType/:itemId'),
  page('Receipt', 'receipt/:paymentId'),
  page('Receipts', 'receipts'),
];
