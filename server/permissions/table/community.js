import { authorOrOrganizers, members, organizers, signedIn } from '../audiences.js';
import { of, ofGroup, ofNew, row } from './row.js';

const reportOf = (targetType, targetId) => ({ targetType, targetId, reason: 'spam' });

async function ofNewReport({ make, cast }) {
  const { id } = await cast.expired.post('/reports', reportOf('post', (await make.post()).id));
  return { id };
}

const ofSomeoneNew = async ({ server }) => ({ id: (await server.person()).id });

export const community = {
  'GET /groups/{id}/messages': row(members, ofGroup()),
  'DELETE /messages/{id}': row(authorOrOrganizers, ofNew('message')),

  'GET /groups/{id}/posts': row(members, ofGroup()),
  'POST /groups/{id}/posts': [
    row(members, ofGroup({ body: { body: 'Hello' } })),
    row(organizers, ofGroup({ body: { body: 'Hello', pinned: true } })),
  ],
  'GET /posts/{id}': row(members, of('post')),
  'PATCH /posts/{id}': row(organizers, of('post', { body: { pinned: true } })),
  'DELETE /posts/{id}': row(authorOrOrganizers, ofNew('post')),
  'GET /posts/{id}/comments': row(members, of('post')),
  'POST /posts/{id}/comments': row(members, of('post', { body: { body: 'Agreed' } })),
  'DELETE /comments/{id}': row(authorOrOrganizers, ofNew('comment')),

  'POST /groups/{id}/emails': row(
    organizers,
    ofGroup({ body: { subject: 'News', body: 'Hello' } }),
  ),
  'GET /groups/{id}/emails': row(organizers, ofGroup()),

  'POST /reports': [
    row(signedIn, ({ groupId }) => ({ body: reportOf('group', groupId) })),
    row(members, async ({ club, text }) => {
      const post = await (await club.add('Author')).post(`${club.path}/posts`, { body: text });
      return { body: reportOf('post', post.id) };
    }),
  ],
  'GET /groups/{id}/reports': row(organizers, ofGroup()),
  'DELETE /reports/{id}': row(organizers, ofNewReport),
  'GET /me/blocks': row(signedIn),
  'PUT /me/blocks/{id}': row(signedIn, ofSomeoneNew),
  'DELETE /me/blocks/{id}': row(signedIn, ofSomeoneNew),
};
