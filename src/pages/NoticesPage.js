/** @import { Notice } from '../../server/rules/shapes/account.js' */
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { formatAge } from '../components/dates';
import { EmptyState } from '../components/EmptyState';
import { ListRow } from '../components/ListRow';
import { PagedList, useItems } from '../components/PagedList';
import { NewDot } from '../components/Tag';
import { useMarkNoticesReadMutation, useNoticesInfiniteQuery } from '../state/notices';
import { newsArrived } from '../state/pushEpics';
import { useOpenPath } from './navigation';

/** @type {Record<string, string>} */
const ICONS = {
  receipt: 'receipt-outline',
  shipped: 'cube-outline',
  refunded: 'return-down-back-outline',
  reply: 'chatbubble-ellipses-outline',
  restock: 'sparkles-outline',
  promotion: 'pricetag-outline',
  new_order: 'bag-check-outline',
  new_message: 'chatbubbles-outline',
};

/** A shopper's page opens in the Account tab, so that Back returns to the notices. */
const inThisTab = (/** @type {string} */ link) =>
  link.replace(/^(?=\/(orders|messages|products|collections)\b)/, '/account');

export function NoticesPage() {
  const query = useNoticesInfiniteQuery(undefined, { refetchOnMountOrArgChange: true });
  const isNew = useReadOnSight(useItems(query));
  const openPath = useOpenPath();
  const dispatch = useDispatch();

  function open(/** @type {string} */ link) {
    dispatch(newsArrived());
    openPath(inThisTab(link));
  }

  return (
    <PagedList
      query={query}
      renderItem={(/** @type {Notice} */ notice) => (
        <ListRow
          icon={ICONS[notice.kind] ?? 'notifications-outline'}
          title={notice.text}
          detail={formatAge(notice.createdAt)}
          after={isNew(notice) && <NewDot />}
          isPlain
          onPress={notice.link ? () => open(String(notice.link)) : undefined}
        />
      )}
      empty={
        <EmptyState
          icon="notifications-outline"
          title="No notices yet"
          text="News of your orders, our replies and restocks will show up here."
        />
      }
    />
  );
}

/**
 * Seeing the list reads it, yet what was unread keeps its mark for the rest of the visit.
 * @param {Notice[] | undefined} notices Newest first.
 */
function useReadOnSight(notices) {
  const [markRead] = useMarkNoticesReadMutation();
  const [seenIds, setSeenIds] = useState(/** @type {string[]} */ ([]));
  const isFocused = useIsFocused();

  useEffect(() => {
    const unreadIds = (notices ?? []).filter(({ isRead }) => !isRead).map(({ id }) => id);
    if (!isFocused || unreadIds.length === 0) return;
    setSeenIds((ids) => [...ids, ...unreadIds]);
    markRead(unreadIds[0]);
  }, [notices, isFocused, markRead]);

  return (/** @type {Notice} */ { id, isRead }) => !isRead || seenIds.includes(id);
}
