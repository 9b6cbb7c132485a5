import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

const POLL_MS = 60_000;

/**
 * For a page that stays open all day: reloads a query each minute while the page is in view,
 * and when it comes back into view.
 * @template {{ refetch: () => unknown }} Query
 * @param {Query} query
 */
export function useKeptFresh(query) {
  const { refetch } = query;
  const hasBeenSeen = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (hasBeenSeen.current) refetch();
      hasBeenSeen.current = true;
      const timer = setInterval(refetch, POLL_MS);
      return () => clearInterval(timer);
    }, [refetch]),
  );
  return query;
}
