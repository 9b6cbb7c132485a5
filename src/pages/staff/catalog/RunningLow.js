/** @import { StockItem } from '../../../../server/rules/shapes/catalog.js' */
import { Column, Section } from '../../../components/Layout';
import { useDashboardQuery } from '../../../state/reports';
import { useStockItemQuery } from '../../../state/staffCatalog';
import { StockChoice } from './StockFinder';

/** What a delivery most likely holds. @param {{ onPick: (item: StockItem) => void }} props */
export function RunningLow({ onPick }) {
  const variants = useDashboardQuery().data?.lowStock ?? [];
  if (variants.length === 0) return null;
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
