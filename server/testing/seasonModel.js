// A club's season as someone would keep it on paper. It shares no code with the server.

const size = (entry) => 1 + entry.plusOnes;
const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

/** One date. Its `phase` is 'early', 'late' (the last 24 hours) or 'started'. */
export class PaperDate {
  phase = 'early';
  isOff = false;
  owedPerSpot = 0;
  entries = new Map();
  line = [];

  constructor({ id, capacity, startsAt }, fee) {
    Object.assign(this, { id, capacity, fee, startsAt });
  }

  of(person) {
    if (!this.entries.has(person)) this.entries.set(person, { person, state: 'out', plusOnes: 0 });
    return this.entries.get(person);
  }

  get going() {
    return [...this.entries.values()].filter(({ state }) => state === 'going');
  }

  get taken() {
    return sum(this.going.map(size));
  }

  fits = (entry) => this.taken + size(entry) <= this.capacity;

  #seat(entry) {
    this.line = this.line.filter((other) => other !== entry);
    Object.assign(entry, { state: 'going', hadSpot: true });
  }

  #moveLine() {
    if (this.phase === 'started') return;
    for (const entry of this.line) {
      if (!this.fits(entry)) continue;
      this.#seat(entry);
      entry.mayPass = this.phase === 'late';
    }
  }

  #begin(entry, plusOnes, answered) {
    Object.assign(entry, { plusOnes, answered, mayPass: false, waitedLate: false, gaveWay: false });
  }

  join(person, plusOnes, { byOrganizer } = {}) {
    const entry = this.of(person);
    if (entry.state !== 'out') {
      if (!byOrganizer) Object.assign(entry, { plusOnes, answered: true });
      return this.#moveLine();
    }
    this.#begin(entry, plusOnes, !byOrganizer);
    if (this.fits(entry)) return this.#seat(entry);
    entry.state = 'waiting';
    this.line.push(entry);
  }

  walkUp(person, plusOnes, inPlaceOf) {
    const entry = this.of(person);
    if (entry.state === 'going') return;
    if (entry.state === 'out') this.#begin(entry, plusOnes, true);
    if (!this.fits(entry)) Object.assign(this.of(inPlaceOf), { state: 'out', gaveWay: true });
    this.#seat(entry);
    entry.here = true;
  }

  leave(person, { byOrganizer } = {}) {
    const entry = this.of(person);
    if (entry.state === 'waiting') entry.waitedLate = this.phase !== 'early';
    if (entry.state === 'going' && !byOrganizer) {
      if (entry.mayPass) entry.passed = true;
      else entry.droppedLate = this.phase === 'late';
    }
    entry.state = 'out';
    this.line = this.line.filter((other) => other !== entry);
    this.#moveLine();
  }

  start(clubTakesDues) {
    this.phase = 'started';
    this.owedPerSpot = clubTakesDues ? (this.fee ?? 0) : 0;
    for (const entry of this.going) entry.startedWithSpot = true;
  }

  owedBy(person) {
    const entry = this.of(person);
    const owes = entry.state === 'going' && (entry.answered || entry.here);
    return owes && !this.isOff && !entry.paid && !entry.waived ? this.owedPerSpot * size(entry) : 0;
  }

  paidWithoutPlaying(person) {
    const { paid, state } = this.of(person);
    const isOut = state === 'out' || (state === 'waiting' && this.phase === 'started');
    return Boolean(paid) && (this.isOff || isOut);
  }

  outcomeOf(person) {
    if (this.isOff || this.phase !== 'started') return null;
    const entry = this.of(person);
    const registerTaken = this.going.filter(({ here }) => here).length >= this.going.length / 2;
    if (entry.state === 'going') return registerTaken && !entry.here ? 'noShows' : 'played';
    if (entry.gaveWay) return 'noShows';
    if (entry.droppedLate) return 'lateDrops';
    if (entry.startedWithSpot) return null;
    const waitedInVain = !entry.hadSpot && (entry.state === 'waiting' || entry.waitedLate);
    return entry.passed || waitedInVain ? 'missedOut' : null;
  }
}

export const balanceOnPaper = (dates, person) => sum(dates.map((date) => date.owedBy(person)));

export function attendanceOnPaper(dates, person) {
  const counts = { played: 0, noShows: 0, lateDrops: 0, missedOut: 0 };
  for (const outcome of dates.map((date) => date.outcomeOf(person))) if (outcome) counts[outcome]++;
  return counts;
}
