import { startTransition, useEffect, useState } from 'react';

/**
 * Draws its children just after the rest of the page has been shown. `useDeferredValue` would
 * often draw them before the first frame.
 * @param {{ children: React.ReactNode }} props
 */
export function BelowTheFold({ children }) {
  const [isDue, setIsDue] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setIsDue(true)));
    return () => cancelAnimationFrame(frame);
  }, []);
  return isDue ? children : null;
}
