import { isMember, isOrganizer } from '#core/access.js';
import { formatMoney } from '#core/money.js';
import { never, unlessOrganizer } from './truths.js';

// Anyone can start a group or ask to join one, and so repeat these at will.
const GROUP_MATTER = { about: 'group', mail: 'own', onceADay: true };
const WRITING = { about: 'writing', mail: 'none', mutable: true, outdated: never };

const ROLE_NEWS = {
  owner: [
    'now the owner of',
    'To sell anything, connect your own payout account on the dashboard.',
  ],
  admin: ['now an admin of', 'You can post events and manage members from its dashboard.'],
  member: ['no longer an admin of', 'You are still a member.'],
};

const PREVIEW = /^.{140}/u;

/** The author and the start of what they wrote, on one line. */
function quote({ authorName, body }) {
  const line = body.replace(/\s+/g, ' ');
  const [start] = PREVIEW.exec(line) ?? [line];
  return `${authorName}: ${start === line ? line : `${start}…`}`;
}

const unlessMember = ({ standing }) => !isMember(standing) && 'You are no longer a member.';

export const groupKinds = {
  join_request: {
    ...GROUP_MATTER,
    replaces: ['join_request'],
    outdated: ({ standing, actor }) =>
      (!isOrganizer(standing) || actor?.status !== 'pending') &&
      'A request to join was answered or withdrawn.',
    words: ({ group, actor }) => ({
      title: `${actor.name} asks to join ${group.name}`,
      body: actor.note || 'Approve or decline the request.',
    }),
  },
  join_approved: {
    ...GROUP_MATTER,
    replaces: ['join_approved'],
    outdated: unlessMember,
    words: ({ group }) => ({
      title: `Welcome to ${group.name}`,
      body: 'Your request was approved. The group’s events are now in Following.',
    }),
  },
  join_declined: {
    ...GROUP_MATTER,
    replaces: ['join_declined'],
    outdated: ({ standing }) =>
      (isMember(standing) && 'You have joined since.') ||
      (standing.status === 'pending' && 'You have asked again.'),
    words: ({ group }) => ({
      title: `${group.name} declined your request`,
      body: 'You can ask again later.',
    }),
  },
  member_removed: {
    ...GROUP_MATTER,
    replaces: ['member_removed'],
    outdated: ({ standing }) => standing.status !== 'removed' && 'Your removal was lifted.',
    words: ({ group }) => ({
      title: `You were removed from ${group.name}`,
      body: 'Anything upcoming that you had there is cancelled, and refunded if you paid.',
    }),
  },
  let_back: {
    ...GROUP_MATTER,
    replaces: ['let_back'],
    outdated: ({ standing }) =>
      (standing.status === 'removed' && 'You were removed again.') ||
      (isMember(standing) && 'You have joined since.'),
    words: ({ group }) => ({
      title: `You can join ${group.name} again`,
      body: 'The organizers have lifted your removal.',
    }),
  },
  report: {
    ...GROUP_MATTER,
    outdated: unlessOrganizer,
    words: ({ group, facts }) => ({
      title: `A ${facts.targetType} was reported in ${group.name}`,
      body: 'Have a look, and decide what to do about it.',
    }),
  },
  role_changed: {
    ...GROUP_MATTER,
    replaces: ['role_changed'],
    differsBy: 'role',
    outdated: (s) =>
      unlessMember(s) ||
      (s.facts.role && s.facts.role !== s.standing.role && 'Your role has changed again.'),
    words: ({ group, standing }) => {
      const [news, body] = ROLE_NEWS[standing.role];
      return { title: `You are ${news} ${group.name}`, body };
    },
  },
  group_deleted: {
    about: 'group',
    mail: 'own',
    outlastsGroup: true,
    outdated: never,
    words: ({ group, facts }) => ({
      // Its name may be why the operator removed it.
      title: facts.byOperator
        ? 'A group you were in has been removed'
        : `${group.name} has been deleted`,
      body: 'Anything upcoming there is cancelled, and refunded if you paid by card.',
    }),
  },
  membership_expired: {
    ...GROUP_MATTER,
    outdated: (s) =>
      unlessMember(s) || (s.standing.status !== 'expired' && 'You have renewed your membership.'),
    words: ({ group }) => ({
      title: `Your paid membership of ${group.name} has ended`,
      body: 'You are still a member, and can renew on the group’s page.',
    }),
  },
  dues_reminder: {
    about: 'group',
    mail: 'own',
    groupMail: true,
    replaces: ['dues_reminder'],
    outdated: ({ dues }) => !dues?.owesCents && 'You owe nothing any more.',
    words: ({ group, dues }) => ({
      title: `You owe ${group.name} ${formatMoney(dues.owesCents, dues.currency)}`,
      body: dues.paymentInstructions ?? 'Ask the organizers how to pay.',
    }),
  },
  chat: {
    ...WRITING,
    toggle: 'chat',
    words: ({ group, writing }) => ({
      title: group.name,
      body: writing.body ? quote(writing) : `${writing.authorName} sent a picture.`,
    }),
  },
  board: {
    ...WRITING,
    toggle: 'board',
    words: ({ group, writing }) => ({
      title: `New ${writing.type} in ${group.name}`,
      body: quote(writing),
    }),
  },
};
