import { LinkifyIt } from 'linkify-it';

const linkify = new LinkifyIt({ fuzzyLink: true });

// Without "www.", a missed space after a full stop would make an address of "at seven.be there".
const WEB = /^(https?:\/\/|www\.)/i;

/** The web addresses in a text, each with its `index`, `lastIndex`, `raw` text and `url`. */
export const webAddressesIn = (text) =>
  (linkify.match(text) ?? []).filter(({ raw, url }) => WEB.test(raw) && WEB.test(url));
