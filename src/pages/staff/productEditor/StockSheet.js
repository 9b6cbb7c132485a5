/** @import { StaffVariant } from '../../../../server/rules/shapes/catalog.js' */
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { usePageNavigation } from '../../navigation';
import { StockForm } from '../catalog/StockForm';
import { StockLevels } from '../catalog/StockLevels';
import { variantDetail } from '../variantDetail';

/** @param {{ title: string, variant?: StaffVariant, isOpen: boolean, onClose: () => void }} props `title` is the product's. */
export function StockSheet({ title, variant, isOpen, onClose }) {
  const navigation = usePageNavigation();
  if (!variant) return null;

  function openHistory(/** @type {string} */ id) {
    onClose();
    navigation.navigate('StockHistory', { id });
  }

  return (
    <Sheet
      title={`Stock of ${variantDetail(variant.label) || title}`}
      isOpen={isOpen}
      onClose={onClose}
    >
      <StockLevels variant={variant} />
      <StockForm autoFocus variant={variant} onSaved={onClose} />
      <Button kind="quiet" label="See stock history" onPress={() => openHistory(variant.id)} />
    </Sheet>
  );
}
