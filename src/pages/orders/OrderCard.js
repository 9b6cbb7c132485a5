/** @import { Order } from '../../../server/rules/shapes/order.js' */
import { View } from 'react-native';
import { formatCents } from '../../../server/rules/money.js';
import { sum } from '../../../server/rules/pricing.js';
import { counted } from '../../../server/rules/wording.js';
import { formatDate } from '../../components/dates';
import { Icon } from '../../components/Icon';
import { Card, Column, Row } from '../../components/Layout';
import { OrderStatusTag } from '../../components/OrderStatusTag';
import { Photo } from '../../components/Photo';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { usePageNavigation } from '../navigation';

const MAX_PHOTOS = 4;

/** An order in a list, known by its pictures. @param {{ order: Order }} props */
export function OrderCard({ order: { id, number, createdAt, lines, status, totalCents } }) {
  const navigation = usePageNavigation();
  const items = counted(sum(lines.map(({ qty }) => qty)), 'item');
  return (
    <Touchable href={`/orders/${id}`} onPress={() => navigation.navigate('Order', { id })}>
      <Card>
        <Column gap="none">
          <Row justify="space-between" wrap>
            <Text variant="strong">{`Order ${number}`}</Text>
            <OrderStatusTag status={status} />
          </Row>
          <Text variant="small" color="muted">
            {[formatDate(createdAt), items, formatCents(totalCents)].join(' · ')}
          </Text>
        </Column>
        <Row gap="xs">
          {lines.slice(0, MAX_PHOTOS).map(({ variantId, imageUrl }) => (
            <Photo key={variantId} url={imageUrl} width={56} />
          ))}
          <View style={{ flex: 1 }}>
            {lines.length > MAX_PHOTOS && (
              <Text variant="label" color="muted">{` +${lines.length - MAX_PHOTOS}`}</Text>
            )}
          </View>
          <Icon name="chevron-forward" size={18} color="muted" />
        </Row>
      </Card>
    </Touchable>
  );
}
