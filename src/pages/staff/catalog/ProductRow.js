/** @import { ProductSummary, Standing } from '../../../../server/rules/shapes/catalog.js' */
import { memo } from 'react';
import { formatCents } from '../../../../server/rules/money.js';
import { counted, withCommas } from '../../../../server/rules/wording.js';
import { Column, Row } from '../../../components/Layout';
import { Photo } from '../../../components/Photo';
import { TableItem } from '../../../components/Table';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { space } from '../../../components/theme';
import { useStoreDetailsQuery } from '../../../state/storeDetails';
import { storeClock } from '../storeClock';

/** @type {Record<Standing, { label: string, tone: import('../../../components/Tag').Tone }>} */
export const STANDINGS = {
  active: { label: 'Published', tone: 'good' },
  scheduled: { label: 'Scheduled', tone: 'accent' },
  draft: { label: 'Draft', tone: 'warn' },
  archived: { label: 'Archived', tone: 'muted' },
};

/** @param {ProductSummary} product */
function priceRange({ minPriceCents, maxPriceCents, isOnSale }) {
  if (maxPriceCents === 0) return 'No price';
  const range = [...new Set([minPriceCents, maxPriceCents])].map(formatCents).join('–');
  return isOnSale ? `${range} sale` : range;
}

/** @param {{ product: ProductSummary }} props */
function StockText({ product: { stock } }) {
  return (
    <Text variant="small" color={stock === 0 ? 'bad' : 'text'}>
      {stock === 0 ? 'Sold out' : `${withCommas(stock)} in stock`}
    </Text>
  );
}

/** @param {{ product: ProductSummary }} props */
function StandingTag({ product: { standing, publishAt } }) {
  const timeZone = useStoreDetailsQuery().data?.timeZone;
  const { label, tone } = STANDINGS[standing];
  const drop = standing === 'scheduled' && publishAt && timeZone && storeClock(publishAt, timeZone);
  return <Tag tone={tone} label={drop ? `Drops ${drop.format('MMM D, LT')}` : label} />;
}

/** @type {import('../../../components/TableRow').TableColumn<ProductSummary>[]} */
export const PRODUCT_COLUMNS = [
  {
    title: 'Product',
    flex: 3.5,
    cell: ({ imageUrl, title }) => (
      <Row gap="m" style={{ alignSelf: 'stretch' }}>
        <Photo url={imageUrl} width={44} />
        <Text variant="label" numberOfLines={2} style={{ flex: 1 }}>
          {title}
        </Text>
      </Row>
    ),
  },
  { title: 'Status', flex: 1.7, cell: (product) => <StandingTag product={product} /> },
  { title: 'Variants', width: 64, isNumber: true, cell: ({ variantCount }) => variantCount },
  { title: 'Stock', isNumber: true, cell: (product) => <StockText product={product} /> },
  { title: 'Price', flex: 1.4, isNumber: true, cell: priceRange },
];

/**
 * @param {{
 *   product: ProductSummary, isTicked: boolean, onTick: (id: string, isTicked: boolean) => void, onOpen: (id: string) => void,
 * }} props
 */
function ListedProduct({ product, isTicked, onTick, onOpen }) {
  const { id, title, imageUrl, standing, variantCount } = product;
  return (
    <TableItem
      columns={PRODUCT_COLUMNS}
      item={product}
      tick={{ label: `Select ${title}`, value: isTicked, onChange: (isOn) => onTick(id, isOn) }}
      onPress={() => onOpen(id)}
    >
      <Row gap="m" style={{ paddingVertical: space.m }}>
        <Photo url={imageUrl} width={60} />
        <Column gap="none" fill>
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="small" color="muted">
            {priceRange(product) +
              (variantCount > 1 ? ` · ${counted(variantCount, 'variant')}` : '')}
          </Text>
          <Row wrap>
            <StockText product={product} />
            {standing !== 'active' && <StandingTag product={product} />}
          </Row>
        </Column>
      </Row>
    </TableItem>
  );
}

/** A tick redraws its own row alone. */
export const ProductRow = memo(ListedProduct);
