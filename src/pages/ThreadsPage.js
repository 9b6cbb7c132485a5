import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Row } from '../components/Layout';
import { PageFooter } from '../components/Page';
import { PagedList } from '../components/PagedList';
import { useIsWide } from '../components/theme';
import { useThreadsInfiniteQuery } from '../state/threads';
import { ThreadRow } from './messages/ThreadRow';

/** @param {import('./navigation').PageProps} props */
export function ThreadsPage({ navigation }) {
  const query = useThreadsInfiniteQuery(undefined, { refetchOnMountOrArgChange: true });
  const isWide = useIsWide();
  const write = <Button label="New message" onPress={() => navigation.navigate('Contact')} />;
  return (
    <>
      <PagedList
        query={query}
        header={isWide && <Row>{write}</Row>}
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
      {!isWide && <PageFooter width="reading">{write}</PageFooter>}
    </>
  );
}
