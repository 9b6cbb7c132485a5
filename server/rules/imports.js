/** @import { Findings, ImageCopy, ImportReport } from './shapes/imports.js' */
import { stockCountFault } from './catalog.js';
import { check } from './fields.js';
import { counted } from './wording.js';

export const importRules = {
  untrackedStock: check(
    (/** @type {string} */ typed) =>
      typed.trim() !== '' && stockCountFault(/^\d+$/.test(typed.trim()) ? Number(typed) : null),
  ),
};

/** @param {ImportReport} report */
export const countsLine = (report) =>
  `${counted(report.productsAdded, 'product')} added, ${counted(report.productsChanged, 'changed', 'changed')}, ${counted(report.productsUnchanged, 'unchanged', 'unchanged')}. ` +
  `${counted(report.variantsAdded, 'variant')} added, ${counted(report.variantsChanged, 'changed', 'changed')}.`;

/** @param {ImportReport} report */
export const uncountedLine = ({ uncounted, startingStock }) =>
  `${counted(uncounted, 'variant has', 'variants have')} no stock count in the file. ` +
  (startingStock
    ? `Starting stock: ${counted(startingStock, 'unit')} each.`
    : 'With no starting count, stock is 0 and shoppers see "Sold out".');

/** @param {ImportReport} report */
export const stockKeptLine = ({ stockKept }) =>
  `${counted(stockKept, 'variant has', 'variants have')} another count in the file than in the store.`;

/**
 * @param {Omit<Findings, 'title'>} findings
 * @param {number} [most]
 */
export function findingLines({ count, lines }, most = lines.length) {
  const shown = lines.slice(0, most);
  const others = count - shown.length;
  return others > 0 ? [...shown, `and ${counted(others, 'more', 'more')}`] : shown;
}

/**
 * @param {ImportReport} report
 * @param {number} [most] Lines under each heading.
 */
export const findingsText = (report, most) =>
  report.findings
    .map((findings) =>
      [`${findings.title} (${findings.count})`, ...findingLines(findings, most)].join('\n  '),
    )
    .join('\n\n');

/** @param {Pick<ImageCopy, 'total' | 'copied' | 'failed'>} copy */
export const imageCopyLine = ({ total, copied, failed }) =>
  total === 0
    ? 'No photo is a link, so there was nothing to copy.'
    : `${counted(copied, 'photo')} copied into the store.` +
      (failed > 0 ? ` ${counted(failed, 'link')} could not be copied, and stayed as before.` : '');
