import fc from 'fast-check';

export const MODEL_PEOPLE = 7;
export const MODEL_MAX_PLUS_ONES = 2;

const person = fc.nat(MODEL_PEOPLE - 1);
const plusOnes = fc.option(fc.nat(MODEL_MAX_PLUS_ONES + 1), { nil: undefined, freq: 2 });
const step = (weight, type, fields) => ({
  weight,
  arbitrary: fc.record({ type: fc.constant(type), ...fields }),
});

export const anyCapacity = fc.option(fc.integer({ min: 1, max: 6 }), { freq: 12 });

/** Steps on a free event. Cut-offs fall between the hours by which the clock moves. */
export const anySteps = (maxLength) =>
  fc.array(
    fc.oneof(
      step(10, 'rsvp', {
        person,
        plusOnes,
        cutOffHours: fc.constantFrom(undefined, undefined, 0.5, 1.5, null),
      }),
      step(4, 'cancel', { person }),
      step(2, 'add', { person, plusOnes }),
      step(2, 'remove', { person }),
      step(2, 'front', { person }),
      step(2, 'capacity', { capacity: anyCapacity }),
      step(1, 'hour', {}),
    ),
    { minLength: 10, maxLength, size: 'max' },
  );

/** The queue as an organizer would keep it on paper, for the real one to be compared with. */
export class QueueModel {
  going = [];
  waiting = [];
  promotions = Array(MODEL_PEOPLE).fill(0);
  hours = 0;

  constructor(capacity) {
    this.capacity = capacity;
  }

  get taken() {
    return this.going.reduce((sum, entry) => sum + 1 + entry.plusOnes, 0);
  }

  #fits = (spots) => this.capacity === null || this.taken + spots <= this.capacity;
  #allows = (guests) => guests <= MODEL_MAX_PLUS_ONES && guests < (this.capacity ?? Infinity);
  #find = (who) => [...this.going, ...this.waiting].find((entry) => entry.person === who);

  #drop(test) {
    this.going = this.going.filter((entry) => !test(entry));
    this.waiting = this.waiting.filter((entry) => !test(entry));
  }

  #arrive(entry) {
    if (!this.#allows(entry.plusOnes)) return false;
    (this.#fits(1 + entry.plusOnes) ? this.going : this.waiting).push(entry);
    return true;
  }

  #rsvp({ person, plusOnes, cutOffHours }) {
    const entry = this.#find(person);
    const cutOff = cutOffHours && this.hours + cutOffHours;
    if (!entry) return this.#arrive({ person, plusOnes: plusOnes ?? 0, cutOff });
    const growth = (plusOnes ?? entry.plusOnes) - entry.plusOnes;
    const hasRoom =
      !this.going.includes(entry) || (this.waiting.length === 0 && this.#fits(growth));
    if (growth > 0 && !(this.#allows(plusOnes) && hasRoom)) return false;
    entry.plusOnes += growth;
    if (cutOff !== undefined) entry.cutOff = cutOff;
    return true;
  }

  #change({ type, person, ...fields }) {
    const entry = this.#find(person);
    if (type === 'rsvp') return this.#rsvp({ person, ...fields });
    if (type === 'add')
      return Boolean(entry) || this.#arrive({ person, plusOnes: fields.plusOnes ?? 0 });
    if (type === 'front') {
      if (!this.waiting.includes(entry)) return false;
      this.waiting = [entry, ...this.waiting.filter((other) => other !== entry)];
    }
    if (type === 'cancel' || type === 'remove') this.#drop((other) => other === entry);
    if (type === 'capacity') this.capacity = fields.capacity;
    if (type === 'hour') {
      this.hours++;
      this.#drop(
        (other) => this.waiting.includes(other) && other.cutOff && other.cutOff < this.hours,
      );
    }
    return true;
  }

  /** Applies a step, and returns whether it is accepted. */
  apply(nextStep) {
    const accepted = this.#change(nextStep);
    for (const entry of this.waiting) {
      if (!this.#fits(1 + entry.plusOnes)) continue;
      this.waiting = this.waiting.filter((other) => other !== entry);
      this.going.push(entry);
      this.promotions[entry.person]++;
    }
    return accepted;
  }

  /** Everyone as [person, status, plusOnes, position], going first. */
  roster() {
    return [
      ...this.going.map((entry) => [entry.person, 'going', entry.plusOnes, null]),
      ...this.waiting.map((entry, index) => [entry.person, 'waitlist', entry.plusOnes, index + 1]),
    ];
  }
}
