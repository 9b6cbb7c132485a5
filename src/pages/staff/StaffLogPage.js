/** @import { StaffAction } from '../../../server/rules/shapes/fulfilment.js' */
import { ChipTabs } from '../../components/ChipTabs';
import { formatTime } from '../../components/dates';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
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
  { value: undefined, label: 'Everything' },
  ...Object.entries(ACTIONS).map(([value, action]) => ({ value, label: action?.label ?? value })),
];

/** @param {import('../navigation').PageProps} props */
export function StaffLogPage({ navigation, route }) {
  const action = route.params?.action;
  const log = useStaffLogInfiniteQuery({ action }, { refetchOnMountOrArgChange: true });
  return (
    <PagedList
      query={log}
      width="wide"
      header={
        <ChipTabs
          label="Show"
          options={FILTERS}
          value={action}
          onChange={(next) => navigation.setParams({ action: next })}
        />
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
function Entry({ entry: { action, text, staffName, createdAt, link } }) {
  const openPath = useOpenPath();
  return (
    <ListRow
      icon={ACTIONS[action]?.icon ?? 'document-text-outline'}
      title={text}
      detail={`${staffName} · ${formatTime(createdAt)}`}
      onPress={link ? () => openPath(link) : undefined}
    />
  );
}
