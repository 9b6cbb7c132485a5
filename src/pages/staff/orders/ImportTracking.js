/** @import { TrackingFile } from '../../../../server/rules/shapes/fulfilment.js' */
import { useState } from 'react';
import { counted } from '../../../../server/rules/wording.js';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { Column } from '../../../components/Layout';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { pickFile } from '../../../platform/files';
import { useMatchTrackingFileMutation } from '../../../state/fulfilment';
import { messageOf } from '../../../state/http';
import { useAttempt } from '../../../state/toast';

const MAX_FAULTS_SHOWN = 50;

/** @param {{ move: import('./bulkMove').Move, isMoving: boolean }} props */
export function ImportTracking({ move, isMoving }) {
  const attempt = useAttempt();
  const [matchFile, { data: matched, error, isLoading }] = useMatchTrackingFileMutation();
  const [isOpen, setIsOpen] = useState(false);
  const ready = matched?.ready ?? [];

  async function choose() {
    const file = await attempt(pickFile());
    if (!file) return;
    await matchFile(file.blob);
    setIsOpen(true);
  }

  async function ship() {
    await move({ status: 'shipped', orders: ready.map(({ id, tracking }) => ({ id, tracking })) });
    setIsOpen(false);
  }

  return (
    <>
      <Button
        kind="secondary"
        small
        icon="barcode-outline"
        label="Import tracking"
        busy={isLoading}
        style={{ flexGrow: 1 }}
        onPress={choose}
      />
      <Sheet
        title="Import tracking"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        footer={
          ready.length > 0 ? (
            <Button
              label={`Ship ${counted(ready.length, 'order')}`}
              busy={isMoving}
              onPress={ship}
            />
          ) : (
            <Button
              kind="secondary"
              label="Choose another file"
              busy={isLoading}
              onPress={choose}
            />
          )
        }
      >
        {error && <Callout tone="bad" text={messageOf(error)} />}
        {matched && <Preview matched={matched} />}
      </Sheet>
    </>
  );
}

/** @param {{ matched: TrackingFile }} props */
function Preview({ matched: { ready, refused, alreadyShipped } }) {
  const unshown = refused.length - MAX_FAULTS_SHOWN;
  return (
    <>
      {refused.length > 0 && (
        <Callout tone="bad" text={`${counted(refused.length, 'row')} cannot be used.`}>
          {refused.slice(0, MAX_FAULTS_SHOWN).map(({ row, message }) => (
            <Text key={row} variant="small">
              Row {row}: {message}
            </Text>
          ))}
          {unshown > 0 && <Text variant="small">And {unshown} more.</Text>}
        </Callout>
      )}
      <Callout
        text={
          alreadyShipped > 0 &&
          `${counted(alreadyShipped, 'order')} already shipped with the same number.`
        }
      />
      <Text>
        {ready.length > 0
          ? 'These will be marked shipped, and each shopper gets their tracking number.'
          : 'This file has nothing to ship.'}
      </Text>
      {ready.map(({ id, number, name, tracking }) => (
        <Column key={id} gap="none">
          <Text variant="label">
            {number} · {name}
          </Text>
          <Text variant="small" color="muted">
            {tracking}
          </Text>
        </Column>
      ))}
    </>
  );
}
