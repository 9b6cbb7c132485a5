import { useFocusEffect } from '@react-navigation/native';
import { Fragment } from 'react';
import { blocksCheckout } from '../../server/rules/cart.js';
import { formatCents } from '../../server/rules/money.js';
import { Button } from '../components/Button';
import { Callout } from '../components/Callout';
import { Column, Row, Stitch } from '../components/Layout';
import { OrderTotals } from '../components/OrderTotals';
import { Page } from '../components/Page';
import { SummaryPage } from '../components/SummaryPage';
import { Text } from '../components/Text';
import { useIsWide } from '../components/theme';
import { useCart, useCartActions, useIsCartLoading } from '../state/cart/useCart';
import { useIsOffline } from '../state/connection';
import { ProductShelf } from './browse/ProductShelf';
import { CartLine } from './cart/CartLine';
import { CartLoading } from './cart/CartLoading';
import { EmptyCart } from './cart/EmptyCart';
import { FreeShipping } from './cart/FreeShipping';
import { PromoCode } from './cart/PromoCode';
import { useHomeContent } from './home/useHomeContent';

/** @param {import('./navigation').PageProps} props */
export function CartPage({ navigation }) {
  const { lines, totals, offer, notes } = useCart();
  const { reload, keep } = useCartActions();
  const isLoading = useIsCartLoading();
  const isOffline = useIsOffline();
  const isWide = useIsWide();
  useFocusEffect(reload);

  if (isLoading) return <CartLoading />;
  const news = (
    <Callout tone="warn" text={notes.join('\n')}>
      <Button label="Got it" kind="secondary" small onPress={() => keep({ notes: [] })} />
    </Callout>
  );
  if (lines.length === 0) {
    return (
      <Page width="wide" onRefresh={reload}>
        {news}
        <EmptyCart />
        <JustIn />
      </Page>
    );
  }

  const obstacle =
    (isOffline && 'Checkout needs a connection. Your cart is saved.') ||
    (lines.some(blocksCheckout) && 'Update the marked items to check out.');
  return (
    <SummaryPage
      onRefresh={reload}
      summary={
        <>
          <PromoCode offer={offer} subtotalCents={totals.subtotalCents} />
          <OrderTotals totals={totals} taxNote="At checkout" />
        </>
      }
      action={
        <>
          {obstacle && (
            <Text variant="small" color="muted" align="center">
              {obstacle}
            </Text>
          )}
          <Row gap="l">
            {!isWide && (
              <Column gap="none" aria-hidden>
                <Text variant="caption" color="muted">
                  Before tax
                </Text>
                <Text variant="strong">{formatCents(totals.totalCents)}</Text>
              </Column>
            )}
            <Button
              label="Checkout"
              disabled={Boolean(obstacle)}
              onPress={() => navigation.navigate('Checkout')}
              style={{ flex: 1 }}
            />
          </Row>
        </>
      }
    >
      {news}
      <FreeShipping subtotalCents={totals.subtotalCents} />
      <Column gap="l" role="list">
        {lines.map((line, position) => (
          <Fragment key={line.variantId}>
            {position > 0 && <Stitch />}
            <CartLine {...line} />
          </Fragment>
        ))}
      </Column>
    </SummaryPage>
  );
}

function JustIn() {
  return <ProductShelf title="Just in" cards={useHomeContent().newest.data?.items ?? []} />;
}
