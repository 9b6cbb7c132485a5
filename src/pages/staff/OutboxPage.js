/** @import { OutboxItem } from '../../../server/rules/shapes/account.js' */
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { formatTime } from '../../components/dates';
import { EmptyState } from '../../components/EmptyState';
import { Column, Row } from '../../components/Layout';
import { PagedList } from '../../components/PagedList';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { space, useIsWide } from '../../components/theme';
import { useOutboxInfiniteQuery } from '../../state/notices';
import { useStoreDetailsQuery } from '../../state/storeDetails';

export function OutboxPage() {
  const { data: store } = useStoreDetailsQuery();
  const hasOutbox = !store || store.payments === 'sandbox';
  const query = useOutboxInfiniteQuery(undefined, {
    skip: !hasOutbox,
    refetchOnMountOrArgChange: true,
  });
  if (!hasOutbox) {
    return (
      <EmptyState
        icon="paper-plane-outline"
        title="This store has no outbox"
        text="Only a store without Stripe keys keeps its mail and pushes here."
      />
    );
  }

  return (
    <PagedList
      query={query}
      width="wide"
      header={
        <Callout text="Until mail and push are set up, what this test store would send lands here for a week. Only staff can see it.">
          <Button
            kind="quiet"
            flush
            small
            icon="refresh"
            label="Check again"
            onPress={() => query.refetch()}
          />
        </Callout>
      }
      renderItem={(/** @type {OutboxItem} */ item) => <Letter item={item} />}
      empty={
        <EmptyState
          icon="paper-plane-outline"
          title="Nothing sent yet"
          text="Place a test order, and its receipt will show up here."
        />
      }
    />
  );
}

/** @param {{ item: OutboxItem }} props */
function Letter({ item: { channel, recipient, subject, text, createdAt } }) {
  const isWide = useIsWide();
  const Parts = isWide ? Row : Column;
  return (
    <Parts gap={isWide ? 'xl' : 's'} align="stretch" style={{ paddingVertical: space.l }}>
      <Column gap="xs" style={isWide && { width: 280 }}>
        <Row>
          {channel === 'mail' ? <Tag label="Mail" /> : <Tag label="Push" tone="accent" />}
          <Text variant="small" color="muted">
            {formatTime(createdAt)}
          </Text>
        </Row>
        <Text variant="small" color="muted">
          To {recipient}
        </Text>
      </Column>
      <Column gap="xs" fill={isWide}>
        <Text variant="strong">{subject}</Text>
        <Text variant="small" selectable>
          {text}
        </Text>
      </Column>
    </Parts>
  );
}
