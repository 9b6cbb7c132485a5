import escapeHtml from 'escape-html';
import { compile } from 'html-to-text';

const MARKUP = /<[a-z!/]|&#?\w+;/i;
const BLOCK_TAG = /<(?:p|div|br|li|tr|h\d)\b/i;
const AS_TYPED = 'white-space:pre-wrap';

const toText = compile({
  wordwrap: false,
  limits: { maxDepth: 200 },
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'ul', options: { itemPrefix: '• ' } },
    { selector: 'tr', format: 'block', options: { leadingLineBreaks: 1, trailingLineBreaks: 1 } },
    { selector: `div[style="${AS_TYPED}"]`, format: 'pre' },
    ...['td', 'th'].map((selector) => ({
      selector,
      format: 'inlineSurround',
      options: { suffix: ' ' },
    })),
    ...['img', 'hr', 'iframe', 'script', 'style'].map((selector) => ({ selector, format: 'skip' })),
    ...[1, 2, 3, 4, 5, 6].map((level) => ({
      selector: `h${level}`,
      options: { uppercase: false },
    })),
  ],
});

/** Readable text from a description that may be HTML. @param {string} html */
export function fromHtml(html) {
  if (!MARKUP.test(html)) return html;
  if (html.startsWith(`<div style="${AS_TYPED}">`)) return toText(html).trim();
  // With no paragraphs of its own, its line breaks are the layout.
  return toText(BLOCK_TAG.test(html) ? html : html.replaceAll('\n', '<br>'))
    .replaceAll('\u00a0', ' ')
    .replace(/ +/g, ' ')
    .replaceAll(' \n', '\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

/** HTML that looks like the text, and that `fromHtml` reads back exactly. @param {string} text */
export const toHtml = (text) =>
  /[<&\r\n]/.test(text)
    ? `<div style="${AS_TYPED}">${escapeHtml(text).replaceAll('\r', '&#13;')}</div>`
    : text;
