import * as z from 'zod';
import { instant } from '#platform/http/schemas.js';
import { sql } from '#platform/sql.js';

export const membershipReply = z.object({
  id: z.string(),
  groupId: z.string(),
  userId: z.string(),
  role: z.string(),
  tier: z.string(),
  status: z.string().describe('active, expired, pending, removed, or none once it has ended'),
  muted: z.boolean(),
  expiresAt: instant.nullable(),
  joinedAt: instant,
});

/** All that someone outside a private group may know of it. */
export const groupOutline = z.object({
  id: z.string(),
  name: z.string(),
  description: z.string(),
  activityTypes: z.array(z.string()),
  city: z.string(),
  coverUrl: z.string().nullable(),
  visibility: z.string(),
  memberCount: z.int(),
  myMembership: membershipReply.nullable(),
});

export const groupCard = groupOutline.extend({
  ownerId: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  currency: z.string(),
  createdAt: instant,
});

/** For `select ${GROUP_CARD_COLUMNS} from groups g ${groupCardJoins(viewerId)}`. */
export const GROUP_CARD_COLUMNS = sql`
  g.id, g.owner_id, g.name, g.description, g.activity_types, g.lat, g.lng, g.city, g.cover_url,
  g.visibility, g.currency, g.member_count, g.created_at,
  mine.id as my_id, mine.user_id as my_user_id, mine.role as my_role, mine.tier as my_tier,
  mine.status as my_status, mine.muted as my_muted, mine.expires_at as my_expires_at,
  mine.joined_at as my_joined_at`;

export const groupCardJoins = (viewerId) => sql`
  left join memberships mine
    on mine.group_id = g.id and mine.user_id = ${viewerId} and mine.status <> 'none'`;

export function toGroupCard(row) {
  row.myMembership = row.myId && {
    id: row.myId,
    groupId: row.id,
    userId: row.myUserId,
    role: row.myRole,
    tier: row.myTier,
    status: row.myStatus,
    muted: row.myMuted,
    expiresAt: row.myExpiresAt,
    joinedAt: row.myJoinedAt,
  };
  return row;
}
