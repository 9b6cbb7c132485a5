/** @import { StockItem } from '../../../../server/rules/shapes/catalog.js' */
import { EmptyState } from '../../../components/EmptyState';
import { Column, Section } from '../../../components/Layout';
import { useDashboardQuery } from '../../../state/reports';
import { useStockItemQuery } from '../../../state/staffCatalog';
import { StockChoice } from './StockFinder';

/** What a delivery most likely holds. @param {{ onPick: (item: StockItem) => void }} props */
export function RunningLow({ onPick }) {
  const variants = useDashboardQuery().data?.lowStock;
  if (!variants) return null;
  if (variants.length === 0) {
    return (
      <EmptyState
        icon="barcode-outline"
        title="Nothing is running low"
        text="Low-stock items are listed here, ready to add to a delivery."
      />
    );
  }
  return (
    <Section title="Running low">
      <Column gap="none">
        {variants.map(({ id }) => (
          <LowVariant key={id} id={id} onPick={onPick} />
        ))}
      </Column>
    </Section>
  );
}

/** @param {{ id: string, onPick: (item: StockItem) => void }} props */
function LowVariant({ id, onPick }) {
  const { data: item } = useStockItemQuery(id);
  return item && <StockChoice item={item} onPress={() => onPick(item)} />;
}
