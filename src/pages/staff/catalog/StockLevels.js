import { Figure } from '../../../components/Figure';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';

/** @param {{ variant: import('../../../../server/rules/shapes/catalog.js').StaffVariant }} props */
export function StockLevels({ variant: { stock, held, unshipped } }) {
  return (
    <Column gap="s">
      <Row wrap align="stretch">
        <Figure label="Unsold" value={stock} />
        <Figure label="Held" value={held} />
        <Figure label="Sold, to ship" value={unshipped} />
      </Row>
      <Text variant="small" color="muted">
        {`Held units are unsold ones in unpaid orders. Counting what is still to ship, you should have ${stock + unshipped} on hand.`}
      </Text>
    </Column>
  );
}
