/** @import { StaffOrder } from '../../../../server/rules/shapes/fulfilment.js' */
import { nextStatus, whyNotAdvance } from '../../../../server/rules/orderFlow.js';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { Column, Row } from '../../../components/Layout';
import { useIsWide } from '../../../components/theme';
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
  const isWide = useIsWide();
  const status = nextStatus(order.status) ?? order.status;
  const [advance] = useAdvanceOrderMutation();
  const form = useForm({
    initial: { tracking: '' },
    onSubmit: ({ tracking }) => advance({ id: order.id, status, tracking }).unwrap(),
  });
  const Bar = isWide ? Row : Column;
  return (
    <>
      <Callout tone="bad" text={form.error} />
      <Bar gap="s" justify="flex-end" align={isWide ? 'flex-start' : 'stretch'}>
        {status === 'shipped' && (
          <TrackingField
            hideLabel
            fill={isWide}
            placeholder="Tracking number"
            onSubmitEditing={form.submit}
            {...form.field('tracking')}
          />
        )}
        <Button label={STEP_LABELS[status]} busy={form.isBusy} onPress={form.submit} />
      </Bar>
    </>
  );
}
