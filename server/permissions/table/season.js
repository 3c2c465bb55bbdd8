import { members, organizers, signedIn } from '../audiences.js';
import { ofGroup, row } from './row.js';

const ofMember = (rest) =>
  ofGroup(({ cast, event }) => ({ userId: cast.member.id, eventId: event.id, ...rest }));

export const season = {
  'GET /groups/{id}/attendance': row(members, ofGroup()),
  'GET /groups/{id}/attendance.csv': row(members, ofGroup()),

  'GET /me/dues': row(signedIn),
  'GET /groups/{id}/dues': row(organizers, ofGroup()),
  'GET /groups/{id}/dues/guests': row(organizers, ofGroup()),
  'GET /groups/{id}/dues/unplayed': row(organizers, ofGroup()),
  'GET /groups/{id}/dues/summary': row(organizers, ofGroup()),
  'POST /groups/{id}/dues/{userId}/settle': row(organizers, ofMember({ body: { owesCents: 0 } })),
  'POST /groups/{id}/dues/{userId}/remind': row(organizers, ofMember(), { alsoFine: 409 }),
  'PUT /groups/{id}/dues/{userId}/waivers/{eventId}': row(organizers, ofMember()),
  'DELETE /groups/{id}/dues/{userId}/unplayed/{eventId}': row(organizers, ofMember()),
};
