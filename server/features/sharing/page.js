import { pageBody } from './pageBody.js';
import { pageHead } from './pageHead.js';
import { findPreview } from './previews.js';

/** Resolves to a function that turns the web app's page into that of a share link. */
export async function linkPage(ctx, kind, key) {
  const link = { kind, key, preview: await findPreview(ctx, kind, key) };
  // Functions, since a replacement string would give "$&" in a title a meaning.
  return (html) =>
    html
      // Its screen is in the first script, and a browser would hold the summary back for fonts.
      .replace(
        link.preview ? /<link rel="preload".*?>/g : /<link rel="preload" as="script".*?>/,
        '',
      )
      .replace('<div id="root">', (root) => pageBody(ctx.config, link) + root)
      .replace(/<title>.*?<\/title>/s, () => pageHead(ctx.config, link));
}
