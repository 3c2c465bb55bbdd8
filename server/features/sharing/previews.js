import { id } from '#core/schemas/fields.js';
import { inviteCode } from '#core/schemas/groups.js';
import { sql } from '#platform/sql.js';
import { describeTime } from '#platform/timeZones.js';

const isPublic = sql`g.visibility = 'public' and g.deleted_at is null`;

const ofGroup = ({ name, city, memberCount, description }) => ({
  title: name,
  facts: [city, `${memberCount.toLocaleString('en')} ${memberCount === 1 ? 'member' : 'members'}`],
  description,
});

const ofItem = ({ title, status, startsAt, timeZone, venueLabel, groupName, description }) => ({
  title: status === 'cancelled' ? `Cancelled: ${title}` : title,
  facts: [startsAt && describeTime(startsAt, timeZone), venueLabel, groupName],
  description,
});

const item = (table, itemId) => sql`
  select item.*, g.name as group_name, g.cover_url
  from ${table} item join groups g on g.id = item.group_id
  where item.id = ${itemId} and ${isPublic}`;

/** By the first word of a share link. Each finds only what a visitor may see. */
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
      where i.code = ${code} and i.revoked_at is null and ${isPublic}`,
    describe: (group) => ({ ...ofGroup(group), title: `Join ${group.name}` }),
  },
  event: {
    key: id,
    find: (eventId) => sql`${item(sql`events`, eventId)} and item.deleted_at is null`,
    describe: ofItem,
  },
  listing: { key: id, find: (listingId) => item(sql`listings`, listingId), describe: ofItem },
  experience: {
    key: id,
    find: (experienceId) => sql`${item(sql`experiences`, experienceId)} and item.ended_at is null`,
    describe: ofItem,
  },
};

export const SHARED_KINDS = Object.keys(KINDS);

// Chat apps show about this much, and the facts come first.
const SUMMARY_LENGTH = 200;

function summarize({ facts, description }) {
  const letters = [...[...facts, description].filter(Boolean).join(' · ').replace(/\s+/g, ' ')];
  if (letters.length <= SUMMARY_LENGTH) return letters.join('');
  return `${letters.slice(0, SUMMARY_LENGTH - 1).join('')}…`;
}

/** `{ title, summary, coverUrl }` of a public thing. Private and missing ones look the same. */
export async function findPreview({ db }, kind, typedKey) {
  const { key, find, describe } = KINDS[kind];
  const { success, data } = key.safeParse(typedKey);
  const row = success && (await db.one(find(data)));
  if (!row) return null;
  const described = describe(row);
  return { title: described.title, summary: summarize(described), coverUrl: row.coverUrl };
}
