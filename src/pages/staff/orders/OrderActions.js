/** @import { BoardTab, Moves } from '../../../../server/rules/shapes/fulfilment.js' */
import { counted } from '../../../../server/rules/wording.js';
import { Button } from '../../../components/Button';
import { BAR_BUTTON, SelectionBar } from '../../../components/SelectionBar';
import { STEP_LABELS, TABS } from './boardTabs';
import { usePaperwork } from './usePaperwork';

/**
 * @param {{
 *   orderIds: string[], tab: BoardTab, isMoving: boolean, onMove: (status: Moves['status']) => void, onClear: () => void,
 * }} props
 */
export function OrderActions({ orderIds, tab, isMoving, onMove, onClear }) {
  const paperwork = usePaperwork(orderIds);
  const { next = [] } = TABS[tab];
  return (
    <SelectionBar count={counted(orderIds.length, 'order')} onClear={onClear}>
      {next.includes('shipped') && (
        <>
          <Button {...BAR_BUTTON} label="Packing slips" {...paperwork.slips} />
          <Button {...BAR_BUTTON} label="Addresses" {...paperwork.addresses} />
        </>
      )}
      {next.map((status, position) => (
        <Button
          key={status}
          {...BAR_BUTTON}
          kind={position === next.length - 1 ? 'primary' : 'secondary'}
          label={status === 'shipped' ? 'Enter tracking' : STEP_LABELS[status]}
          disabled={isMoving}
          onPress={() => onMove(status)}
        />
      ))}
    </SelectionBar>
  );
}
