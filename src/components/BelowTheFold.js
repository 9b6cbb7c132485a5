import { useDeferredValue } from 'react';

/**
 * Draws its children just after the rest of the page has been shown.
 * @param {{ children: React.ReactNode }} props
 */
export function BelowTheFold({ children }) {
  return useDeferredValue(true, false) ? children : null;
}
