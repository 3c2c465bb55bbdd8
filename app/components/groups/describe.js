import { activityOf } from '../../constants/activities';
import { i18n } from '../../locales/i18n';

const NAMED_ACTIVITIES = 2;
const TONES = {
  member: 'success',
  paid: 'success',
  pending: 'warning',
  expired: 'warning',
  removed: 'danger',
};

/** "Soccer, Futsal +3" */
export function activitySummary({ activityTypes }) {
  const named = activityTypes.slice(0, NAMED_ACTIVITIES);
  const names = named.map((id) => activityOf(id).label).join(', ');
  const more = activityTypes.length - named.length;
  return more > 0 ? i18n.t('groups:moreActivities', { names, more }) : names;
}

function membershipName({ role, status, tier }) {
  if (role !== 'member') return role;
  if (status !== 'active') return status;
  return tier === 'paid' ? 'paid' : 'member';
}

/** The one tag that says most about a membership. */
export function membershipTag(membership) {
  const name = membershipName(membership);
  return { label: i18n.t(`groups:membershipTag.${name}`), tone: TONES[name] ?? 'accent' };
}
