import { isDuplicate } from '../../adapters/database/database.js';
import { brokenRule } from '../../refusals.js';
import { toSlug } from '../../rules/catalog.js';

const TAKEN = 'That link name is already in use.';

/**
 * Inserts a row under the link name that staff chose, or the first free one made from its title.
 * @template Row
 * @param {{ id: string, title: string, chosen: string | undefined, field: string }} naming
 * @param {(slug: string) => Promise<Row | undefined>} insertUnlessTaken
 */
export async function insertWithSlug({ id, title, chosen, field }, insertUnlessTaken) {
  const base = toSlug(title) || 'item';
  const candidates = chosen ? [chosen] : [base, `${base}-2`, `${base}-${id.slice(-12)}`];
  for (const slug of candidates) {
    const row = await insertUnlessTaken(slug);
    if (row) return row;
  }
  throw brokenRule('slug_taken', TAKEN, field);
}

/**
 * For the `catch` of an update that may repeat a link name.
 * @type {(field: string) => (error: unknown) => never}
 */
export const refuseTakenSlug = (field) => (error) => {
  throw isDuplicate(error) ? brokenRule('slug_taken', TAKEN, field) : error;
};
