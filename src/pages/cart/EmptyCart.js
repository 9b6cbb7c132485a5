import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useOpenPath } from '../navigation';

export function EmptyCart() {
  const openPath = useOpenPath();
  return (
    <EmptyState
      icon="bag-handle-outline"
      title="Your cart is empty"
      text="Find something for your next project."
    >
      <Button label="Start shopping" onPress={() => openPath('/')} />
    </EmptyState>
  );
}
