import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { PageFooter } from '../components/Page';
import { PagedList } from '../components/PagedList';
import { useThreadsInfiniteQuery } from '../state/threads';
import { ThreadRow } from './messages/ThreadRow';

/** @param {import('./navigation').PageProps} props */
export function ThreadsPage({ navigation }) {
  const query = useThreadsInfiniteQuery(undefined, { refetchOnMountOrArgChange: true });
  return (
    <>
      <PagedList
        query={query}
        renderItem={(thread) => (
          <ThreadRow
            thread={thread}
            onPress={() => navigation.navigate('Thread', { id: thread.id })}
          />
        )}
        empty={
          <EmptyState
            icon="chatbubbles-outline"
            title="No messages yet"
            text="Ask us about an order, a product or a project."
          />
        }
      />
      <PageFooter width="reading">
        <Button label="New message" onPress={() => navigation.navigate('Contact')} />
      </PageFooter>
    </>
  );
}
