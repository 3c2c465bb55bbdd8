import { CAST } from './queueSteps.js';

const spotsOf = (entry) => 1 + entry.plusOnes;

/** The queue as an organizer would keep it on paper, for the real one to be compared with. */
export class QueueModel {
  going = [];
  waiting = [];
  asking = [];
  declined = new Set();
  here = new Set();
  everOn = new Set();
  promotions = CAST.map(() => 0);
  results = CAST.map(() => 0);
  hours = 0;

  constructor(date) {
    Object.assign(this, date);
  }

  get taken() {
    return this.going.reduce((sum, entry) => sum + spotsOf(entry), 0);
  }

  get #started() {
    return this.hours > this.startsHours;
  }

  get #open() {
    return !this.#started && this.hours > (this.opensHours ?? -1);
  }

  #fits = (spots) => this.capacity === null || this.taken + spots <= this.capacity;
  #allows = (guests) => guests <= this.maxPlusOnes && guests < (this.capacity ?? Infinity);
  #find = (who) => [...this.going, ...this.waiting, ...this.asking].find((e) => e.person === who);
  #inAudience = (who) =>
    ({ anyone: true, members: CAST[who].isMember, paid_members: CAST[who].isPaidMember })[
      this.audience
    ];

  #drop(person) {
    for (const list of ['going', 'waiting', 'asking']) {
      this[list] = this[list].filter((entry) => entry.person !== person);
    }
    return true;
  }

  #put(list, entry) {
    this.#drop(entry.person);
    this[list].push(entry);
    this.declined.delete(entry.person);
    this.everOn.add(entry.person);
    return true;
  }

  #arrive = (entry) =>
    this.#allows(entry.plusOnes) &&
    this.#put(this.#fits(spotsOf(entry)) ? 'going' : 'waiting', entry);

  #signUp(entry) {
    const { isMember, isRegular } = CAST[entry.person];
    if (this.#started || !this.#inAudience(entry.person)) return false;
    if (this.#open) return this.#arrive(entry);
    const mayAsk = isMember && (this.admission === 'turns' || isRegular);
    return mayAsk && entry.plusOnes === 0 && this.#put('asking', entry);
  }

  #mayResize(entry, growth) {
    if (growth <= 0) return growth === 0 || !this.#started;
    const hasRoom =
      !this.going.includes(entry) || (this.waiting.length === 0 && this.#fits(growth));
    return this.#open && this.#allows(entry.plusOnes + growth) && hasRoom;
  }

  #letIn(entry, inPlaceOf) {
    const free = Math.max((this.capacity ?? Infinity) - this.taken, 0);
    if (spotsOf(entry) > free) {
      const noShow = this.going.find(({ person }) => person === inPlaceOf);
      if (!noShow || this.here.has(inPlaceOf) || spotsOf(entry) > free + spotsOf(noShow)) {
        return false;
      }
      this.#drop(inPlaceOf);
    }
    this.here.add(entry.person);
    return this.#put('going', entry);
  }

  #giveOutSpots(lots) {
    const claim = ({ person }) => (CAST[person].isRegular ? 0 : 100) + (lots[person] ?? 0);
    for (const entry of this.asking.toSorted((a, b) => claim(a) - claim(b))) {
      this.results[entry.person]++;
      if (this.#inAudience(entry.person)) this.#arrive(entry);
      else this.#drop(entry.person);
    }
  }

  // By type: does the step, given the person's entry if they have one, and says if it is accepted.
  #steps = {
    rsvp: ({ person, plusOnes, cutOffHours }, entry) => {
      const cutOff = cutOffHours && this.hours + cutOffHours;
      if (cutOff > this.startsHours) return false;
      if (!entry) return this.#signUp({ person, plusOnes: plusOnes ?? 0, cutOff });
      const growth = (plusOnes ?? entry.plusOnes) - entry.plusOnes;
      if (!this.#mayResize(entry, growth)) return false;
      entry.plusOnes += growth;
      if (cutOff !== undefined) entry.cutOff = cutOff;
      return true;
    },
    cancel: (step, entry) => !entry || this.#steps.decline(step, entry),
    decline: ({ person }) => {
      if (this.declined.has(person)) return true;
      if (this.#started || !(CAST[person].isMember || this.everOn.has(person))) return false;
      this.declined.add(person);
      return this.#drop(person);
    },
    add: ({ person, plusOnes = 0, inPlaceOf }, entry) => {
      if (this.going.includes(entry)) return true;
      if (this.waiting.includes(entry)) return !this.#started || this.#letIn(entry, inPlaceOf);
      if (!this.#started) return this.#arrive({ person, plusOnes });
      return this.#allows(plusOnes) && this.#letIn({ person, plusOnes }, inPlaceOf);
    },
    admit: ({ inPlaceOf }, entry) =>
      this.going.includes(entry) ||
      (this.#started && this.waiting.includes(entry) && this.#letIn(entry, inPlaceOf)),
    here: ({ person }) => this.everOn.has(person) && Boolean(this.here.add(person)),
    remove: ({ person }) => this.#drop(person),
    front: (_, entry) => {
      if (!this.waiting.includes(entry)) return false;
      this.waiting = [entry, ...this.waiting.filter((other) => other !== entry)];
      return true;
    },
    capacity: ({ capacity }) => {
      if (capacity === null && this.admission === 'turns') return false;
      this.capacity = capacity;
      return true;
    },
    audience: ({ audience }) => Boolean((this.audience = audience)),
    hour: ({ lots }) => {
      this.hours++;
      if (this.#open) this.#giveOutSpots(lots);
      for (const { person, cutOff } of this.waiting) {
        if (cutOff && cutOff < this.hours) this.#drop(person) && this.declined.add(person);
      }
      return true;
    },
  };

  /** Applies a step, and returns whether it is accepted. `lots` are by person, each under 100. */
  apply(step, lots) {
    const accepted = this.#steps[step.type]({ ...step, lots }, this.#find(step.person));
    for (const entry of this.#started ? [] : this.waiting) {
      if (!this.#fits(spotsOf(entry))) continue;
      this.#put('going', entry);
      this.promotions[entry.person]++;
    }
    return accepted;
  }

  /** Everyone as [person, status, plusOnes, position], in the order of a roster. */
  roster() {
    return [
      ...this.going.map((entry) => [entry.person, 'going', entry.plusOnes, null]),
      ...this.waiting.map((entry, index) => [entry.person, 'waitlist', entry.plusOnes, index + 1]),
      ...this.asking.map((entry) => [entry.person, 'asked', 0, null]),
    ];
  }
}
