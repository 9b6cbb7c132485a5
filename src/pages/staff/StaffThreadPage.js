import { Button } from '../../components/Button';
import { Loadable } from '../../components/Loadable';
import { useCloseThreadMutation, useStaffThreadQuery } from '../../state/threads';
import { useAttempt } from '../../state/toast';
import { Conversation } from '../messages/Conversation';

/** @param {import('../navigation').PageProps} props */
export function StaffThreadPage({ navigation, route: { params } }) {
  const query = useStaffThreadQuery(params?.id ?? '', { refetchOnMountOrArgChange: true });
  const [close, { isLoading }] = useCloseThreadMutation();
  const attempt = useAttempt();

  async function file(/** @type {string} */ id) {
    if (await attempt(close(id), 'Thread closed')) navigation.popTo('Inbox');
  }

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
                kind="quiet"
                small
                label="Close thread"
                busy={isLoading}
                onPress={() => file(thread.id)}
              />
            )
          }
        />
      )}
    </Loadable>
  );
}
