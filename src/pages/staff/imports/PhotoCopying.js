import { imageCopyLine } from '../../../../server/rules/imports.js';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { Section } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useIsOffline } from '../../../state/connection';
import { useImageCopy, useStartImageCopyMutation } from '../../../state/imports';
import { useAttempt } from '../../../state/toast';
import { FindingList } from './FindingList';
import { ProgressBar } from './ProgressBar';

export function PhotoCopying() {
  const { data: copy } = useImageCopy();
  const [start, { isLoading }] = useStartImageCopyMutation();
  const attempt = useAttempt();
  const isOffline = useIsOffline();
  const isDone = copy?.status === 'done';
  return (
    <Section title="Photos">
      <Text color="muted">
        Imported photos are links to your old store, and stop working when it closes. Copy them here
        first.
      </Text>
      {isDone && (
        <Callout
          tone={copy.failed > 0 ? 'warn' : 'good'}
          text={`Last time: ${imageCopyLine(copy)}`}
        />
      )}
      {isDone && copy.failed > 0 && (
        <FindingList title="Not copied" count={copy.failed} lines={copy.failures} />
      )}
      {copy?.status === 'copying' ? (
        <ProgressBar things="photos" done={copy.copied + copy.failed} total={copy.total} />
      ) : (
        <Button
          kind="secondary"
          icon="images-outline"
          label="Copy linked photos"
          busy={isLoading}
          disabled={isOffline}
          onPress={() => attempt(start())}
          style={{ alignSelf: 'flex-start' }}
        />
      )}
    </Section>
  );
}
