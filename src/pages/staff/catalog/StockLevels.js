import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';

/** @param {{ variant: import('../../../../server/rules/shapes/catalog.js').StaffVariant }} props */
export function StockLevels({ variant: { stock, held, unshipped } }) {
  const levels = { Unsold: stock, 'Of those, held': held, 'Sold, to ship': unshipped };
  return (
    <Column gap="s">
      <Row align="flex-start">
        {Object.entries(levels).map(([name, units]) => (
          <Column
            key={name}
            gap="none"
            fill
            accessible
            role="group"
            aria-label={`${name}: ${units}`}
          >
            <Text variant="title" role="none">
              {units.toLocaleString('en-US')}
            </Text>
            <Text variant="small" color="muted">
              {name}
            </Text>
          </Column>
        ))}
      </Row>
      <Text variant="small" color="muted">
        {`Held units are in unpaid orders. With what is still to ship, the store should hold ${stock + unshipped}.`}
      </Text>
    </Column>
  );
}
