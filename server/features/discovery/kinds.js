import { sql } from '#platform/sql.js';
import { eventCard, eventCardColumns, toEventCard } from '../events/card.js';
import { groupCard, GROUP_CARD_COLUMNS, groupCardJoins, toGroupCard } from '../groups/card.js';
import {
  experienceCard,
  EXPERIENCE_CARD_COLUMNS,
  experienceCardJoins,
  toExperienceCard,
} from '../market/experienceCard.js';
import {
  listingCard,
  LISTING_CARD_COLUMNS,
  listingCardJoins,
  toListingCard,
} from '../market/listingCard.js';

// How each kind of item becomes a card. `joins` follows a FROM item named `found` that has its id.

export const GROUP = {
  name: 'group',
  card: groupCard,
  columns: () => GROUP_CARD_COLUMNS,
  joins: (viewerId) => sql`join groups g on g.id = found.id ${groupCardJoins(viewerId)}`,
  toCard: toGroupCard,
};

export const EVENT = {
  name: 'event',
  card: eventCard,
  columns: eventCardColumns,
  joins: () => sql`join events e on e.id = found.id join groups g on g.id = e.group_id`,
  toCard: toEventCard,
};

export const LISTING = {
  name: 'listing',
  card: listingCard,
  columns: () => LISTING_CARD_COLUMNS,
  joins: (viewerId) => sql`
    join listings l on l.id = found.id join groups g on g.id = l.group_id
    ${listingCardJoins(viewerId)}`,
  toCard: toListingCard,
};

export const EXPERIENCE = {
  name: 'experience',
  card: experienceCard,
  columns: () => EXPERIENCE_CARD_COLUMNS,
  joins: (_viewerId, now) => sql`
    join experiences x on x.id = found.id join groups g on g.id = x.group_id
    ${experienceCardJoins(now)}`,
  toCard: toExperienceCard,
};
