import { useCallback, useState } from 'react';

/**
 * The ticked rows of a list. A tick outlasts a change of filter, but only rows that are shown
 * count as selected, so none is changed unseen.
 * @template {{ id: string }} Item
 * @param {Item[]} shown
 * @param {{ total: number, max: number }} counts `total` includes the rows not yet loaded.
 */
export function useSelection(shown, { total, max }) {
  const [ticked, setTicked] = useState(/** @type {Set<string>} */ (new Set()));
  const selected = shown.filter(({ id }) => ticked.has(id)).slice(0, max);
  const selectable = shown.slice(0, max).map(({ id }) => id);

  const tick = useCallback((/** @type {string} */ id, /** @type {boolean} */ isOn) => {
    setTicked((before) => new Set(isOn ? [...before, id] : [...before].filter((it) => it !== id)));
  }, []);

  return {
    selected,
    ids: new Set(selected.map(({ id }) => id)),
    tick,
    clear: () => setTicked(new Set()),
    /** The `tick` of a `TableHead`. */
    all: {
      label:
        selectable.length < total ? `Select the first ${selectable.length}` : `Select all ${total}`,
      value: selected.length === selectable.length,
      onChange: (/** @type {boolean} */ isOn) => setTicked(new Set(isOn ? selectable : [])),
    },
  };
}
