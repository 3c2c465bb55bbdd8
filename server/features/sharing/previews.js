import { registrationState } from '#core/listings.js';
import { formatMoney } from '#core/money.js';
import { rsvpWindow, spotsLeft } from '#core/queue/spots.js';
import { id } from '#core/schemas/fields.js';
import { inviteCode } from '#core/schemas/groups.js';
import { sql } from '#platform/sql.js';
import { describeTime } from '#platform/timeZones.js';

const isPublic = sql`g.visibility = 'public' and g.deleted_at is null`;

const counted = (count, word) => `${count.toLocaleString('en')} ${word}${count === 1 ? '' : 's'}`;

function describeSpots(left) {
  if (left === null) return null;
  return left > 0 ? `${counted(left, 'spot')} left` : 'Full';
}

const withPrice = (label, { priceCents, currency }) =>
  priceCents > 0 ? `${label} · ${formatMoney(priceCents, currency)}` : label;

const ofGroup = ({ name, city, memberCount, description, coverUrl }) => ({
  title: name,
  groupFacts: [city, counted(memberCount, 'member')],
  description,
  coverUrl,
});

/** Chat apps keep their previews, so a private group gives them its name alone. */
const ofInvite = (group) => ({
  ...(group.visibility === 'public'
    ? ofGroup(group)
    : { title: group.name, groupFacts: ['A private group'] }),
  isInvite: true,
  action: { name: 'invite', label: 'Accept invite', mine: 'myMembership' },
});

const ofItem = (item) => ({
  title: item.status === 'cancelled' ? `Cancelled: ${item.title}` : item.title,
  when: item.startsAt && describeTime(item.startsAt, item.timeZone),
  where: item.venueLabel,
  groupName: item.groupName,
  description: item.description,
  coverUrl: item.coverUrl,
});

function ofEvent(event, now) {
  if (rsvpWindow(event, now) !== 'open') return ofItem(event);
  const left = spotsLeft(event);
  // Whether the reader may RSVP is not known until the app has asked who they are.
  if (event.audience !== 'anyone') return { ...ofItem(event), spots: describeSpots(left) };
  const label = left === 0 ? 'RSVP · join the waitlist' : withPrice('RSVP', event);
  const action = { name: 'rsvp', label, mine: 'myRsvp' };
  return { ...ofItem(event), spots: describeSpots(left), action };
}

function ofListing(listing, now) {
  // A membership starts when it is bought.
  const described = ofItem(
    listing.kind === 'membership' ? { ...listing, startsAt: null } : listing,
  );
  const left = spotsLeft(listing, listing.takenCount);
  const state = registrationState({ ...listing, spotsLeft: left }, now);
  if (state !== 'open') return { ...described, spots: state === 'full' && describeSpots(0) };
  const action = {
    name: 'register',
    label: withPrice('Register', listing),
    mine: 'myRegistration',
  };
  return { ...described, spots: describeSpots(left), action };
}

const item = (table, itemId) => sql`
  select item.*, g.name as group_name, g.cover_url, g.currency
  from ${table} item join groups g on g.id = item.group_id
  where item.id = ${itemId} and ${isPublic}`;

/** By the first word of a share link. Each finds only what whoever has the link may see. */
const KINDS = {
  group: {
    key: id,
    find: (groupId) => sql`select * from groups g where id = ${groupId} and ${isPublic}`,
    describe: ofGroup,
  },
  invite: {
    key: inviteCode,
    find: (code) => sql`
      select g.* from invites i join groups g on g.id = i.group_id
      where i.code = ${code} and i.revoked_at is null and g.deleted_at is null`,
    describe: ofInvite,
  },
  event: {
    key: id,
    find: (eventId) => sql`${item(sql`events`, eventId)} and item.deleted_at is null`,
    describe: ofEvent,
  },
  listing: { key: id, find: (listingId) => item(sql`listings`, listingId), describe: ofListing },
  experience: {
    key: id,
    find: (experienceId) => sql`${item(sql`experiences`, experienceId)} and item.ended_at is null`,
    describe: ofItem,
  },
};

export const SHARED_KINDS = Object.keys(KINDS);

/**
 * What a share link leads to, in words, or null: private and missing things look the same. Its
 * `action` has the name that the app's screen gives it, and `mine` is the field of the API's reply
 * which says that the reader has already taken it.
 */
export async function findPreview({ db, clock }, kind, typedKey) {
  const { key, find, describe } = KINDS[kind];
  const { success, data } = key.safeParse(typedKey);
  const row = success && (await db.one(find(data)));
  return row ? describe(row, clock.now()) : null;
}
