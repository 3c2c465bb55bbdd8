import escapeHtml from 'escape-html';
import { LINK_SCHEME, PRODUCT_NAME } from '#core/product.js';
import { PICTURE_PATH } from './picture.js';

const UNDISCLOSED = { title: PRODUCT_NAME, description: 'Open the link to take a look.' };

// Chat apps show about this much, and the facts come first.
const DESCRIPTION_LENGTH = 200;

function inOneLine({ when, spots, where, groupName, groupFacts = [], description }) {
  const parts = [when, spots, where, groupName, ...groupFacts, description].filter(Boolean);
  const letters = [...parts.join(' · ').replace(/\s+/g, ' ')];
  if (letters.length <= DESCRIPTION_LENGTH) return letters.join('');
  return `${letters.slice(0, DESCRIPTION_LENGTH - 1).join('')}…`;
}

const meta = ([property, content]) =>
  `<meta property="${property}" content="${escapeHtml(content)}" />`;

/** The title and the tags from which chat apps make a link's preview. */
export function pageHead({ publicUrl, appLinks }, { kind, key, preview }) {
  const shown = preview ?? UNDISCLOSED;
  const title = shown.isInvite ? `Join ${shown.title}` : shown.title;
  const path = `${kind}/${encodeURIComponent(key)}`;
  const inApp = `${LINK_SCHEME}://${path}`;
  const tags = {
    'og:type': 'website',
    'og:site_name': PRODUCT_NAME,
    'og:title': title,
    'og:description': inOneLine(shown),
    'og:url': `${publicUrl}/${path}`,
    'og:image': publicUrl + (shown.coverUrl ?? PICTURE_PATH),
    'twitter:card': 'summary_large_image',
    'al:ios:url': appLinks?.appleAppId && inApp,
    'al:android:url': appLinks?.androidPackage && inApp,
    'al:android:package': appLinks?.androidPackage,
  };
  // An invite's address is its secret, so it stays out of search engines even for a public group.
  const isIndexed = preview && kind !== 'invite';
  return [
    `<title>${escapeHtml(title)}</title>`,
    ...Object.entries(tags)
      .filter(([, content]) => content)
      .map(meta),
    isIndexed ? '' : '<meta name="robots" content="noindex" />',
  ].join('\n');
}
