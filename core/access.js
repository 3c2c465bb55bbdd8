import { forbidden } from './refusal.js';

// A standing is a person's relation to a group: { groupId, visibility, role, status }.
// Role and status are null for someone without a membership.

/** 'expired' is a member whose paid time has ended. */
export const MEMBER_STATUSES = ['active', 'expired'];

export const isMember = (standing) => MEMBER_STATUSES.includes(standing?.status);

export const isOwner = (standing) => isMember(standing) && standing.role === 'owner';

export const isOrganizer = (standing) => isMember(standing) && standing.role !== 'member';

export const membersOnly = ({ groupId }) =>
  forbidden('members_only', 'This is for members of the group.', { groupId });

const RULES = {
  /** Reading the group's events, listings and experiences. */
  view: (standing) => standing.visibility === 'private' && RULES.member(standing),
  /** RSVPs, registrations, bookings and purchases. */
  takePart: (standing) =>
    RULES.view(standing) ||
    (standing.status === 'removed' &&
      forbidden('removed', 'The organizers have removed you from this group.')),
  member: (standing) => !isMember(standing) && membersOnly(standing),
  organizer: (standing) =>
    RULES.view(standing) ||
    (!isOrganizer(standing) &&
      forbidden('organizers_only', 'Only the group’s organizers can do this.')),
  owner: (standing) =>
    RULES.view(standing) ||
    (!isOwner(standing) && forbidden('owner_only', 'Only the group’s owner can do this.')),
};

export const can = (level, standing) => !RULES[level](standing);

/** Throws unless the standing has the level: view, takePart, member, organizer or owner. */
export function demand(level, standing) {
  const refusal = RULES[level](standing);
  if (refusal) throw refusal;
}
