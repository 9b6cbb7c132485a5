import debounce from 'lodash/debounce';
import { useEffect, useState } from 'react';

const PAUSE_MS = 200;

/** Typed text, once the typing pauses. @param {string} text */
export function useSettled(text) {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const settle = debounce(setSettled, PAUSE_MS);
    settle(text);
    return settle.cancel;
  }, [text]);
  return settled;
}
