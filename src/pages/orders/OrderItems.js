/** @import { Order } from '../../../server/rules/shapes/order.js' */
import { Button } from '../../components/Button';
import { Row, Section } from '../../components/Layout';
import { OrderLines, UNDER_LINE_TITLE } from '../../components/OrderLines';
import { usePageNavigation } from '../navigation';
import { BuyAgainButton } from '../stash/BuyAgainButton';

const SETTLED = ['delivered', 'cancelled', 'refunded'];

/** @param {{ order: Order }} props */
export function OrderItems({ order: { lines, status } }) {
  const navigation = usePageNavigation();
  const canBuySingly = lines.length > 1 && SETTLED.includes(status);
  const isDelivered = status === 'delivered';
  return (
    <Section title="Items">
      <OrderLines
        lines={lines}
        onOpen={({ productId, variantId }) =>
          navigation.navigate('Product', { id: productId, variant: variantId })
        }
        renderExtra={(line) =>
          (canBuySingly || isDelivered) && (
            <Row gap="l" wrap style={UNDER_LINE_TITLE}>
              {isDelivered && (
                <Button
                  label="Write review"
                  icon="star-outline"
                  flush
                  kind="quiet"
                  small
                  onPress={() => navigation.navigate('WriteReview', { id: line.productId })}
                />
              )}
              {canBuySingly && <BuyAgainButton lines={[line]} small quiet />}
            </Row>
          )
        }
      />
    </Section>
  );
}
