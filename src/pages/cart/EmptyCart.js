import { EmptyState } from '../../components/EmptyState';
import { StartShoppingButton } from '../StartShoppingButton';

export function EmptyCart() {
  return (
    <EmptyState
      icon="bag-handle-outline"
      title="Your cart is empty"
      text="Find something for your next project."
    >
      <StartShoppingButton />
    </EmptyState>
  );
}
