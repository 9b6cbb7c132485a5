import { formatCents } from '../../server/rules/money.js';
import { Row } from './Layout';
import { Text } from './Text';

/** @param {{ cents: number, wasCents?: number | null, prefix?: string, large?: boolean }} props */
export function Price({ cents, wasCents, prefix = '', large }) {
  const isOnSale = wasCents != null && wasCents > cents;
  return (
    <Row align="baseline" wrap style={{ rowGap: 0 }}>
      <Text
        variant="strong"
        color={isOnSale ? 'accent' : 'text'}
        style={large && { fontSize: 22, lineHeight: 28 }}
      >
        {prefix + formatCents(cents)}
      </Text>
      {isOnSale && (
        <Text variant="small" color="muted">
          was{' '}
          <Text variant="small" color="muted" style={{ textDecorationLine: 'line-through' }}>
            {formatCents(wasCents)}
          </Text>
        </Text>
      )}
    </Row>
  );
}
