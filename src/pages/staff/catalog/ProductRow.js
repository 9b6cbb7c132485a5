/** @import { ProductSummary, Standing } from '../../../../server/rules/shapes/catalog.js' */
import { formatCents } from '../../../../server/rules/money.js';
import { counted } from '../../../../server/rules/wording.js';
import { Choice } from '../../../components/Choice';
import { formatTime } from '../../../components/dates';
import { Column, Row } from '../../../components/Layout';
import { Photo } from '../../../components/Photo';
import { TableRow } from '../../../components/TableRow';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { space, useIsWide } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';

/** @type {Record<Standing, { label: string, tone: import('../../../components/Tag').Tone }>} */
export const STANDINGS = {
  active: { label: 'Published', tone: 'good' },
  scheduled: { label: 'Scheduled', tone: 'accent' },
  draft: { label: 'Draft', tone: 'warn' },
  archived: { label: 'Archived', tone: 'muted' },
};

/** @param {ProductSummary} product */
const priceRange = ({ minPriceCents, maxPriceCents, isOnSale }) =>
  [...new Set([minPriceCents, maxPriceCents])].map(formatCents).join('–') +
  (isOnSale ? ' sale' : '');

/** @param {{ product: ProductSummary }} props */
function StockText({ product: { stock } }) {
  return (
    <Text variant="small" color={stock === 0 ? 'bad' : 'text'}>
      {stock === 0 ? 'Sold out' : `${stock.toLocaleString('en-US')} in stock`}
    </Text>
  );
}

/** @param {{ product: ProductSummary }} props */
function StandingTag({ product: { standing, publishAt } }) {
  const { label, tone } = STANDINGS[standing];
  return (
    <Tag
      tone={tone}
      label={standing === 'scheduled' && publishAt ? `Drops ${formatTime(publishAt)}` : label}
    />
  );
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
  { title: 'Status', flex: 1.5, cell: (product) => <StandingTag product={product} /> },
  { title: 'Variants', width: 64, isNumber: true, cell: ({ variantCount }) => variantCount },
  { title: 'Stock', isNumber: true, cell: (product) => <StockText product={product} /> },
  { title: 'Price', flex: 1.4, isNumber: true, cell: priceRange },
];

/** @param {{ product: ProductSummary, isChosen: boolean, onChoose: (isChosen: boolean) => void, onOpen: () => void }} props */
export function ProductRow({ product, isChosen, onChoose, onOpen }) {
  const { title, imageUrl, standing, variantCount } = product;
  return (
    <Row gap="xs">
      <Choice hideLabel label={`Select ${title}`} value={isChosen} onChange={onChoose} />
      <Touchable role="link" onPress={onOpen} style={{ flex: 1 }}>
        {useIsWide() ? (
          <TableRow columns={PRODUCT_COLUMNS} item={product} />
        ) : (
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
        )}
      </Touchable>
    </Row>
  );
}
