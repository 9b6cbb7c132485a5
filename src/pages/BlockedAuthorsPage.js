import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { ListRow } from '../components/ListRow';
import { PagedList } from '../components/PagedList';
import { useIsOffline } from '../state/connection';
import { useBlockedAuthorsInfiniteQuery, useUnblockAuthorMutation } from '../state/reviews';
import { useAttempt } from '../state/toast';

export function BlockedAuthorsPage() {
  const query = useBlockedAuthorsInfiniteQuery();
  const [unblock] = useUnblockAuthorMutation();
  const attempt = useAttempt();
  const isOffline = useIsOffline();
  return (
    <PagedList
      query={query}
      renderItem={({ id, authorName }) => (
        <ListRow
          title={authorName}
          after={
            <Button
              small
              kind="secondary"
              label="Unblock"
              aria-label={`Unblock ${authorName}`}
              disabled={isOffline}
              onPress={() => attempt(unblock(id), `You'll see reviews by ${authorName} again`)}
            />
          }
        />
      )}
      empty={
        <EmptyState
          icon="flag-outline"
          title="Nobody is blocked"
          text="Tap the flag on a review to report it, or to stop seeing its author."
        />
      }
    />
  );
}
