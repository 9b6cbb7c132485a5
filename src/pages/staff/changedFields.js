/**
 * The fields whose values differ. Sending only these leaves other people's edits alone.
 * @template {Record<string, unknown>} Fields
 * @param {Fields} before
 * @param {Fields} after
 */
export const changedFields = (before, after) =>
  /** @type {Partial<Fields>} */ (
    Object.fromEntries(
      Object.entries(after).filter(([name, value]) => asText(value) !== asText(before[name])),
    )
  );

/** JSON alone would take a mistyped number, NaN, for a blank. @param {unknown} value */
const asText = (value) => JSON.stringify(value, (_, part) => (Number.isNaN(part) ? 'NaN' : part));
