/** @import { Query, SqliteHandle } from './sqliteHandle.js' */
import { setImmediate, setTimeout } from 'node:timers/promises';

/** @typedef {{ resolve: () => void, reject: (error: unknown) => void }} Waiter */

const MAX_GROUP_MS = 10;
const MAX_GATHERING_ROUNDS = 4;
const LOCK_TIMEOUT_MS = 8000;
const LOCK_RETRY_MS = 1;

/**
 * Runs transactions one after another, each as a savepoint, and lets those that arrive together
 * share one sync to disk. Nobody is told "committed" before that sync is done.
 */
export class GroupCommit {
  /** @type {Waiter[]} */
  #waitingToBegin = [];
  /** @type {Waiter[]} */
  #waitingForDisk = [];
  #endTurn = () => {};
  /** @type {Promise<void> | null} */
  #running = null;
  #handle;

  /** @param {SqliteHandle} handle */
  constructor(handle) {
    this.#handle = handle;
    // SQLite's own wait for another process would stop the event loop, and every read with it.
    handle.connection.pragma('busy_timeout = 0');
  }

  /** @returns {Promise<void>} Resolves when it is the caller's turn to write. */
  begin() {
    return new Promise((resolve, reject) => {
      this.#waitingToBegin.push({ resolve, reject });
      this.#running ??= this.#runGroups();
    });
  }

  /**
   * @template Row
   * @param {Query} query
   * @returns {import('kysely').QueryResult<Row>}
   */
  execute(query) {
    // After a full disk SQLite ends the transaction itself; a later statement would commit alone.
    if (!this.#isOpen()) throw groupLost();
    return this.#handle.execute(query);
  }

  /** @returns {Promise<void>} */
  commit() {
    return new Promise((resolve, reject) => {
      this.#waitingForDisk.push({ resolve, reject });
      this.#finishTurn(['release turn']);
    });
  }

  rollBack() {
    this.#finishTurn(['rollback to turn', 'release turn']);
  }

  async drain() {
    await this.#running;
  }

  /** @param {string[]} statements */
  #finishTurn(statements) {
    try {
      for (const sql of statements) this.execute({ sql });
    } catch {
      // The group's commit then fails, which tells everyone in it.
      this.#abandon();
    }
    this.#endTurn();
  }

  async #runGroups() {
    while (this.#waitingToBegin.length > 0) {
      await this.#gather();
      try {
        await this.#takeWriteLock();
      } catch (error) {
        for (const waiter of this.#waitingToBegin.splice(0)) waiter.reject(error);
        break;
      }
      await this.#runGroup();
    }
    this.#running = null;
  }

  /** Lets the requests at the socket join this group, for as long as more keep coming. */
  async #gather() {
    for (let round = 0, gathered = 0; round < MAX_GATHERING_ROUNDS; round++) {
      if (this.#waitingToBegin.length === gathered) return;
      gathered = this.#waitingToBegin.length;
      await setImmediate();
    }
  }

  async #runGroup() {
    const deadline = performance.now() + MAX_GROUP_MS;
    try {
      do {
        this.execute({ sql: 'savepoint turn' });
        await new Promise((resolve) => {
          this.#endTurn = () => resolve(undefined);
          this.#waitingToBegin.shift()?.resolve();
        });
      } while (this.#waitingToBegin.length > 0 && performance.now() < deadline);
      this.execute({ sql: 'commit' });
      for (const waiter of this.#waitingForDisk.splice(0)) waiter.resolve();
    } catch (error) {
      this.#abandon();
      for (const waiter of this.#waitingForDisk.splice(0)) waiter.reject(error);
    }
  }

  async #takeWriteLock() {
    const deadline = performance.now() + LOCK_TIMEOUT_MS;
    for (;;) {
      try {
        this.#handle.execute({ sql: 'begin immediate' });
        return;
      } catch (error) {
        const isBusy = /** @type {{ code?: string }} */ (error).code?.startsWith('SQLITE_BUSY');
        if (!isBusy || performance.now() > deadline) throw error;
        await setTimeout(LOCK_RETRY_MS);
      }
    }
  }

  #isOpen() {
    return this.#handle.connection.inTransaction;
  }

  #abandon() {
    if (this.#isOpen()) this.#handle.execute({ sql: 'rollback' });
  }
}

const groupLost = () =>
  Object.assign(new Error('SQLite ended the transaction after a storage error.'), {
    code: 'SQLITE_IOERR',
  });
