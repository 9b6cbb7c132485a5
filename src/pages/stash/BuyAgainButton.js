/** @import { PastLine } from '../../../server/rules/buyAgain.js' */
import { useState } from 'react';
import { planRebuy } from '../../../server/rules/buyAgain.js';
import { itemName } from '../../../server/rules/variantChoice.js';
import { counted } from '../../../server/rules/wording.js';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useLoadBuyable } from '../../state/cart/allowance';
import { useAddToCart, useCart } from '../../state/cart/useCart';
import { useAttempt } from '../../state/toast';
import { useOpenPath } from '../navigation';

/** @typedef {{ line: PastLine, qty: number, changes: string[] }} Outcome */

/** @param {import('../../state/http').ApiError} error */
function nullIfGone(error) {
  if (error.status === 404) return null;
  throw error;
}

/**
 * Puts past lines in the cart at today's prices, and says what has changed since.
 * @param {{ lines: PastLine[], label?: string, small?: boolean, quiet?: boolean }} props
 */
export function BuyAgainButton({ lines, label = 'Buy again', small, quiet }) {
  const loadProduct = useLoadBuyable();
  const addToCart = useAddToCart();
  const cart = useCart();
  const attempt = useAttempt();
  const [isBusy, setIsBusy] = useState(false);
  const [outcomes, setOutcomes] = useState(/** @type {Outcome[]} */ ([]));
  const [isOpen, setIsOpen] = useState(false);

  async function buyAgain() {
    setIsBusy(true);
    const productIds = [...new Set(lines.map((line) => line.productId))];
    const products = await attempt(
      Promise.all(productIds.map((id) => loadProduct(id).catch(nullIfGone))),
    );
    setIsBusy(false);
    if (!products) return;

    const results = lines.map((line) => {
      const product = products[productIds.indexOf(line.productId)];
      const { variant, qty, changes } = planRebuy(line, product, cart.lines);
      if (product && variant) addToCart(product, variant, qty);
      return { line, qty, changes };
    });
    setOutcomes(results);
    setIsOpen(results.some(({ changes }) => changes.length > 0));
  }

  return (
    <>
      <Button
        kind={quiet ? 'quiet' : 'secondary'}
        flush={quiet}
        icon="repeat"
        label={label}
        aria-label={lines.length === 1 && small ? `${label}: ${itemName(lines[0])}` : undefined}
        small={small}
        busy={isBusy}
        onPress={buyAgain}
      />
      <ChangesSheet outcomes={outcomes} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

/** @param {{ outcomes: Outcome[], isOpen: boolean, onClose: () => void }} props */
function ChangesSheet({ outcomes, isOpen, onClose }) {
  const openPath = useOpenPath();
  const added = outcomes.reduce((sum, { qty }) => sum + qty, 0);

  function goToCart() {
    onClose();
    openPath('/cart');
  }

  return (
    <Sheet
      title="Since you last bought"
      isOpen={isOpen}
      onClose={onClose}
      footer={added > 0 && <Button label="Go to cart" onPress={goToCart} />}
    >
      <Text color="muted">
        {added > 0 ? `We added ${counted(added, 'item')} to your cart.` : 'Nothing was added.'}
      </Text>
      <Column gap="none">
        {outcomes
          .filter(({ changes }) => changes.length > 0)
          .map(({ line, qty, changes }) => (
            <ListRow
              key={line.variantId}
              title={itemName(line)}
              detail={changes.join('. ')}
              after={qty > 0 ? <Tag tone="good" label="Added" /> : <Tag label="Left out" />}
            />
          ))}
      </Column>
    </Sheet>
  );
}
