import { sql } from '#platform/sql.js';

// `memberships.section` sorts a group's people in one index: 0 is the owner, 1 the admins, 2 the
// other members, 3 those who ask to join, and 4 the removed.

export const ORGANIZERS = sql`section <= 1`;
export const MEMBERS = sql`section <= 2`;
export const REQUESTS = sql`section = 3`;

/** The range of sections in which each list lies. */
export const SECTIONS = { active: [0, 2], expired: [0, 2], pending: [3, 3], removed: [4, 4] };
