import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useUser } from '../../state/session';
import { useOpenPath } from '../navigation';

export function NoProductsYet() {
  const isStaff = useUser()?.isStaff;
  const openPath = useOpenPath();
  return (
    <EmptyState
      icon="storefront-outline"
      title="No products yet"
      text={
        isStaff
          ? 'Add a product or import a catalog file, and it shows here at once.'
          : "We're still stocking the shelves. Please come back soon."
      }
    >
      {isStaff && <Button label="Add products" onPress={() => openPath('/staff/products')} />}
    </EmptyState>
  );
}
