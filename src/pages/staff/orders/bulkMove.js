/** @import { Moves, MovesDone } from '../../../../server/rules/shapes/fulfilment.js' */
import { useDispatch } from 'react-redux';
import { counted } from '../../../../server/rules/wording.js';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { Text } from '../../../components/Text';
import { useMoveOrdersMutation } from '../../../state/fulfilment';
import { toastShown, useAttempt } from '../../../state/toast';

/** @typedef {(moves: Moves) => Promise<MovesDone | undefined>} Move Undefined after a failure. */

const DONE = { fulfilling: 'being packed', shipped: 'shipped', delivered: 'marked delivered' };

/** Moves many orders, says how many moved, and keeps the reasons for those that did not. */
export function useBulkMove() {
  const dispatch = useDispatch();
  const attempt = useAttempt();
  const [moveOrders, { data, isLoading, reset }] = useMoveOrdersMutation();

  /** @type {Move} */
  async function move(moves) {
    const done = await attempt(moveOrders(moves).unwrap());
    if (done?.moved) {
      dispatch(toastShown({ text: `${counted(done.moved, 'order')} ${DONE[moves.status]}` }));
    }
    return done;
  }

  return { move, isMoving: isLoading, refused: data?.refused ?? [], clearRefused: reset };
}

/** @param {{ refused: MovesDone['refused'], onDismiss: () => void }} props */
export function MoveReport({ refused, onDismiss }) {
  if (refused.length === 0) return null;
  return (
    <Callout tone="bad" text={`${counted(refused.length, 'order')} did not move.`}>
      {refused.map(({ id, number, message }) => (
        <Text key={id} variant="small">
          {number ? `${number}: ${message}` : message}
        </Text>
      ))}
      <Button kind="quiet" small label="Dismiss" onPress={onDismiss} />
    </Callout>
  );
}
