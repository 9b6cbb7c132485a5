/** @import { Card } from '../../server/rules/shapes/search.js' */
import { StyleSheet, View } from 'react-native';
import { counted } from '../../server/rules/wording.js';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Photo } from './Photo';
import { Price } from './Price';
import { Swatch } from './Swatch';
import { Tag } from './Tag';
import { Text } from './Text';
import { space } from './theme';
import { Touchable } from './Touchable';

/**
 * Fills the width that it is given; `width` only chooses the photo's size.
 * @param {{
 *   card: Card, width: number, href: string, onPress: () => void, onApproach: () => void,
 *   corner?: React.ReactNode, note?: React.ReactNode,
 * }} props `onApproach` comes just before a likely press. `corner` is a control over the photo.
 */
export function ProductCard({ card, width, href, onPress, onApproach, corner, note }) {
  const isOnSale = (card.compareAtCents ?? 0) > card.priceCents;
  return (
    <View>
      <Touchable
        role="link"
        href={href}
        onPress={onPress}
        onTouchStart={onApproach}
        onHoverIn={onApproach}
      >
        <Photo url={card.imageUrl} width={width} style={styles.photo} />
        <Column gap="none" style={styles.words}>
          <Text variant="small" numberOfLines={2}>
            {card.title}
          </Text>
          <Price
            cents={card.priceCents}
            wasCents={card.compareAtCents}
            prefix={card.priceVaries ? 'From ' : ''}
          />
          <Details card={card} />
          {note}
        </Column>
        <View style={styles.overPhoto}>
          {card.inStock ? isOnSale && <Tag label="Sale" tone="accent" /> : <Tag label="Sold out" />}
        </View>
      </Touchable>
      <View style={styles.corner}>{corner}</View>
    </View>
  );
}

/** @param {{ card: Card }} props */
function Details({ card: { swatches = [], moreSwatches, variantId, ratingAvg, ratingCount } }) {
  // A lone shade is named in words, and so is the one that a filter picked out.
  const named = swatches.length === 1 || variantId ? swatches[0] : undefined;
  const others = swatches.length - 1 + (moreSwatches ?? 0);
  if (swatches.length === 0 && ratingCount === 0) return null;
  return (
    <Row style={styles.details}>
      {swatches.length > 0 && (
        <Row gap="xs" fill>
          {(named ? [named] : swatches).map(({ name, colorHex }) => (
            <Swatch key={colorHex} colorHex={colorHex} name={named ? undefined : name} size={14} />
          ))}
          <Text variant="caption" color="muted" numberOfLines={1} style={styles.shade}>
            {named?.name}
            {named && others > 0 ? ` +${others}` : ''}
            {!named && moreSwatches ? `+${moreSwatches}` : ''}
          </Text>
        </Row>
      )}
      {ratingCount > 0 && (
        <Row
          gap="xs"
          role="img"
          aria-label={`${ratingAvg.toFixed(1)} out of 5 stars, ${counted(ratingCount, 'review')}`}
        >
          <Icon name="star" size={12} color="star" />
          <Text variant="caption" color="muted">
            {ratingAvg.toFixed(1)}
          </Text>
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', height: 'auto', aspectRatio: 1 },
  words: { gap: 2, paddingTop: space.s, paddingHorizontal: 2 },
  details: { paddingVertical: 2 },
  shade: { flexShrink: 1, textTransform: 'capitalize' },
  overPhoto: {
    position: 'absolute',
    width: '100%',
    aspectRatio: 1,
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    padding: space.s,
  },
  corner: { position: 'absolute', top: 2, right: 2 },
});
