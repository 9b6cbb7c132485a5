import debounce from 'lodash/debounce';
import { useEffect, useEffectEvent, useState } from 'react';

const PAUSE_MS = 200;

/**
 * Props for a `SearchField` that searches once the typing pauses.
 * @param {string | undefined} query What is being searched for. Clearing it clears the field.
 * @param {(query: string | undefined) => void} onSearch
 */
export function useSearchBox(query, onSearch) {
  const [text, setText] = useState(query ?? '');
  const [lastQuery, setLastQuery] = useState(query);
  if (query !== lastQuery) {
    setLastQuery(query);
    if (!query) setText('');
  }

  const search = useEffectEvent(() => {
    const typed = text.trim() || undefined;
    if (typed !== query) onSearch(typed);
  });
  useEffect(() => {
    const searchSoon = debounce(() => search(), PAUSE_MS);
    searchSoon();
    return searchSoon.cancel;
  }, [text]);

  return { value: text, onChangeText: setText };
}
