/** @import { StaffAction } from '../../../server/rules/shapes/fulfilment.js' */
import { ChipTabs } from '../../components/ChipTabs';
import { formatTime } from '../../components/dates';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { PagedList, useItems } from '../../components/PagedList';
import { TableHead, TableItem } from '../../components/Table';
import { useStaffLogInfiniteQuery } from '../../state/audit';
import { useOpenPath } from '../navigation';

/** @type {Record<string, { label: string, icon: string } | undefined>} */
const ACTIONS = {
  refund: { label: 'Refunds', icon: 'cash-outline' },
  cancel: { label: 'Cancellations', icon: 'close-circle-outline' },
  price: { label: 'Prices', icon: 'pricetag-outline' },
  hide: { label: 'Reviews', icon: 'eye-off-outline' },
  send: { label: 'Notifications', icon: 'megaphone-outline' },
  import: { label: 'Imports', icon: 'swap-vertical-outline' },
  address: { label: 'Addresses', icon: 'location-outline' },
  tracking: { label: 'Tracking', icon: 'barcode-outline' },
  access: { label: 'Staff access', icon: 'key-outline' },
  discard: { label: 'Jobs', icon: 'construct-outline' },
};

const FILTERS = [
  { value: undefined, label: 'All' },
  ...Object.entries(ACTIONS).map(([value, action]) => ({ value, label: action?.label ?? value })),
];

const iconOf = (/** @type {string} */ action) => ACTIONS[action]?.icon ?? 'document-text-outline';

/** @type {import('../../components/TableRow').TableColumn<StaffAction>[]} */
const COLUMNS = [
  { title: '', width: 22, cell: ({ action }) => <Icon name={iconOf(action)} color="accent" /> },
  { title: 'What', flex: 4, cell: ({ text }) => text },
  { title: 'Who', cell: ({ staffName }) => staffName },
  { title: 'When', width: 168, isNumber: true, cell: ({ createdAt }) => formatTime(createdAt) },
];

/** @param {import('../navigation').PageProps} props */
export function StaffLogPage({ navigation, route }) {
  const action = route.params?.action;
  const log = useStaffLogInfiniteQuery({ action }, { refetchOnMountOrArgChange: true });
  const hasAny = Boolean(useItems(log)?.length);
  return (
    <PagedList
      query={log}
      width="wide"
      header={
        <>
          <ChipTabs
            label="Show"
            options={FILTERS}
            value={action}
            onChange={(next) => navigation.setParams({ action: next })}
          />
          {hasAny && <TableHead columns={COLUMNS} />}
        </>
      }
      renderItem={(/** @type {StaffAction} */ entry) => <Entry entry={entry} />}
      empty={
        <EmptyState
          icon="document-text-outline"
          title="Nothing logged yet"
          text="Refunds, price changes, hidden reviews and sent notifications show here, with who did each."
        />
      }
    />
  );
}

/** @param {{ entry: StaffAction }} props */
function Entry({ entry }) {
  const { action, text, staffName, createdAt, link } = entry;
  const openPath = useOpenPath();
  return (
    <TableItem columns={COLUMNS} item={entry} onPress={link ? () => openPath(link) : undefined}>
      <ListRow
        isPlain
        icon={iconOf(action)}
        title={text}
        detail={`${staffName} · ${formatTime(createdAt)}`}
      />
    </TableItem>
  );
}
