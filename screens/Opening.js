import { useEffect, useState } from 'react';
import { useHomeContent } from '../src/pages/home/useHomeContent';
import { useStoreDetailsQuery } from '../src/state/storeDetails';

const LONGEST_WAIT_MS = 400;

/**
 * Asks for the store's details and Home's content before anything is drawn. On a good connection
 * the app then draws once, in the store's colors, with no skeleton and nothing that moves.
 * @param {{ children: React.ReactNode }} props
 */
export function Opening({ children }) {
  const [isOpen, setIsOpen] = useState(false);
  return isOpen ? children : <FirstReplies onDone={setIsOpen} />;
}

/** @param {{ onDone: (isDone: true) => void }} props */
function FirstReplies({ onDone }) {
  const queries = [useStoreDetailsQuery(), ...Object.values(useHomeContent())];
  const isLoading = queries.some((query) => query.isLoading);
  useEffect(() => {
    if (!isLoading) return onDone(true);
    const timer = setTimeout(onDone, LONGEST_WAIT_MS, true);
    return () => clearTimeout(timer);
  }, [isLoading, onDone]);
  return null;
}
