import { counted } from '../../server/rules/wording.js';
import { EmptyState } from '../components/EmptyState';
import { PagedList } from '../components/PagedList';
import { Text } from '../components/Text';
import { useStashInfiniteQuery } from '../state/stash';
import { StartShoppingButton } from './StartShoppingButton';
import { StashCard } from './stash/StashCard';

export function StashPage() {
  const query = useStashInfiniteQuery();
  const total = query.data?.pages[0].total ?? 0;
  return (
    <PagedList
      width="wide"
      asGrid
      query={query}
      header={
        total > 0 && (
          <Text color="muted">
            {counted(total, 'supply', 'supplies')} on your shelves. We mark them as you browse, so
            you won't buy one twice.
          </Text>
        )
      }
      renderItem={(item) => <StashCard item={item} />}
      empty={
        <EmptyState
          icon="file-tray-full-outline"
          title="Your stash is empty"
          text={
            'What you buy here lands in it. Tap “I already own this” on a product to add the rest.'
          }
        >
          <StartShoppingButton />
        </EmptyState>
      }
    />
  );
}
