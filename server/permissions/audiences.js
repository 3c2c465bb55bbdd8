// The owner comes last, since only they can end the group for everyone else.
export const ROLES = [
  'visitor',
  'stranger',
  'pending',
  'removed',
  'otherOwner',
  'expired',
  'member',
  'admin',
  'owner',
];

export const MEMBERS = ['expired', 'member', 'admin', 'owner'];
export const ORGANIZERS = ['admin', 'owner'];

// An audience takes a role and the group's visibility, and says whether they are let in. These
// are written out apart from core/access.js, so that a mistake there is not repeated here.

export const anyone = () => true;
export const signedIn = (role) => role !== 'visitor';
export const notBanned = (role) => signedIn(role) && role !== 'removed';
export const members = (role) => MEMBERS.includes(role);
export const organizers = (role) => ORGANIZERS.includes(role);
export const owner = (role) => role === 'owner';

export const viewers = (role, visibility) => visibility === 'public' || members(role);
export const signedInViewers = (role, visibility) => signedIn(role) && viewers(role, visibility);
export const participants = (role, visibility) => notBanned(role) && viewers(role, visibility);

/** The plain member is the one who writes and buys whatever a row needs. */
export const itsOwner = (role) => role === 'member';
export const authorOrOrganizers = (role) => itsOwner(role) || organizers(role);

/** For what only a secret opens: without it, no standing helps. */
export const nobody = () => false;
