import Mustache from 'mustache';
import { PRODUCT_NAME } from '#core/product.js';

const HTML = `<!doctype html>
<html lang="en"><body style="margin:0;padding:20px;background:#201925;color:#fff;font:16px/1.5 system-ui,sans-serif">
<div style="max-width:520px;margin:auto;padding:24px;border-radius:20px;background:#2A1E30">
<p style="margin:0;color:#D453EC;font-weight:700">{{product}}</p>
<h1 style="font-size:20px">{{subject}}</h1>
{{#sections}}
<p style="white-space:pre-line">{{text}}</p>
{{#link}}<p><a href="{{url}}" style="display:inline-block;padding:12px 24px;border-radius:24px;background:#9333EA;color:#fff;font-weight:700;text-decoration:none">{{label}}</a></p>{{/link}}
{{/sections}}
{{#unsubscribeUrl}}<p style="font-size:13px"><a href="{{.}}" style="color:#B8A5C4">Unsubscribe</a></p>{{/unsubscribeUrl}}
</div></body></html>`;

/**
 * A message for the mailer, as text and HTML. A section is `{ text, link?: { label, url } }`.
 * `unsubscribeUrl` must also accept a POST, which is how mail programs unsubscribe in one click.
 */
export function composeMail({ to, subject, sections, unsubscribeUrl }) {
  const paragraphs = sections.map(({ text, link }) =>
    link ? `${text}\n${link.label}: ${link.url}` : text,
  );
  if (unsubscribeUrl) paragraphs.push(`Unsubscribe: ${unsubscribeUrl}`);
  return {
    to,
    subject,
    text: paragraphs.join('\n\n'),
    html: Mustache.render(HTML, { product: PRODUCT_NAME, subject, sections, unsubscribeUrl }),
    headers: unsubscribeUrl && {
      'List-Unsubscribe': `<${unsubscribeUrl}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
  };
}
