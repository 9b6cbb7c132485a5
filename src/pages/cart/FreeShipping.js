import { View } from 'react-native';
import { formatCents } from '../../../server/rules/money.js';
import { FREE_SHIPPING_FROM_CENTS } from '../../../server/rules/pricing.js';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { radius, useTheme } from '../../components/theme';

/** How far the cart is from free shipping. @param {{ subtotalCents: number }} props */
export function FreeShipping({ subtotalCents }) {
  const { colors } = useTheme();
  const missingCents = FREE_SHIPPING_FROM_CENTS - subtotalCents;
  const isFree = missingCents <= 0;
  const tone = isFree ? 'good' : 'accent';
  const percent = Math.min(100, (subtotalCents / FREE_SHIPPING_FROM_CENTS) * 100);
  const bar = { height: 6, borderRadius: radius.round };
  return (
    <Column gap="s">
      <Row>
        <Icon name={isFree ? 'checkmark-circle' : 'cube-outline'} size={18} color={tone} />
        <Text variant="label" style={{ flexShrink: 1 }}>
          {isFree
            ? 'You have free shipping'
            : `${formatCents(missingCents)} more for free shipping`}
        </Text>
      </Row>
      <View aria-hidden style={[bar, { backgroundColor: colors.sunken }]}>
        <View style={[bar, { width: `${percent}%`, backgroundColor: colors[tone] }]} />
      </View>
    </Column>
  );
}
