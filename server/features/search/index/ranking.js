/** @typedef {{ key: number, id: string }} Place A product's place in an order: lower keys first. */

/** Keeps the first few of the products that it is offered, without sorting them all. */
export class Ranking {
  /** @type {number[]} */
  slots = [];
  /** @type {number[]} */
  keys = [];
  /** A product with a higher key need not be offered. */
  worstKey = Infinity;
  #ids;
  #size;
  #after;
  #isIdRising;

  /**
   * @param {string[]} ids By slot. They break ties.
   * @param {{ size: number, after: Place | null, isIdRising: boolean }} page
   */
  constructor(ids, { size, after, isIdRising }) {
    this.#ids = ids;
    this.#size = size;
    this.#after = after;
    this.#isIdRising = isIdRising;
  }

  /** @type {(slot: number, key: number) => void} */
  offer(slot, key) {
    const { slots, keys } = this;
    let at = slots.length;
    if (at === this.#size && !this.#beats(slot, key, --at)) return;
    const after = this.#after;
    if (after && (key === after.key ? !this.#wins(after.id, this.#ids[slot]) : key < after.key)) {
      return;
    }
    for (; at > 0 && this.#beats(slot, key, at - 1); at--) {
      slots[at] = slots[at - 1];
      keys[at] = keys[at - 1];
    }
    slots[at] = slot;
    keys[at] = key;
    if (keys.length === this.#size) this.worstKey = keys[this.#size - 1];
  }

  /** @type {(slot: number, key: number, at: number) => boolean} */
  #beats(slot, key, at) {
    if (key !== this.keys[at]) return key < this.keys[at];
    return this.#wins(this.#ids[slot], this.#ids[this.slots[at]]);
  }

  /** @type {(id: string, other: string) => boolean} */
  #wins(id, other) {
    return this.#isIdRising ? id < other : id > other;
  }
}
