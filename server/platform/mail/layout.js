import Mustache from 'mustache';
import { PRODUCT_NAME } from '#core/product.js';

const BUTTON =
  'display:inline-block;margin:0 8px 8px 0;padding:12px 24px;border:1px solid;border-radius:24px;color:#fff;font-weight:700;text-decoration:none';

const HTML = `<!doctype html>
<html lang="en"><head><meta name="viewport" content="width=device-width, initial-scale=1"><title>{{subject}}</title></head>
<body style="margin:0;padding:20px;background:#201925;color:#fff;font:16px/1.5 system-ui,sans-serif">
<div style="max-width:520px;margin:auto;padding:24px;border-radius:20px;background:#2A1E30">
<p style="margin:0;color:#D453EC;font-weight:700">{{product}}</p>
<h1 style="font-size:20px">{{subject}}</h1>
{{#sections}}
<p style="white-space:pre-line">{{text}}</p>
<div>{{#link}}<a href="{{url}}" style="${BUTTON};border-color:#9333EA;background:#9333EA">{{label}}</a>{{/link}}
{{#otherButtons}}<a href="{{url}}" style="${BUTTON};border-color:#B8A5C4">{{label}}</a>{{/otherButtons}}</div>
{{#smallLinks}}<div><a href="{{url}}" style="display:inline-block;padding:10px 0;color:#D453EC">{{label}}</a></div>{{/smallLinks}}
{{/sections}}
{{#footnote}}<p style="font-size:13px;color:#B8A5C4">{{.}}</p>{{/footnote}}
{{#unsubscribeUrl}}<p style="font-size:13px"><a href="{{.}}" style="color:#B8A5C4">Unsubscribe</a></p>{{/unsubscribeUrl}}
</div></body></html>`;

/**
 * A message for the mailer, as text and HTML. A section is `{ text, link?, otherButtons?,
 * smallLinks? }`, where `link` is its main button, and each link is `{ label, url }`.
 * `unsubscribeUrl` must also accept a POST, which is how mail programs unsubscribe in one click.
 */
export function composeMail({ to, subject, sections, footnote, unsubscribeUrl }) {
  const paragraphs = sections.map(({ text, link, otherButtons = [], smallLinks = [] }) => {
    const links = [link, ...otherButtons, ...smallLinks].filter(Boolean);
    return [text, ...links.map(({ label, url }) => `${label}: ${url}`)].join('\n');
  });
  if (footnote) paragraphs.push(footnote);
  if (unsubscribeUrl) paragraphs.push(`Unsubscribe: ${unsubscribeUrl}`);
  return {
    to,
    subject,
    text: paragraphs.join('\n\n'),
    html: Mustache.render(HTML, {
      product: PRODUCT_NAME,
      subject,
      sections,
      footnote,
      unsubscribeUrl,
    }),
    headers: unsubscribeUrl && {
      'List-Unsubscribe': `<${unsubscribeUrl}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
  };
}
