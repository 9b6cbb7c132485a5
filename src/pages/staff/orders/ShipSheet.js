/** @import { BoardOrder } from '../../../../server/rules/shapes/fulfilment.js' */
import { useRef, useState } from 'react';
import { counted } from '../../../../server/rules/wording.js';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { TrackingField } from './TrackingField';

/**
 * Takes a tracking number for each order. What was typed is still there when it opens again.
 * @param {{
 *   orders: BoardOrder[], isOpen: boolean, onClose: () => void, move: import('./bulkMove').Move, isMoving: boolean,
 * }} props
 */
export function ShipSheet({ orders, isOpen, onClose, move, isMoving }) {
  const [typed, setTyped] = useState(/** @type {Record<string, string | undefined>} */ ({}));
  const [hasFailed, setHasFailed] = useState(false);
  const fields = useRef(/** @type {(import('react-native').TextInput | null)[]} */ ([]));
  const ready = orders.flatMap(({ id }) =>
    typed[id]?.trim() ? [{ id, tracking: typed[id] }] : [],
  );

  async function ship() {
    const done = await move({ status: 'shipped', orders: ready });
    setHasFailed(!done);
    if (done) onClose();
  }

  return (
    <Sheet
      title="Enter tracking"
      isOpen={isOpen}
      onClose={onClose}
      footer={
        <>
          <Callout
            tone="bad"
            text={hasFailed && "That didn't go through. It is safe to try again."}
          />
          <Button
            label={`Ship ${counted(ready.length, 'order')}`}
            disabled={ready.length === 0}
            busy={isMoving}
            onPress={ship}
          />
        </>
      }
    >
      <Text variant="small" color="muted">
        Type or scan each label; Enter goes to the next. An order left blank does not ship.
      </Text>
      {orders.map(({ id, number, addressSnapshot }, position) => (
        <TrackingField
          key={id}
          ref={(field) => void (fields.current[position] = field)}
          label={`${number} · ${addressSnapshot.name}`}
          autoFocus={position === 0}
          enterKeyHint="next"
          // react-native-web knows this prop and not its successor, `submitBehavior`.
          blurOnSubmit={false}
          value={typed[id] ?? ''}
          onChangeText={(tracking) => setTyped((before) => ({ ...before, [id]: tracking }))}
          onSubmitEditing={() => fields.current[position + 1]?.focus()}
        />
      ))}
    </Sheet>
  );
}
