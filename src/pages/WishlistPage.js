import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Page } from '../components/Page';
import { PagedList } from '../components/PagedList';
import { useUser } from '../state/session';
import { useWishlistInfiniteQuery } from '../state/wishlist';
import { useRefetchOnReturn } from './navigation';
import { StartShoppingButton } from './StartShoppingButton';
import { useMoveToCart } from './wishlist/useMoveToCart';
import { WishlistCard } from './wishlist/WishlistCard';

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
  const { moveToCart, sheet } = useMoveToCart();
  useRefetchOnReturn(query.refetch);
  return (
    <>
      <PagedList
        width="wide"
        asGrid
        query={query}
        renderItem={(item) => <WishlistCard item={item} onMove={() => moveToCart(item)} />}
        empty={
          <EmptyState
            icon="heart-outline"
            title="Nothing saved yet"
            text="Tap the heart on anything you'd like to come back to."
          >
            <StartShoppingButton />
          </EmptyState>
        }
      />
      {sheet}
    </>
  );
}
