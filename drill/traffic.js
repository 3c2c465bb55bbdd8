import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { addMinutes, DAY } from '#core/time.js';
import { eventually } from '#testing/eventually.js';
import { createPatientClient } from './patientClient.js';
import { PATIENCE_MS } from './site.js';

const PEOPLE = 24;
const CAPACITY = 6;

/** People who use the site in rounds. `acknowledged` holds all that the servers have confirmed. */
export async function createTraffic(site) {
  const tally = { attempts: 0, repeats: 0 };
  const acknowledged = {
    joins: [],
    rsvps: [],
    cancellations: [],
    payments: [],
    messages: [],
    codes: [],
  };
  const [scene] = site.servers;
  const visitor = createPatientClient(site, tally);
  const people = (await scene.people(PEOPLE)).map(({ id, email, token }) => ({
    ...createPatientClient(site, tally, token),
    id,
    email,
  }));

  async function rsvp(person, event) {
    const { status } = await person.put(`/events/${event.id}/rsvp`);
    acknowledged.rsvps.push({ userId: person.id, eventId: event.id, status });
  }

  async function payIfHeld(person, event) {
    const { myRsvp } = await person.get(`/events/${event.id}`);
    if (myRsvp?.status !== 'pending_payment') return;
    const { id } = await person.post('/payments', { itemType: 'event', itemId: event.id });
    await site.cards.charge(visitor, id);
    acknowledged.payments.push({ id, userId: person.id, eventId: event.id });
  }

  async function cancel(person, event) {
    await person.delete(`/events/${event.id}/rsvp`);
    acknowledged.cancellations.push({ userId: person.id, eventId: event.id });
  }

  async function takePart(person, { group, free, paid, dropsOut }) {
    await person.put(`/groups/${group.id}/membership`);
    acknowledged.joins.push({ userId: person.id, groupId: group.id });
    await rsvp(person, free);
    await rsvp(person, paid);
    await payIfHeld(person, paid);
    const message = { groupId: group.id, body: 'See you there', clientId: randomUUID() };
    acknowledged.messages.push(await person.chat(message));
    if (dropsOut) await Promise.all([cancel(person, free), cancel(person, paid)]);
  }

  /** A new group with a free and a paid event, which everyone wants and half drop out of. */
  async function playRound(round) {
    const organizer = people[round % PEOPLE];
    const group = await scene.group(organizer);
    await organizer.post(`/groups/${group.id}/payout-account`);
    const startsAt = addMinutes(new Date().toISOString(), 5 * DAY);
    const post = (kind, priceCents) =>
      scene.event(organizer, group, {
        title: `${kind} ${round}`,
        startsAt,
        capacity: CAPACITY,
        priceCents,
      });
    const [free, paid] = await Promise.all([post('Free game', 0), post('Paid game', 500)]);
    await Promise.all(
      people.map((person, n) => takePart(person, { group, free, paid, dropsOut: (n + round) % 2 })),
    );
    await Promise.all(people.map((person) => payIfHeld(person, paid)));
  }

  return {
    tally,
    acknowledged,
    /** Resolves once so many more calls have been answered, however fast the machine is. */
    progress(calls) {
      const answered = () => tally.attempts - tally.repeats;
      const goal = answered() + calls;
      return eventually(() => assert.ok(answered() >= goal, 'Traffic has stalled.'), PATIENCE_MS);
    },
    async playUntil(signal) {
      for (let round = 0; !signal.aborted; round++) await playRound(round);
    },
    async askForCode() {
      const email = `${randomUUID()}@example.com`;
      await visitor.post('/auth/email-code', { email });
      acknowledged.codes.push(email);
    },
  };
}
