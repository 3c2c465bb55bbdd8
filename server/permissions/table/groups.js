import { LONDON } from '#testing/client.js';
import { anyone, members, nobody, notBanned, organizers, owner, signedIn } from '../audiences.js';
import { ofGroup, row } from './row.js';

const ownWorld = { spends: true };

/** A change to someone new, who has the `role` so far. */
const changing = (body, role) =>
  ofGroup(async ({ club }) => ({ userId: (await club.add('Target', role)).id, body }));

const withInvite = async ({ club }) => ({ code: await club.invite() });

// A page answers everyone alike, and with 404 where the web app has not been built.
const sharePage = (keyOf) =>
  row(anyone, async (world) => ({ key: await keyOf(world) }), { alsoFine: 404 });

export const groups = {
  'POST /groups': row(
    signedIn,
    () => ({
      body: { name: 'Sample Club', activityTypes: ['yoga'], city: 'London', ...LONDON },
    }),
    ownWorld,
  ),
  'GET /groups/{id}': row(anyone, ofGroup()),
  'PATCH /groups/{id}': row(organizers, ofGroup({ body: { description: 'Edited' } })),
  'DELETE /groups/{id}': row(owner, ofGroup(), ownWorld),
  'GET /me/groups': row(signedIn),

  'PUT /groups/{id}/membership': [
    row(notBanned, ofGroup({ body: {} }), ownWorld),
    row(
      notBanned,
      ofGroup(async ({ club }) => ({ body: { inviteCode: await club.invite() } })),
      ownWorld,
    ),
  ],
  'PATCH /groups/{id}/membership': row(members, ofGroup({ body: { muted: false } })),
  'PUT /groups/{id}/read': row(members, ofGroup({ body: { board: true } })),
  'DELETE /groups/{id}/membership': row(signedIn, ofGroup(), { ...ownWorld, conflicts: ['owner'] }),
  'GET /groups/{id}/members': [
    row(members, ofGroup()),
    ...['pending', 'removed', 'expired'].map((status) =>
      row(organizers, ofGroup({ query: { status } })),
    ),
  ],
  'PATCH /groups/{id}/members/{userId}': [
    row(organizers, changing({ status: 'removed' })),
    row(owner, changing({ status: 'removed' }, 'admin')),
    row(owner, changing({ role: 'admin' })),
    row(owner, changing({ role: 'owner' }), ownWorld),
    row(
      organizers,
      ofGroup(({ cast }) => ({ userId: cast.pending.id, body: { status: 'active' } })),
      ownWorld,
    ),
  ],

  'POST /groups/{id}/invites': row(organizers, ofGroup()),
  'GET /groups/{id}/invites': row(organizers, ofGroup()),
  'DELETE /groups/{id}/invites/{code}': row(organizers, ofGroup(withInvite)),
  'GET /invites/{code}': [
    row(anyone, withInvite),
    row(nobody, () => ({ code: 'guess' }), { refusal: 404 }),
  ],

  'GET /group/{key}': sharePage(({ groupId }) => groupId),
  'GET /invite/{key}': sharePage(({ club }) => club.invite()),
  'GET /event/{key}': sharePage(({ event }) => event.id),
  'GET /listing/{key}': sharePage(({ listing }) => listing.id),
  'GET /experience/{key}': sharePage(({ experience }) => experience.id),
  'GET /share-picture.png': row(anyone),
  'GET /.well-known/apple-app-site-association': row(anyone),
  'GET /.well-known/assetlinks.json': row(anyone),
};
