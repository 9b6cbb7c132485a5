/** @import { StaffOrder } from '../../../../server/rules/shapes/fulfilment.js' */
import { tabOf } from '../../../../server/rules/fulfilment.js';
import { nextStatus, whyNotAdvance } from '../../../../server/rules/orderFlow.js';
import { ActionBar } from '../../../components/ActionBar';
import { Column } from '../../../components/Layout';
import { useAdvanceOrderMutation } from '../../../state/fulfilment';
import { useForm } from '../../useForm';
import { STEP_LABELS } from './boardTabs';
import { TrackingField } from './TrackingField';

/** @param {StaffOrder} order */
export function canMoveOn(order) {
  const status = nextStatus(order.status);
  return status !== null && whyNotAdvance(order, status) === null;
}

/** The one step that the order-flow table allows from here. @param {{ order: StaffOrder }} props */
export function NextStep({ order }) {
  const status = nextStatus(order.status) ?? order.status;
  const isOnHold = tabOf(order) === 'on_hold';
  const [advance] = useAdvanceOrderMutation();
  const form = useForm({
    initial: { tracking: '' },
    onSubmit: ({ tracking }) => advance({ id: order.id, status, tracking }).unwrap(),
  });
  return (
    <ActionBar
      kind={isOnHold ? 'secondary' : 'primary'}
      label={isOnHold ? `${STEP_LABELS[status]} anyway` : STEP_LABELS[status]}
      problem={form.error}
      busy={form.isBusy}
      onPress={form.submit}
    >
      {status === 'shipped' && (
        <Column style={{ flexGrow: 1, flexBasis: 280 }}>
          <TrackingField
            hideLabel
            placeholder="Tracking number"
            onSubmitEditing={form.submit}
            {...form.field('tracking')}
          />
        </Column>
      )}
    </ActionBar>
  );
}
