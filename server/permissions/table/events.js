import { addMinutes, HOUR } from '#core/time.js';
import { LONDON } from '#testing/client.js';
import { members, organizers, participants, signedInViewers, viewers } from '../audiences.js';
import { of, ofGroup, ofNew, row } from './row.js';

const newEvent = ({ text, later }) => ({
  body: {
    title: text,
    activityType: 'soccer',
    startsAt: later,
    endsAt: addMinutes(later, HOUR),
    venueLabel: text,
    ...LONDON,
  },
});

const ofAttendee =
  (body) =>
  async ({ make, cast }) => ({
    id: (await make.attendedEvent()).id,
    userId: cast.member.id,
    body,
  });

async function ofGuest({ make, cast }) {
  const { id } = await make.event();
  const { personId } = await cast.owner.post(`/events/${id}/rsvps`, { guestName: 'Guest' });
  return { id, userId: personId };
}

const ofNewSeries =
  (body) =>
  async ({ make }) => ({ id: (await make.event({ repeatWeeks: 2 })).seriesId, body });

async function ofCalledOff({ make, cast }) {
  const { id } = await make.attendedEvent();
  await cast.owner.delete(`/events/${id}`);
  return { id };
}

const ofSeries = async ({ make, cast }) => ({
  id: (await make.event({ repeatWeeks: 2 })).seriesId,
  userId: cast.member.id,
});

export const events = {
  'POST /groups/{id}/events': row(organizers, ofGroup(newEvent)),
  'GET /groups/{id}/events': row(viewers, ofGroup()),
  'GET /groups/{id}/dashboard': row(organizers, ofGroup()),
  'GET /groups/{id}/venues': row(organizers, ofGroup()),
  'GET /events/{id}': row(viewers, of('event')),
  'PATCH /events/{id}': row(organizers, of('event', { body: { capacity: 50 } })),
  'DELETE /events/{id}': row(organizers, ofNew('event')),
  'POST /events/{id}/edit-preview': row(organizers, of('event', { body: { capacity: 50 } })),
  'POST /events/{id}/messages': row(
    organizers,
    ofNew('event', { body: { body: 'Bring bibs', to: 'all' } }),
  ),
  'POST /events/{id}/restore': row(organizers, ofCalledOff),
  'GET /events/{id}/messages': row(signedInViewers, of('event')),
  'GET /series/{id}': row(organizers, ofNewSeries()),
  'POST /series/{id}/dates': row(organizers, ofNewSeries({ weeks: 1 })),

  'PUT /events/{id}/rsvp': row(participants, of('event', { body: {} })),
  'DELETE /events/{id}/rsvp': row(signedInViewers, of('event')),
  'PUT /events/{id}/decline': row(members, ofNew('event')),
  'POST /events/{id}/confirm': row(participants, ofNew('event'), { alsoFine: 409 }),
  'POST /events/{id}/nudge': row(organizers, ofNew('event')),
  'GET /events/{id}/rsvp-counts': row(organizers, of('event')),
  'POST /events/{id}/rsvps/several': row(
    organizers,
    of('event', { body: { guestNames: ['Guest'] } }),
  ),
  'PATCH /events/{id}/rsvps': row(organizers, of('event', { body: { here: true } })),
  'GET /events/{id}/rsvps': row(signedInViewers, of('event')),
  'GET /events/{id}/rsvps.csv': row(organizers, of('event')),
  'POST /events/{id}/rsvps': row(organizers, of('event', { body: { guestName: 'Guest' } })),
  'PATCH /events/{id}/rsvps/{userId}': row(organizers, ofAttendee({ here: true })),
  'DELETE /events/{id}/rsvps/{userId}': row(organizers, ofAttendee()),
  'GET /events/{id}/rsvps/{userId}/handover': row(organizers, ofGuest),
  'GET /events/{id}/capacity-preview': row(organizers, of('event')),
  'GET /events/{id}/history': row(signedInViewers, of('event')),

  'GET /series/{id}/every-week': row(members, ofSeries),
  'PUT /series/{id}/every-week': row(members, ofSeries),
  'DELETE /series/{id}/every-week': row(members, ofSeries),
  'GET /series/{id}/regulars': row(organizers, ofSeries),
  'PUT /series/{id}/regulars/{userId}': row(organizers, ofSeries),
  'DELETE /series/{id}/regulars/{userId}': row(organizers, ofSeries),
};
