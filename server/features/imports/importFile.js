/** @import { ImportOptions, ImportReport } from '../../rules/shapes/imports.js' */
/** @import { Shop } from '../../shop.js' */
/** @import { CatalogFile } from './catalogFile.js' */
/** @import { Listing } from './listing.js' */
/** @import { Pass } from './plan.js' */
import { setTimeout } from 'node:timers/promises';
import { timestamp, transact } from '../../shop.js';
import { withCatalogFile } from './catalogFile.js';
import { imageUrlFinder } from './imageLinks.js';
import { Notes } from './notes.js';
import { planProduct } from './plan.js';
import { matchListings, soldOutVariantIds } from './stored.js';
import { collectionIdsByTitle, writePlans } from './write.js';

/** After each batch the database is left to others for this share of the time that it took. */
const REST_SHARE = 0.3;
/** Longer than another process waits between its tries for SQLite's lock. */
const MIN_REST_MS = 3;

/**
 * Checks a whole file against the store, and then writes it in short transactions. Whatever
 * stops it, running it again finishes it.
 * @param {Shop} shop
 * @param {Uint8Array} bytes
 * @param {ImportOptions & {
 *   dryRun?: boolean, staffId?: string, onProgress?: (done: number, total: number) => unknown,
 * }} options
 * @returns {Promise<ImportReport>}
 */
export const importFile = (shop, bytes, { dryRun, staffId, onProgress, ...options }) =>
  withCatalogFile(bytes, shop.now(), async (file) => {
    const check = await startPass(shop, file, options);
    for await (const listings of file.batches()) await planBatch(shop, check, listings);
    check.notes.refuseFaults();
    if (dryRun) return reportOf(file, check);

    const pass = await startPass(shop, file, options);
    let done = 0;
    for await (const listings of file.batches()) {
      const started = performance.now();
      await transact(shop, async (tx) => {
        await tx.db.selectFrom('importLock').select('id').forUpdate().execute();
        const plans = await planBatch(tx, pass, listings);
        // Only an edit made since the check can bring a fault here.
        pass.notes.refuseFaults();
        await writePlans(tx, plans, staffId);
      });
      const restMs = Math.max(MIN_REST_MS, REST_SHARE * (performance.now() - started));
      done += listings.length;
      await onProgress?.(done, file.total);
      await setTimeout(restMs);
    }
    return reportOf(file, pass);
  });

/** @type {(shop: Shop, file: CatalogFile, options: ImportOptions) => Promise<Pass>} */
const startPass = async (shop, file, options) => ({
  options,
  notes: new Notes(file.notes),
  claimed: new Set(),
  collectionTitles: new Set((await collectionIdsByTitle(shop)).keys()),
  tally: {
    productsAdded: 0,
    productsChanged: 0,
    productsUnchanged: 0,
    variantsAdded: 0,
    variantsChanged: 0,
    uncounted: 0,
    startingStock: options.untrackedStock ?? null,
    stockKept: 0,
    hasImageLinks: false,
  },
});

/**
 * @param {Shop} shop
 * @param {Pass} pass
 * @param {Listing[]} listings
 */
async function planBatch(shop, pass, listings) {
  const matches = await matchListings(shop, listings, pass.claimed);
  const planning = {
    ...pass,
    now: timestamp(shop),
    soldOutIds: await soldOutVariantIds(shop, matches),
    imageUrlOf: await imageUrlFinder(shop, listings),
  };
  const plans = matches.map((match) => planProduct(planning, match));
  // A later listing must not take a product that this file has just added for its namesake.
  for (const { id } of plans) pass.claimed.add(id);
  return plans;
}

/** @type {(file: CatalogFile, pass: Pass) => ImportReport} */
const reportOf = ({ format }, { tally, notes }) => ({
  format,
  ...tally,
  findings: notes.findings(),
});
