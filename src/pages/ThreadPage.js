import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { Loadable } from '../components/Loadable';
import { useMarkThreadReadMutation, useThreadQuery } from '../state/threads';
import { Conversation } from './messages/Conversation';

const POLL_MS = 30_000;

/** @param {import('./navigation').PageProps} props */
export function ThreadPage({ route: { params } }) {
  const id = params?.id ?? '';
  const isInView = useIsFocused();
  const query = useThreadQuery(id, {
    refetchOnMountOrArgChange: true,
    pollingInterval: isInView ? POLL_MS : 0,
    skipPollingIfUnfocused: true,
  });
  const [markRead] = useMarkThreadReadMutation();
  const isUnread = query.data?.isUnread;

  useEffect(() => {
    if (isUnread && isInView) markRead(id);
  }, [id, isUnread, isInView, markRead]);

  return (
    <Loadable query={query}>
      {(thread) => <Conversation thread={thread} onRefresh={query.refetch} />}
    </Loadable>
  );
}
