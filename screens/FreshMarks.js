import { useUser } from '../src/state/session';
import { useOwnedQuery } from '../src/state/stash';
import { useWishedIdsQuery } from '../src/state/wishlist';

/**
 * Keeps the hearts and "You bought this" notes loaded and fresh, once for a page. Cards only read
 * them: a subscription in each card would dispatch twice for every card that is drawn.
 */
export function FreshMarks() {
  const skip = !useUser();
  useOwnedQuery(undefined, { skip });
  useWishedIdsQuery(undefined, { skip });
  return null;
}
