import { Button } from '../../components/Button';
import { Loadable } from '../../components/Loadable';
import { useCloseThreadMutation, useStaffThreadQuery } from '../../state/threads';
import { useAttempt } from '../../state/toast';
import { Conversation } from '../messages/Conversation';

/** @param {import('../navigation').PageProps} props */
export function StaffThreadPage({ route: { params } }) {
  const query = useStaffThreadQuery(params?.id ?? '', { refetchOnMountOrArgChange: true });
  const [close, { isLoading }] = useCloseThreadMutation();
  const attempt = useAttempt();
  return (
    <Loadable query={query}>
      {(thread) => (
        <Conversation
          asStaff
          thread={thread}
          onRefresh={query.refetch}
          action={
            thread.status !== 'closed' && (
              <Button
                kind="secondary"
                small
                label="Close thread"
                busy={isLoading}
                onPress={() => attempt(close(thread.id))}
              />
            )
          }
        />
      )}
    </Loadable>
  );
}
