/** @import { List } from '../../../../server/rules/shapes/common.js' */
/** @import { BestSeller, Dashboard } from '../../../../server/rules/shapes/fulfilment.js' */
import { counted } from '../../../../server/rules/wording.js';
import { Button } from '../../../components/Button';
import { Column, Row, Section } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { Loadable } from '../../../components/Loadable';
import { Photo } from '../../../components/Photo';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { usePageNavigation } from '../../navigation';
import { variantDetail } from '../variantDetail';

/** @param {{ query: import('../../../components/Loadable').Loading<List<BestSeller>> }} props */
export function BestSellers({ query }) {
  const navigation = usePageNavigation();
  return (
    <Section title="Best sellers">
      <Loadable query={query}>
        {({ items }) => (
          <Column gap="none">
            {items.length === 0 && <Text color="muted">What sells most will show here.</Text>}
            {items.map(({ id, title, imageUrl, units }) => (
              <ListRow
                key={id}
                title={title}
                detail={`${counted(units, 'unit')} sold`}
                before={<Photo url={imageUrl} width={44} />}
                onPress={() => navigation.navigate('ProductEditor', { id })}
              />
            ))}
          </Column>
        )}
      </Loadable>
    </Section>
  );
}

/** @param {{ variants: Dashboard['lowStock'] }} props */
export function LowStock({ variants }) {
  const navigation = usePageNavigation();
  const receive = () => navigation.navigate('ReceiveStock');
  return (
    <Section
      title="Low stock"
      action={<Button kind="quiet" small label="Receive" onPress={receive} />}
    >
      <Column gap="none">
        {variants.length === 0 && <Text color="muted">Nothing is running low.</Text>}
        {variants.map(({ id, title, label, stock, waiting }) => (
          <ListRow
            key={id}
            title={title}
            detail={variantDetail(label, waiting > 0 && `${counted(waiting, 'shopper')} waiting`)}
            after={
              stock > 0 ? (
                <Tag tone="warn" label={`${stock} left`} />
              ) : (
                <Tag tone="bad" label="Sold out" />
              )
            }
            onPress={() => navigation.navigate('StockHistory', { id })}
          />
        ))}
      </Column>
    </Section>
  );
}

/** @param {{ searches: Dashboard['missedSearches'] }} props */
export function MissedSearches({ searches }) {
  const navigation = usePageNavigation();
  const openSynonyms = () => navigation.navigate('Synonyms');
  return (
    <Section
      title="Searches with no match"
      action={<Button kind="quiet" small label="Synonyms" onPress={openSynonyms} />}
    >
      {searches.length === 0 && <Text color="muted">None so far.</Text>}
      {searches.map(({ query, count }) => (
        <Row key={query} justify="space-between">
          <Text style={{ flexShrink: 1 }}>“{query}”</Text>
          <Text variant="small" color="muted">
            {counted(count, 'time')}
          </Text>
        </Row>
      ))}
    </Section>
  );
}
