/** @import { PickList } from '../../rules/shapes/fulfilment.js' */
/** @import { Order, OrderLine } from '../../rules/shapes/order.js' */
/** @import { StoreSettings } from '../../rules/shapes/store.js' */
import escapeHtml from 'escape-html';
import { addressLines } from '../../rules/address.js';
import { isPlaceholderLabel } from '../../rules/variantChoice.js';
import { counted } from '../../rules/wording.js';

/** @typedef {{ markup: string }} Html */
/** @typedef {string | number | false | null | undefined | Html | Html[]} Part */

/** @type {(part: Part) => string} */
function markupOf(part) {
  if (Array.isArray(part)) return part.map(markupOf).join('');
  if (typeof part === 'object') return part?.markup ?? '';
  return part === false || part === undefined ? '' : escapeHtml(String(part));
}

/**
 * Escapes every value put into it, but for what it made itself.
 * @type {(strings: TemplateStringsArray, ...parts: Part[]) => Html}
 */
const escaped = (strings, ...parts) => ({
  markup: String.raw({ raw: strings }, ...parts.map(markupOf)),
});

const STYLE = `
  @page { margin: 0.6in }
  body { margin: 0; font: 11pt/1.4 system-ui, sans-serif; color: #000; overflow-wrap: anywhere }
  section + section { break-before: page }
  header { display: flex; justify-content: space-between; gap: 24pt; padding-bottom: 12pt; border-bottom: 1.5pt dashed }
  header > :last-child:not(:first-child) { flex: none; text-align: right }
  h1, h2 { margin: 0; font: bold 20pt/1.2 Georgia, serif }
  h3, th { margin: 16pt 0 0; font-size: 8pt; letter-spacing: 0.08em; text-transform: uppercase }
  p { margin: 2pt 0; white-space: pre-line }
  table { width: 100%; margin: 16pt 0; border-collapse: collapse }
  tr { break-inside: avoid }
  th, td { padding: 6pt 12pt 6pt 0; border-bottom: 0.5pt solid #999; text-align: left; vertical-align: top }
  td:nth-child(-n + 2) { width: 1%; font-weight: bold; white-space: nowrap }
  th { white-space: nowrap }
  .address { font-size: 14pt }
  .ground { padding: 0 4pt; border: 1.5pt solid; font-size: 8pt; white-space: nowrap }
  .warning { margin-top: 16pt; padding: 8pt; border: 3pt solid; font-weight: bold; text-align: center }`;

/** @type {(title: string, body: Part) => string} */
const page = (title, body) =>
  escaped`<!doctype html><html lang="en"><meta charset="utf-8"><title>${title}</title>
    <style>${{ markup: STYLE }}</style><body>${body}</body></html>`.markup;

/** @param {Pick<OrderLine, 'qty' | 'title' | 'label' | 'sku' | 'groundOnly'>[]} lines */
const linesTable = (lines) => escaped`
  <table>
    <thead><tr><td></td><th>Qty</th><th>Item</th><th>SKU</th></tr></thead>
    <tbody>${lines.map(
      ({ qty, title, label, sku, groundOnly }) => escaped`
      <tr>
        <td>☐</td>
        <td>${qty}</td>
        <td>${title} ${groundOnly && escaped`<b class="ground">GROUND ONLY</b>`}<br>${!isPlaceholderLabel(label) && label}</td>
        <td>${sku}</td>
      </tr>`,
    )}</tbody>
  </table>`;

/**
 * One page an order, without prices, as a parcel may be a gift.
 * @type {(orders: Order[], store: StoreSettings) => string}
 */
export function packingSlipsHtml(orders, store) {
  const day = new Intl.DateTimeFormat('en-US', { dateStyle: 'long', timeZone: store.timeZone });
  const contact = [store.contactEmail, store.contactPhone].filter(Boolean).join(' · ');
  const slips = orders.map(({ number, createdAt, addressSnapshot, lines, isTest }) => {
    const address = addressLines(addressSnapshot).join('\n');
    return escaped`
      <section>
        <header>
          <div><h1>${store.name}</h1><p>${store.returnAddress}</p></div>
          <div><h2>Order ${number}</h2><p>${day.format(new Date(createdAt))}</p></div>
        </header>
        ${isTest && escaped`<p class="warning">Test order: no money was taken</p>`}
        ${lines.some((line) => line.groundOnly) && escaped`<p class="warning">Holds ground-only goods. Do not ship by air.</p>`}
        <h3>Ship to</h3>
        <p class="address">${address}</p>
        ${linesTable(lines)}
        <p><b>Thank you, and happy making!</b></p>
        <p>${contact}</p>
      </section>`;
  });
  return page('Packing slips', slips);
}

/** @type {(items: PickList['items'], orderCount: number) => string} */
export const pickListHtml = (items, orderCount) =>
  page(
    'Pick list',
    escaped`<header><h1>Pick list</h1><p>${counted(orderCount, 'order')}</p></header>${linesTable(items)}`,
  );
