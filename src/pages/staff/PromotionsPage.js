/** @import { Promotion } from '../../../server/rules/shapes/promotion.js' */
import { describeOffer } from '../../../server/rules/offers.js';
import { formatDate } from '../../components/dates';
import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { PageFooter } from '../../components/Page';
import { PagedList, useItems } from '../../components/PagedList';
import { TableHead, TableItem } from '../../components/Table';
import { Text } from '../../components/Text';
import { usePromotionsInfiniteQuery } from '../../state/promotions';
import { PhaseTag, usesOf } from './promotions/Standing';
import { useListAction } from './useListAction';

/** @type {Record<'name' | 'offer' | 'dates' | 'audience' | 'uses', (promotion: Promotion) => string>} */
const WORDS = {
  name: ({ code, headline }) => code ?? headline,
  offer: (promotion) => (promotion.code ? describeOffer(promotion) : 'Announcement'),
  dates: ({ firstDay, lastDay }) => `${formatDate(firstDay)} – ${formatDate(lastDay)}`,
  audience: ({ showInBanner, notifiedAt }) =>
    (showInBanner ? 'Public' : 'Private') + (notifiedAt ? ', notified' : ''),
  uses: usesOf,
};

const phaseTag = (/** @type {Promotion} */ promotion) => <PhaseTag promotion={promotion} />;

/** @type {import('../../components/TableRow').TableColumn<Promotion>[]} */
const COLUMNS = [
  {
    title: 'Promotion',
    flex: 2,
    cell: (promotion) => (
      <Text variant="label" style={{ maxWidth: '100%' }}>
        {WORDS.name(promotion)}
      </Text>
    ),
  },
  { title: 'Offer', flex: 2, cell: WORDS.offer },
  { title: 'Dates', flex: 2, cell: WORDS.dates },
  { title: 'Audience', cell: WORDS.audience },
  { title: 'Uses', cell: WORDS.uses },
  { title: 'Status', width: 104, cell: phaseTag },
];

/** @param {import('../navigation').PageProps} props */
export function PromotionsPage({ navigation }) {
  const query = usePromotionsInfiniteQuery();
  const hasAny = Boolean(useItems(query)?.length);
  const open = (/** @type {string} */ id) => () => navigation.navigate('PromotionEditor', { id });
  const addButton = useListAction({ label: 'Add promotion', icon: 'add', onPress: open('new') });

  /** @param {Promotion} promotion */
  function renderItem(promotion) {
    const reach = [WORDS.audience(promotion), WORDS.uses(promotion)].filter(Boolean).join(' · ');
    const detail = [WORDS.offer(promotion), WORDS.dates(promotion), reach].join('\n');
    return (
      <TableItem columns={COLUMNS} item={promotion} onPress={open(promotion.id)}>
        <ListRow title={WORDS.name(promotion)} detail={detail} after={phaseTag(promotion)} />
      </TableItem>
    );
  }

  return (
    <Column gap="none" fill>
      <PagedList
        width="wide"
        query={query}
        renderItem={renderItem}
        header={hasAny && <TableHead columns={COLUMNS} />}
        empty={
          <EmptyState
            icon="megaphone-outline"
            title="No promotions yet"
            text="Offer a discount code, or announce a drop on Home and by notification."
          />
        }
      />
      {addButton && <PageFooter width="wide">{addButton}</PageFooter>}
    </Column>
  );
}
