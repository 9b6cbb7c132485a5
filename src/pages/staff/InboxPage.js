/** @import { ThreadStatus } from '../../../server/rules/shapes/thread.js' */
import { ChipTabs } from '../../components/ChipTabs';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { useInboxInfiniteQuery } from '../../state/threads';
import { STATUS_TAGS, ThreadRow } from '../messages/ThreadRow';

const TABS = Object.entries(STATUS_TAGS).map(([value, { label }]) => ({
  value: /** @type {ThreadStatus} */ (value),
  label,
}));

/** @param {import('../navigation').PageProps} props */
export function InboxPage({ navigation, route }) {
  const status = TABS.find(({ value }) => value === route.params?.status)?.value ?? 'open';
  const query = useInboxInfiniteQuery(status, { refetchOnMountOrArgChange: true });
  return (
    <PagedList
      width="wide"
      query={query}
      header={
        <ChipTabs
          label="Status"
          options={TABS}
          value={status}
          onChange={(next) => navigation.setParams({ status: next })}
        />
      }
      renderItem={(thread) => (
        <ThreadRow
          asStaff
          thread={thread}
          onPress={() => navigation.navigate('StaffThread', { id: thread.id })}
        />
      )}
      empty={
        <EmptyState
          icon="chatbubbles-outline"
          title={`No ${status} messages`}
          text="What shoppers write from Contact us arrives here."
        />
      }
    />
  );
}
