import { useEffect } from 'react';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Page } from '../components/Page';
import { PagedList } from '../components/PagedList';
import { useUser } from '../state/session';
import { useWishlistInfiniteQuery } from '../state/wishlist';
import { useOpenPath, usePageNavigation } from './navigation';
import { useMoveToCart } from './wishlist/useMoveToCart';
import { WishlistRow } from './wishlist/WishlistRow';

/** @param {import('./navigation').PageProps} props */
export function WishlistPage({ navigation }) {
  if (useUser()) return <SavedItems />;
  return (
    <Page>
      <EmptyState
        icon="heart-outline"
        title="Keep your favorites"
        text="Sign in to save what you love, and find it on every device."
      >
        <Button label="Sign in" onPress={() => navigation.navigate('SignIn')} />
        <Button
          kind="quiet"
          label="Create an account"
          onPress={() => navigation.navigate('SignIn', { mode: 'sign-up' })}
        />
      </EmptyState>
    </Page>
  );
}

function SavedItems() {
  const query = useWishlistInfiniteQuery();
  const openPath = useOpenPath();
  const { moveToCart, sheet } = useMoveToCart();
  const navigation = usePageNavigation();
  const { refetch } = query;
  // A tab stays mounted, and another device may have changed the list meanwhile.
  useEffect(() => navigation.addListener('focus', () => refetch()), [navigation, refetch]);
  return (
    <>
      <PagedList
        width="wide"
        query={query}
        renderItem={(item) => <WishlistRow item={item} onMove={() => moveToCart(item)} />}
        empty={
          <EmptyState
            icon="heart-outline"
            title="Nothing saved yet"
            text="Tap the heart on anything you'd like to come back to."
          >
            <Button label="Start shopping" onPress={() => openPath('/')} />
          </EmptyState>
        }
      />
      {sheet}
    </>
  );
}
