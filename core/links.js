// What a sentence, a bracket or a quote leaves on a link, as typed or as a browser encodes it.
const TRAILING = /(?<=[\w-])(?:[.,;:!?)\]>"'*’”…]|%(?:22|27|29|3E|5D)|%E2%80%(?:99|9D|A6)){1,5}$/i;

/** One of our links or paths without the punctuation that followed it. None of ours ends in any. */
export const trimLink = (link) => link.replace(TRAILING, '');
