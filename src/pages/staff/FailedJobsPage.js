/** @import { FailedJob } from '../../../server/rules/shapes/fulfilment.js' */
import lowerCase from 'lodash/lowerCase';
import upperFirst from 'lodash/upperFirst';
import { counted } from '../../../server/rules/wording.js';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { useConfirm } from '../../components/Confirm';
import { formatTime } from '../../components/dates';
import { EmptyState } from '../../components/EmptyState';
import { Column, Row } from '../../components/Layout';
import { PagedList } from '../../components/PagedList';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import {
  useDiscardJobMutation,
  useFailedJobsInfiniteQuery,
  useRetryAllJobsMutation,
  useRetryJobMutation,
} from '../../state/audit';
import { useAttempt } from '../../state/toast';

export function FailedJobsPage() {
  const jobs = useFailedJobsInfiniteQuery(undefined, { refetchOnMountOrArgChange: true });
  const [retryAll, { isLoading }] = useRetryAllJobsMutation();
  const attempt = useAttempt();
  const total = jobs.data?.pages[0].total ?? 0;
  return (
    <PagedList
      width="wide"
      query={jobs}
      header={
        total > 0 && (
          <Callout text="The store tried these several times and gave up. Fix the cause, such as the mail server's password, and then retry them.">
            <Button
              kind="quiet"
              flush
              small
              label={`Retry all (${total})`}
              busy={isLoading}
              onPress={() => attempt(retryAll(), 'Trying them again')}
            />
          </Callout>
        )
      }
      renderItem={(/** @type {FailedJob} */ job) => <Job job={job} />}
      empty={
        <EmptyState
          icon="checkmark-done-outline"
          title="No failed jobs"
          text="Mail, notifications and other background work that the store gives up on waits here for you."
        />
      }
    />
  );
}

/** @param {{ job: FailedJob }} props */
function Job({ job }) {
  const [retry, retrying] = useRetryJobMutation();
  const [discard] = useDiscardJobMutation();
  const attempt = useAttempt();
  const confirm = useConfirm();

  async function askToDiscard() {
    const agreed = await confirm({
      title: 'Discard this job?',
      text: 'Its work will never be done. A mail or a notification will not be sent.',
      yes: 'Discard the job',
      isDangerous: true,
    });
    if (agreed) await attempt(discard(job.id), 'Job discarded');
  }

  return (
    <Row wrap style={{ paddingVertical: space.m }}>
      <Column gap="xs" style={{ flexGrow: 1, flexBasis: 280 }}>
        <Text variant="strong">{upperFirst(lowerCase(job.kind))}</Text>
        <Text variant="small" color="muted">
          Queued {formatTime(job.createdAt)} · {counted(job.attempts, 'attempt')}
        </Text>
        <Text variant="small" color="bad" selectable>
          {job.lastError}
        </Text>
      </Column>
      <Row gap="l">
        <Button
          kind="secondary"
          small
          label="Retry"
          busy={retrying.isLoading}
          onPress={() => attempt(retry(job.id), 'Trying it again')}
        />
        <Button kind="quiet" small label="Discard" onPress={askToDiscard} />
      </Row>
    </Row>
  );
}
