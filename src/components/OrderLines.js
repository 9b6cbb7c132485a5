/** @import { OrderLine } from '../../server/rules/shapes/order.js' */
import { formatCents } from '../../server/rules/money.js';
import { isPlaceholderLabel } from '../../server/rules/variantChoice.js';
import { Column, Row } from './Layout';
import { Photo } from './Photo';
import { Text } from './Text';
import { space } from './theme';
import { Touchable } from './Touchable';

const PHOTO_WIDTH = 60;

/** Tucks a row of quiet buttons from `renderExtra` under the line's words. */
export const UNDER_LINE_TITLE = { marginLeft: PHOTO_WIDTH + space.m, marginTop: -space.m };

/**
 * @template {Pick<OrderLine, 'variantId' | 'title' | 'label' | 'imageUrl' | 'qty' | 'unitPriceCents'> & { refundedQty?: number }} Line
 * @param {{ lines: Line[], onOpen?: (line: Line) => void, renderExtra?: (line: Line) => React.ReactNode }} props
 *   `renderExtra` goes under each line, and may hold controls.
 */
export function OrderLines({ lines, onOpen, renderExtra }) {
  return (
    <Column role="list">
      {lines.map((line) => {
        const summary = (
          <Row gap="m" align="flex-start">
            <Photo url={line.imageUrl} width={PHOTO_WIDTH} />
            <Column gap="none" fill>
              <Text variant="strong">{line.title}</Text>
              <Text variant="small" color="muted">
                {[
                  !isPlaceholderLabel(line.label) && line.label,
                  `${line.qty} × ${formatCents(line.unitPriceCents)}`,
                ]
                  .filter(Boolean)
                  .join(' · ')}
              </Text>
              {line.refundedQty ? (
                <Text variant="small" color="warn">{`${line.refundedQty} refunded`}</Text>
              ) : null}
            </Column>
            <Text>{formatCents(line.qty * line.unitPriceCents)}</Text>
          </Row>
        );
        return (
          <Column key={line.variantId} gap="xs" role="listitem">
            {onOpen ? (
              <Touchable role="link" onPress={() => onOpen(line)}>
                {summary}
              </Touchable>
            ) : (
              summary
            )}
            {renderExtra?.(line)}
          </Column>
        );
      })}
    </Column>
  );
}
