import { firstIndex, loadCities, loadIndexes, textAt, toPlace } from './cities.js';
import { placeKey, spellings } from './names.js';

// A town ranks by its population times how well it matches, so that "Par" lists Paris first,
// and "York" lists York before New York.
const WEIGHTS = { wholeName: 100, firstWords: 20, firstLetters: 1, laterWord: 0.2 };
// Other names count for less, and a few letters would match thousands of them.
const OTHER_NAME = { whole: 20, firstLetters: 0.05, fewestLetters: 4 };
const SMALLEST_TOWN = 1000;
const GUESSED_REGION = 0.5;
const SPACE = ' '.charCodeAt(0);

function weighEnding({ bytes, starts, isWhole }, index, typedBytes) {
  if (!isWhole[index]) return WEIGHTS.laterWord;
  const end = starts[index] + typedBytes;
  if (end === starts[index + 1]) return WEIGHTS.wholeName;
  return bytes[end] === SPACE ? WEIGHTS.firstWords : WEIGHTS.firstLetters;
}

const weighOtherName = ({ starts }, index, typedBytes) =>
  starts[index] + typedBytes === starts[index + 1] ? OTHER_NAME.whole : OTHER_NAME.firstLetters;

/** Every way to read the words as a town's name followed by its region or country. */
function* readings(words) {
  for (let length = words.length; length > 0; length--) {
    const typed = words.slice(0, length).join(' ');
    const regionWords = words.slice(length).map((word) => ` ${word}`);
    for (const name of spellings(typed)) yield { name, regionWords };
  }
}

/** Keeps the `limit` best cities of those added, each at its best rank. */
function createShortlist(limit) {
  let best = [];
  return {
    add(city, rank) {
      if (best.length === limit && rank <= best.at(-1).rank) return;
      if (best.some((other) => other.city === city && other.rank >= rank)) return;
      best = [...best.filter((other) => other.city !== city), { city, rank }]
        .sort((a, b) => b.rank - a.rank)
        .slice(0, limit);
    },
    cities: () => best.map(({ city }) => city),
  };
}

/** Towns for text such as "lon", "Zurich" or "Portland, Maine", best match first. */
export async function searchPlaces({ q, limit }) {
  const [cities, { endings, otherNames }] = await Promise.all([loadCities(), loadIndexes()]);
  const shortlist = createShortlist(limit);
  // A label that is typed back may say what its town is near.
  const words = placeKey(q.replace(/\(near .*\)/, '')).match(/\S+/g) ?? [];

  /** Shortlists the towns of the sorted `texts` that are the reading's name, or with `asPrefix` begin so. */
  function addMatches(texts, weigh, { name, regionWords }, asPrefix) {
    const from = (text) => firstIndex(texts.city.length, (at) => textAt(texts, at) >= text);
    const confidence = regionWords.length > 0 ? GUESSED_REGION : 1;
    const typedBytes = Buffer.byteLength(name);
    const end = from(name + (asPrefix ? '\uffff' : '\0'));
    for (let index = from(name); index < end; index++) {
      const city = texts.city[index];
      const region = cities.regions[cities.region[city]];
      if (!regionWords.every((word) => region.words.includes(word))) continue;
      const size = cities.population[city] + SMALLEST_TOWN;
      shortlist.add(city, size * weigh(texts, index, typedBytes) * confidence);
    }
  }

  for (const reading of readings(words)) {
    addMatches(endings, weighEnding, reading, true);
    addMatches(
      otherNames,
      weighOtherName,
      reading,
      reading.name.length >= OTHER_NAME.fewestLetters,
    );
  }
  return shortlist.cities().map((city) => toPlace(cities, city));
}
