/** @import { Product, Variant } from '../../../server/rules/shapes/catalog.js' */
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { isLimitSpent, roomInCart } from '../../../server/rules/buyAgain.js';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { Stepper } from '../../components/Stepper';
import { useBuyable } from '../../state/cart/allowance';
import { useAddToCart, useCart } from '../../state/cart/useCart';
import { useOpenPath } from '../navigation';
import { NotifyMeButton } from './NotifyMeButton';

/** The page's main action. @param {{ product: Product, variant: Variant }} props */
export function BuyBar({ product, variant }) {
  const addToCart = useAddToCart();
  const openPath = useOpenPath();
  const buyable = useBuyable(product);
  const room = roomInCart(buyable, variant, useCart().lines);
  const [wanted, setWanted] = useState(1);
  const qty = Math.min(wanted, room);

  if (isLimitSpent(buyable)) return <Button kind="secondary" label="Limit reached" disabled />;
  if (variant.stock === 0) return <NotifyMeButton variantId={variant.id} />;
  if (room === 0) {
    return <Button label="Go to cart" icon="bag-check-outline" onPress={() => openPath('/cart')} />;
  }

  function add() {
    addToCart(buyable, variant, qty);
    setWanted(1);
  }

  return (
    <Row gap="m" align="stretch">
      <Stepper label="quantity" value={qty} max={room} onChange={setWanted} />
      <Button label="Add to cart" icon="bag-add-outline" onPress={add} style={styles.add} />
    </Row>
  );
}

const styles = StyleSheet.create({ add: { flex: 1 } });
