import assert from 'node:assert/strict';
import { LONDON } from './client.js';

/** Finds a group, joins it, waits for a spot, and is promoted and told, on any server's scene. */
export async function doMainJob(scene) {
  const [organizer, going, waiting] = await scene.people(3);
  const group = await scene.group(organizer);
  const event = await scene.event(organizer, group, { capacity: 1 });
  const rsvp = `/events/${event.id}/rsvp`;

  const nearby = await waiting.all(`/groups?lat=${LONDON.lat}&lng=${LONDON.lng}&radiusKm=5`);
  assert.ok(nearby.some(({ id }) => id === group.id));
  await waiting.put(`/groups/${group.id}/membership`);
  assert.deepEqual(
    (await waiting.all('/me/feed')).map(({ id }) => id),
    [event.id],
  );

  assert.equal((await going.put(rsvp)).status, 'going');
  assert.equal((await waiting.put(rsvp)).status, 'waitlist');
  const socket = await waiting.socket();
  await going.delete(rsvp);
  await socket.next('notification', ({ kind }) => kind === 'promoted');
  socket.close();
  assert.equal((await waiting.get(`/events/${event.id}`)).myRsvp.status, 'going');

  return { organizer, promoted: waiting, group, event };
}
