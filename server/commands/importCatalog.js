/** @import { ImportOptions, ImportReport } from '../rules/shapes/imports.js' */
/** @import { Shop } from '../shop.js' */
import { readFile, stat } from 'node:fs/promises';
import { SingleBar } from 'cli-progress';
import { importFile } from '../features/imports/importFile.js';
import { brokenRule } from '../refusals.js';
import {
  countsLine,
  findingLines,
  findingsText,
  imageCopyLine,
  stockKeptLine,
  uncountedLine,
} from '../rules/imports.js';
import { MAX_CATALOG_FILE_BYTES } from '../rules/limits.js';
import { withShop } from './withShop.js';

/** Under each heading, on a terminal. Redirected, the report is whole. */
const LINES_ON_SCREEN = 8;

/** @typedef {ImportOptions & { dryRun?: boolean, copyImages?: boolean }} Flags */

/**
 * @param {string} path
 * @param {Flags} flags
 */
export async function importCatalog(path, flags) {
  const about = await stat(path);
  if (about.isDirectory()) throw brokenRule('bad_file', `${path} is a folder. Name a CSV file.`);
  if (about.size > MAX_CATALOG_FILE_BYTES) {
    throw brokenRule(
      'too_large',
      `The file is over ${MAX_CATALOG_FILE_BYTES / 2 ** 20} MB. Split it into smaller files.`,
    );
  }
  const bytes = await readFile(path);
  await withShop(async (shop) => {
    const report = await withProgress('products', (onProgress) =>
      importFile(shop, bytes, { ...flags, onProgress }),
    );
    console.log(reportText(report, flags));
    if (flags.copyImages && !flags.dryRun) await copyLinkedImages(shop);
  });
}

/**
 * @template Result
 * @param {string} things
 * @param {(show: (done: number, total: number) => void) => Promise<Result>} work
 */
async function withProgress(things, work) {
  const bar = new SingleBar({
    format: `{bar} {value} of {total} ${things}`,
    clearOnComplete: true,
  });
  try {
    return await work((done, total) => (bar.isActive ? bar.update(done) : bar.start(total, done)));
  } finally {
    bar.stop();
  }
}

/** @type {(report: ImportReport, flags: Flags) => string} */
function reportText(report, { dryRun, copyImages }) {
  const summary = [
    dryRun && 'Dry run: nothing has changed. An import would report:',
    `${report.format} file: ${countsLine(report)}`,
    report.uncounted > 0 && uncountedLine(report),
    report.uncounted > 0 &&
      !report.startingStock &&
      'To give each a starting count, run this again with --untracked-stock N.',
    report.stockKept > 0 && `${stockKeptLine(report)} To use the file's, add --update-stock.`,
    report.hasImageLinks &&
      !copyImages &&
      'Photos stay links to their old host. To copy them into the store, add --copy-images.',
  ];
  const details = findingsText(report, process.stdout.isTTY ? LINES_ON_SCREEN : undefined);
  return `${summary.filter(Boolean).join('\n')}\n\n${details}`.trim();
}

/** @param {Shop} shop */
async function copyLinkedImages(shop) {
  const { copyImages } = await import('../features/imports/copyImages.js');
  const result = await withProgress('photos', (show) =>
    copyImages(shop, { onProgress: ({ copied, failed, total }) => show(copied + failed, total) }),
  );
  console.log(`\n${imageCopyLine(result)}`);
  if (result.failed === 0) return;
  const lines = findingLines({ count: result.failed, lines: result.failures });
  throw brokenRule('not_copied', [...lines, 'Run this again to retry them.'].join('\n'));
}
