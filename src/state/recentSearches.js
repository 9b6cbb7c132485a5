import AsyncStorage from '@react-native-async-storage/async-storage';
import { useCallback, useEffect, useState } from 'react';
import { useUser } from './session';

const KEY = 'recentSearches';
const KEPT = 8;
/** @type {string[]} */
const NONE = [];

/** @param {string} owner */
async function readSaved(owner) {
  const saved = JSON.parse((await AsyncStorage.getItem(KEY)) ?? 'null');
  if (saved?.owner === owner) return /** @type {string[]} */ (saved.queries.map(String));
  await AsyncStorage.removeItem(KEY);
  return NONE;
}

/** They stay on the device, and go when someone else uses it. Failing to keep them is harmless. */
export function useRecentSearches() {
  const owner = useUser()?.id ?? 'guest';
  const [queries, setQueries] = useState(NONE);
  useEffect(() => {
    readSaved(owner).then(setQueries, () => setQueries(NONE));
  }, [owner]);

  const save = useCallback(
    (/** @type {string[]} */ next) => {
      setQueries(next);
      AsyncStorage.setItem(KEY, JSON.stringify({ owner, queries: next })).catch(() => {});
    },
    [owner],
  );

  const remember = useCallback(
    (/** @type {string | undefined} */ query) => {
      if (!query) return;
      const others = queries.filter((other) => other.toLowerCase() !== query.toLowerCase());
      save([query, ...others].slice(0, KEPT));
    },
    [queries, save],
  );

  return { queries, remember, clear: () => save([]) };
}
