import fc from 'fast-check';

/** The people of a property test, by number. The last is no member. */
export const CAST = [
  { isMember: true, isPaidMember: true, isRegular: true },
  { isMember: true, isPaidMember: false, isRegular: true },
  { isMember: true, isPaidMember: true, isRegular: false },
  { isMember: true, isPaidMember: true, isRegular: false },
  { isMember: true, isPaidMember: false, isRegular: false },
  { isMember: true, isPaidMember: false, isRegular: false },
  { isMember: false, isPaidMember: false, isRegular: false },
];

const MAX_PLUS_ONES = 2;

export const anyPerson = fc.nat(CAST.length - 1);
const member = fc.nat(CAST.length - 2);
const plusOnes = fc.option(fc.nat(MAX_PLUS_ONES + 1), { nil: undefined, freq: 2 });
const capacity = fc.option(fc.integer({ min: 1, max: 6 }), { freq: 12 });
const audience = fc.constantFrom('anyone', 'anyone', 'members', 'paid_members');
const inPlaceOf = fc.option(anyPerson, { nil: undefined });
const step = (weight, type, fields) => ({
  weight,
  arbitrary: fc.record({ type: fc.constant(type), ...fields }),
});

// The clock moves by whole hours. Openings, starts and cut-offs each fall apart between them.

/** A free date: its settings, and the hours until it opens (if it does later) and starts. */
export const anyDate = fc
  .record({
    capacity,
    audience,
    admission: fc.constantFrom('first_come', 'first_come', 'turns'),
    opensHours: fc.constantFrom(null, null, 0.25, 1.25),
    startsHours: fc.constantFrom(2.25, 3.25, 200.25),
  })
  .map((date) =>
    date.admission === 'turns'
      ? { ...date, capacity: date.capacity ?? 2, opensHours: 1.25, maxPlusOnes: 0 }
      : { ...date, maxPlusOnes: MAX_PLUS_ONES },
  );

export const anySteps = (maxLength) =>
  fc.array(
    fc.oneof(
      step(6, 'rsvp', { person: anyPerson }),
      step(8, 'rsvp', {
        person: anyPerson,
        plusOnes,
        cutOffHours: fc.constantFrom(undefined, undefined, 0.5, 1.5, null),
      }),
      step(3, 'cancel', { person: anyPerson }),
      step(2, 'decline', { person: anyPerson }),
      step(3, 'add', { person: member, plusOnes, inPlaceOf }),
      step(3, 'admit', { person: anyPerson, inPlaceOf }),
      step(1, 'here', { person: anyPerson }),
      step(2, 'remove', { person: anyPerson }),
      step(2, 'front', { person: anyPerson }),
      step(2, 'capacity', { capacity }),
      step(1, 'audience', { audience }),
      step(4, 'hour', {}),
    ),
    { minLength: 15, maxLength, size: 'max' },
  );
