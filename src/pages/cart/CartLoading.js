import { useEffect, useState } from 'react';
import { LoadFailure } from '../../components/Loadable';
import { Skeleton } from '../../components/Skeleton';
import { useCartActions } from '../../state/cart/useCart';
import { UNREACHABLE } from '../../state/http';

const PATIENCE_MS = 10_000;

/** The cart keeps asking a failing server by itself, so its load never ends in an error. */
export function CartLoading() {
  const { reload } = useCartActions();
  const [isLate, setIsLate] = useState(false);
  useEffect(() => {
    if (isLate) return;
    const timer = setTimeout(() => setIsLate(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [isLate]);

  function retry() {
    setIsLate(false);
    reload();
  }
  return isLate ? <LoadFailure error={UNREACHABLE} onRetry={retry} /> : <Skeleton />;
}
