import debounce from 'lodash/debounce';
import { useEffect, useMemo, useRef, useState } from 'react';
import { usePageNavigation } from '../navigation';

const PAUSE_MS = 200;

/**
 * The text in the search field. It becomes the page's `query` param after a pause in typing,
 * and follows that param when a link or a button changes it.
 * @param {string} query
 */
export function useSearchText(query) {
  const navigation = usePageNavigation();
  const [text, setText] = useState(query);
  const sent = useRef(query);

  const send = useMemo(
    () =>
      debounce((/** @type {string} */ typed) => {
        sent.current = typed.trim();
        navigation.setParams({ query: sent.current || undefined });
      }, PAUSE_MS),
    [navigation],
  );
  useEffect(() => send.cancel, [send]);
  useEffect(() => {
    if (query === sent.current) return;
    send.cancel();
    sent.current = query;
    setText(query);
  }, [query, send]);

  function type(/** @type {string} */ typed) {
    setText(typed);
    send(typed);
  }

  return {
    text,
    type,
    searchNow(/** @type {string} */ typed) {
      type(typed);
      send.flush();
    },
  };
}
