/** @import { Product, Variant } from '../../../server/rules/shapes/catalog.js' */
import { StyleSheet } from 'react-native';
import { factsOf, pricePerOunce } from '../../../server/rules/facts.js';
import { formatCents } from '../../../server/rules/money.js';
import { counted } from '../../../server/rules/wording.js';
import { Column, Row } from '../../components/Layout';
import { Price } from '../../components/Price';
import { Stars } from '../../components/Stars';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { space, TOUCH_SIZE, useIsWide } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { usePageNavigation } from '../navigation';
import { OwnedNote } from '../stash/OwnedNote';

/** @param {{ product: Product, variant: Variant }} props */
export function ProductHeading({ product, variant }) {
  const navigation = usePageNavigation();
  const { priceCents, compareAtCents } = variant;
  const unitPrice = pricePerOunce(priceCents, factsOf(product, variant));
  const percentOff = compareAtCents ? Math.floor(100 - (100 * priceCents) / compareAtCents) : 0;

  return (
    <Column gap="s">
      <Text variant={useIsWide() ? 'hero' : 'title'}>{product.title}</Text>
      {product.ratingCount > 0 && (
        <Touchable
          href={`/products/${product.id}/reviews`}
          onPress={() => navigation.navigate('Reviews', { id: product.id })}
          style={styles.rating}
        >
          <Stars rating={product.ratingAvg} />
          <Text variant="small" color="muted">
            {product.ratingAvg.toFixed(1)} · {counted(product.ratingCount, 'review')}
          </Text>
        </Touchable>
      )}
      <Row wrap gap="m" style={styles.prices}>
        <Price large cents={priceCents} wasCents={compareAtCents} />
        {percentOff > 0 && <Tag tone="accent" label={`${percentOff}% off`} />}
        {unitPrice && !unitPrice.startsWith(`${formatCents(priceCents)} `) && (
          <Text variant="small" color="muted">
            {unitPrice}
          </Text>
        )}
      </Row>
      <OwnedNote productId={product.id} variantId={variant.id} variants={product.variants} />
    </Column>
  );
}

const styles = StyleSheet.create({
  rating: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.s,
    minHeight: TOUCH_SIZE,
    marginVertical: -space.m,
  },
  prices: { rowGap: space.xs },
});
