/** @import { Shop } from '../../shop.js' */
import { setImmediate, setTimeout } from 'node:timers/promises';
import pLimit from 'p-limit';
import { isPublished } from '../../rules/catalog.js';
import { perShop, timestamp } from '../../shop.js';
import { followChanges, KEEP_SECONDS } from './changes.js';
import { CatalogIndex } from './index/catalogIndex.js';
import { oneOf, productIdsAfter, readProducts, runOf } from './index/readProducts.js';
import { Thesaurus } from './text/thesaurus.js';

/** Products read at once. Requests are served between batches. */
const BATCH_SIZE = 200;
/** A request takes a few turns of the event loop, and should not meet a batch in each. */
const REST_MS = 1;
const MIN_RETIRED_FOR_REBUILD = 1000;

/** What must be read again. */
class Backlog {
  /** @type {Set<string>} */
  productIds = new Set();
  hasNames = false;

  /** @param {string[]} productIds Empty for collections and synonyms. */
  add(productIds) {
    for (const id of productIds) this.productIds.add(id);
    if (productIds.length === 0) this.hasNames = true;
  }

  get isEmpty() {
    return this.productIds.size === 0 && !this.hasNames;
  }
}

/**
 * Keeps this process's index in step with the database. A search waits for the changes that this
 * process made; those of other processes are read in the background.
 */
class LiveIndex {
  #shop;
  #index = new CatalogIndex();
  /** @type {CatalogIndex | null} Being built, to take the other's place. */
  #next = null;
  #own = new Backlog();
  /** @type {Promise<unknown>} */
  #ownWork = Promise.resolve();
  /** Reading and applying a batch is one turn, so an older reading never overwrites a newer. */
  #inTurn = pLimit(1);
  /** @type {Map<string, number>} When each product that is yet to be published will be. */
  #scheduled = new Map();
  #nextPublishTime = Infinity;
  /** @type {(() => Promise<string[][]>) | null} */
  #readChanges = null;
  #followedAt = '';

  /** @param {Shop} shop */
  constructor(shop) {
    this.#shop = shop;
    shop.events.on('catalogChanged', (productIds) => {
      this.#own.add(productIds);
      // Keeping up with an import spares the next search the wait. A failure is tried again.
      if (this.#own.productIds.size >= BATCH_SIZE) this.current().catch(() => {});
    });
    shop.onClose(async () => {
      await this.#ownWork.catch(() => {});
      this.#index.text.close();
    });
  }

  /** The index, with every write of this process so far. Use it before the next `await`. */
  async current() {
    if (this.#shop.now().getTime() >= this.#nextPublishTime) this.#queueDueProducts();
    if (!this.#own.isEmpty) {
      const backlog = this.#own;
      const absorb = () => this.#absorb(backlog);
      this.#own = new Backlog();
      this.#ownWork = this.#ownWork.then(absorb, absorb);
    }
    await this.#ownWork;
    return this.#index;
  }

  /** Reads other processes' changes, or the whole catalog when the log cannot tell them. */
  async follow() {
    const mayBePruned = this.#followedAt < timestamp(this.#shop, -KEEP_SECONDS / 2);
    const { retiredCount, slots } = this.#index;
    const startedAt = timestamp(this.#shop);
    if (mayBePruned || retiredCount > Math.max(MIN_RETIRED_FOR_REBUILD, slots.size)) {
      await this.#rebuild();
    }
    const backlog = new Backlog();
    for (const productIds of (await this.#readChanges?.()) ?? []) backlog.add(productIds);
    await this.#absorb(backlog);
    this.#followedAt = startedAt;
    await this.current();
  }

  async #rebuild() {
    const readChanges = await followChanges(this.#shop);
    const next = (this.#next = new CatalogIndex());
    let spare = next;
    try {
      await this.#readNames();
      for (let ids = ['']; ids.length > 0; await setImmediate()) {
        ids = await productIdsAfter(this.#shop, ids[ids.length - 1], BATCH_SIZE);
        if (ids.length > 0) await this.#read(ids, runOf, () => [next]);
      }
      [spare, this.#index, this.#readChanges] = [this.#index, next, readChanges];
    } finally {
      this.#next = null;
      // A search that was handed the old index has finished with it by then.
      await setImmediate();
      spare.text.close();
    }
  }

  /** @param {Backlog} backlog */
  async #absorb({ productIds, hasNames }) {
    try {
      if (hasNames) for (const id of await this.#readNames()) productIds.add(id);
      const ids = [...productIds];
      for (let start = 0; start < ids.length; start += BATCH_SIZE) {
        if (start > 0) await setTimeout(REST_MS);
        await this.#read(ids.slice(start, start + BATCH_SIZE), oneOf, () => this.#indexes());
      }
    } catch (error) {
      this.#own.add([...productIds]);
      this.#own.hasNames ||= hasNames;
      throw error;
    }
  }

  #indexes() {
    return this.#next ? [this.#index, this.#next] : [this.#index];
  }

  /**
   * @param {string[]} ids
   * @param {typeof oneOf} choose
   * @param {() => CatalogIndex[]} targets
   */
  #read(ids, choose, targets) {
    return this.#inTurn(async () => {
      const products = await readProducts(this.#shop, choose(ids));
      const now = timestamp(this.#shop);
      const onShow = new Map();
      for (const product of products) {
        if (!isPublished(product, now)) this.#schedule(product.id, String(product.publishAt));
        else if (product.variants.length > 0) onShow.set(product.id, product);
      }
      for (const index of targets()) index.update(ids, onShow);
    });
  }

  /** @returns {Promise<string[]>} The products whose collections were renamed or deleted. */
  #readNames() {
    const { db } = this.#shop;
    return this.#inTurn(async () => {
      const groups = await db.selectFrom('synonyms').select('terms').execute();
      const collections = await db.selectFrom('collections').select(['slug', 'title']).execute();
      const thesaurus = new Thesaurus(groups.map(({ terms }) => terms));
      return this.#indexes().flatMap((index) => {
        index.thesaurus = thesaurus;
        return index.retitleCollections(collections);
      });
    });
  }

  /** @type {(id: string, publishAt: string) => void} */
  #schedule(id, publishAt) {
    const time = Date.parse(publishAt);
    this.#scheduled.set(id, time);
    if (time < this.#nextPublishTime) this.#nextPublishTime = time;
  }

  #queueDueProducts() {
    const now = this.#shop.now().getTime();
    this.#nextPublishTime = Infinity;
    for (const [id, time] of this.#scheduled) {
      if (time <= now) {
        this.#scheduled.delete(id);
        this.#own.add([id]);
      } else if (time < this.#nextPublishTime) this.#nextPublishTime = time;
    }
  }
}

/** Empty until `follow` has run once, which the server does before it listens. */
export const liveIndexOf = perShop((shop) => new LiveIndex(shop));
