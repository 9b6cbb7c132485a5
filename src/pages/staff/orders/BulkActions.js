/** @import { BoardTab, Moves } from '../../../../server/rules/shapes/fulfilment.js' */
import { counted } from '../../../../server/rules/wording.js';
import { Button } from '../../../components/Button';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useIsWide } from '../../../components/theme';
import { STEP_LABELS, TABS } from './boardTabs';
import { usePaperwork } from './usePaperwork';

/** @param {{ orderIds: string[], tab: BoardTab, isMoving: boolean, onMove: (status: Moves['status']) => void }} props */
export function BulkActions({ orderIds, tab, isMoving, onMove }) {
  const isWide = useIsWide();
  const paperwork = usePaperwork(orderIds);
  const { next = [] } = TABS[tab];
  const Bar = isWide ? Row : Column;
  const button = { small: true, style: !isWide && { flex: 1 } };
  return (
    <Bar gap="s" wrap={isWide}>
      <Text variant="label" role="status" style={{ flexGrow: 1 }}>
        {counted(orderIds.length, 'order')} selected
      </Text>
      {next.includes('shipped') && (
        <Row>
          <Button kind="secondary" label="Packing slips" {...button} {...paperwork.slips} />
          <Button kind="secondary" label="Addresses" {...button} {...paperwork.addresses} />
        </Row>
      )}
      <Row>
        {next.map((status, position) => (
          <Button
            key={status}
            kind={position === next.length - 1 ? 'primary' : 'secondary'}
            label={status === 'shipped' ? 'Enter tracking' : STEP_LABELS[status]}
            disabled={isMoving}
            onPress={() => onMove(status)}
            {...button}
          />
        ))}
      </Row>
    </Bar>
  );
}
