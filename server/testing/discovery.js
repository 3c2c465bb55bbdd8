import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { addMinutes, DAY, HOUR } from '#core/time.js';
import { insert } from '#platform/sql.js';

export const TYPES = ['soccer', 'yoga', 'chess', 'padel'];

// Where geometry goes wrong: the prime meridian, 0, 0, the antimeridian and the poles.
const HARD_PLACES = [
  [51.5, 0],
  [0, 0],
  [-16.8, 180],
  [65, -180],
  [89.9, 40],
  [-90, 0],
];

// Steps of a coarse grid put many items on one point, and mirror others round a centre.
const anyShift = fc.oneof(
  fc.constantFrom(0, 0, 0, 0.05, -0.05),
  fc.integer({ min: -40_000, max: 40_000 }).map((steps) => steps / 100_000),
);

const anyPosition = fc
  .tuple(fc.constantFrom(...HARD_PLACES), anyShift, anyShift)
  .map(([[lat, lng], north, east]) => {
    const shifted = lng + east * (Math.abs(lat) > 89 ? 400 : 1);
    return {
      lat: Math.max(-90, Math.min(90, lat + north)),
      lng: Math.abs(shifted) > 180 ? shifted - 360 * Math.sign(shifted) : shifted,
    };
  });

export const anyArea = fc.noBias(
  fc
    .tuple(anyPosition, fc.constantFrom(1, 10, 25, 50, 100), fc.constantFrom(2, 7, 20))
    .map(([center, radiusKm, limit]) => ({ ...center, radiusKm, limit })),
);

export const anyTypes = fc.subarray(TYPES, { minLength: 1 });

const rarely = (usual, rare) => fc.oneof({ arbitrary: usual, weight: 9 }, fc.constant(rare));

const anyPlacement = rarely(anyPosition, { lat: null, lng: null });

// Half hours, so that nothing starts or ages in the moments between a request and its check.
const anyHours = (min, max) => fc.integer({ min, max }).map((hours) => (hours + 0.5) * HOUR);

const anyRsvp = fc.record({
  status: fc.constantFrom('going', 'going', 'waitlist', 'pending_payment', 'cancelled'),
  age: anyHours(0, 9 * 24),
});

const anyEvent = fc.record({
  placement: anyPlacement,
  activityType: fc.constantFrom(...TYPES),
  status: rarely(fc.constant('scheduled'), 'cancelled'),
  startsIn: anyHours(-24, 8 * 24),
  capacity: fc.constantFrom(null, 1, 2, 3),
  rsvps: fc.array(anyRsvp, { maxLength: 5 }),
});

const anyGroup = fc.record({
  placement: anyPlacement,
  word: fc.constantFrom('north', 'south'),
  activityTypes: anyTypes,
  visibility: rarely(fc.constant('public'), 'private'),
  memberCount: fc.integer({ min: 1, max: 3 }),
  isSeries: fc.boolean(),
  events: fc.uniqueArray(anyEvent, { maxLength: 4, selector: ({ startsIn }) => startsIn }),
});

const toGroup = ({ placement, word, activityTypes, visibility, memberCount }, n, ownerId, now) => ({
  id: randomUUID(),
  ownerId,
  name: `${word} ${n}`,
  foldedName: `${word} ${n}`,
  description: '',
  activityTypes,
  ...placement,
  city: 'Sample Town',
  visibility,
  currency: 'EUR',
  memberCount,
  createdAt: now,
});

function toEvent({ placement, activityType, status, startsIn, capacity }, group, seriesId, now) {
  const startsAt = addMinutes(now, startsIn);
  return {
    id: randomUUID(),
    groupId: group.id,
    seriesId,
    authorId: group.ownerId,
    title: 'Sample game',
    activityType,
    status,
    capacity,
    rsvpCount: 2,
    startsAt,
    endsAt: addMinutes(startsAt, DAY),
    timeZone: 'UTC',
    utcOffsetMinutes: 0,
    endUtcOffsetMinutes: 0,
    venueLabel: 'Sample Park',
    ...placement,
    rsvpClosesAt: startsAt,
    refundUntil: startsAt,
    handledUntil: now,
    createdAt: now,
    updatedAt: now,
  };
}

const toRsvp = ({ status, age }, place, event, now) => ({
  eventId: event.id,
  groupId: event.groupId,
  personId: randomUUID(),
  guestName: 'Sample Guest',
  status,
  place,
  createdAt: addMinutes(now, -age),
  updatedAt: now,
});

/**
 * Writes hundreds of seeded groups, events and RSVPs straight to the tables, which is quick and
 * allows what the API does not: past times and missing coordinates. Resolves to what it wrote.
 */
export async function plantWorld(server) {
  const [owner, now] = [await server.person(), await server.now()];
  const rows = { groups: [], events: [], rsvps: [] };
  const world = { plantedAt: now, groups: [], events: [] };

  fc.sample(fc.noBias(anyGroup), { seed: 27, numRuns: 300 }).forEach((sampled, n) => {
    const group = toGroup(sampled, n, owner.id, now);
    const seriesId = sampled.isSeries ? randomUUID() : null;
    rows.groups.push(group);
    world.groups.push({ ...group, group });
    for (const planned of sampled.events) {
      const event = toEvent(planned, group, seriesId, now);
      const rsvps = planned.rsvps.map((rsvp, place) => toRsvp(rsvp, place, event, now));
      rows.events.push(event);
      rows.rsvps.push(...rsvps);
      world.events.push({ ...event, activityTypes: [event.activityType], group, rsvps });
    }
  });

  for (const [table, records] of Object.entries(rows)) {
    await server.db.run(insert(table, Object.keys(records[0]), records));
  }
  return world;
}
