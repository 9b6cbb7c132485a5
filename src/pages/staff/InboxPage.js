/** @import { ThreadStatus, ThreadSummary } from '../../../server/rules/shapes/thread.js' */
import { SUBJECTS } from '../../../server/rules/threads.js';
import { ChipTabs } from '../../components/ChipTabs';
import { formatAge } from '../../components/dates';
import { EmptyState } from '../../components/EmptyState';
import { Column, Row } from '../../components/Layout';
import { PagedList, useItems } from '../../components/PagedList';
import { TableHead, TableItem } from '../../components/Table';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { useInboxInfiniteQuery } from '../../state/threads';
import { STATUS_TAGS } from '../messages/ThreadRow';
import { useKeptFresh } from './useKeptFresh';

const TABS = Object.entries(STATUS_TAGS).map(([value, { label }]) => ({
  value: /** @type {ThreadStatus} */ (value),
  label,
}));

/** @param {ThreadSummary} thread */
const topicOf = ({ subject, orderNumber }) =>
  SUBJECTS[subject] + (orderNumber ? ` · Order ${orderNumber}` : '');

/** @type {import('../../components/TableRow').TableColumn<ThreadSummary>[]} */
const COLUMNS = [
  {
    title: 'From',
    cell: ({ shopperName }) => (
      <Text variant="label" style={{ maxWidth: '100%' }}>
        {shopperName}
      </Text>
    ),
  },
  { title: 'About', flex: 1.4, cell: topicOf },
  {
    title: 'Latest message',
    flex: 3,
    cell: ({ lastText }) => (
      <Text variant="small" numberOfLines={2} style={{ maxWidth: '100%' }}>
        {lastText}
      </Text>
    ),
  },
  { title: 'Sent', width: 128, isNumber: true, cell: ({ lastSentAt }) => formatAge(lastSentAt) },
];

/** @param {import('../navigation').PageProps} props */
export function InboxPage({ navigation, route }) {
  const status = TABS.find(({ value }) => value === route.params?.status)?.value ?? 'open';
  const query = useKeptFresh(useInboxInfiniteQuery(status, { refetchOnMountOrArgChange: true }));
  const hasAny = Boolean(useItems(query)?.length);
  return (
    <PagedList
      width="wide"
      query={query}
      header={
        <>
          <ChipTabs
            label="Status"
            options={TABS}
            value={status}
            onChange={(next) => navigation.setParams({ status: next })}
          />
          {hasAny && <TableHead columns={COLUMNS} />}
        </>
      }
      renderItem={(thread) => (
        <TableItem
          columns={COLUMNS}
          item={thread}
          onPress={() => navigation.navigate('StaffThread', { id: thread.id })}
        >
          <Column gap="none" style={{ paddingVertical: space.m }}>
            <Row justify="space-between" wrap>
              <Text variant="strong" style={{ flexShrink: 1 }}>
                {thread.shopperName}
              </Text>
              <Text variant="small" color="muted">
                {formatAge(thread.lastSentAt)}
              </Text>
            </Row>
            <Text variant="small" color="muted">
              {topicOf(thread)}
            </Text>
            <Text numberOfLines={2}>{thread.lastText}</Text>
          </Column>
        </TableItem>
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
