import escapeHtml from 'escape-html';
import { LINK_SCHEME, PRODUCT_NAME } from '#core/product.js';
import { PICTURE_PATH } from './picture.js';
import { findPreview } from './previews.js';

const UNDISCLOSED = { title: PRODUCT_NAME, summary: 'Open the link to take a look.' };

const meta = ([property, content]) =>
  `<meta property="${property}" content="${escapeHtml(content)}" />`;

/** The title and the tags from which chat apps make a link's preview. */
export async function shareHead(ctx, kind, key) {
  const { publicUrl, appLinks } = ctx.config;
  const preview = await findPreview(ctx, kind, key);
  const { title, summary, coverUrl } = preview ?? UNDISCLOSED;
  const path = `${kind}/${encodeURIComponent(key)}`;
  const inApp = `${LINK_SCHEME}://${path}`;
  const tags = {
    'og:type': 'website',
    'og:site_name': PRODUCT_NAME,
    'og:title': title,
    'og:description': summary,
    'og:url': `${publicUrl}/${path}`,
    'og:image': publicUrl + (coverUrl ?? PICTURE_PATH),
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
