/** @import { StaffOrder } from '../../../../server/rules/shapes/fulfilment.js' */
import { useState } from 'react';
import { Linking } from 'react-native';
import { addressRules } from '../../../../server/rules/address.js';
import {
  canCorrectAddress,
  canCorrectTracking,
  trackingRules,
} from '../../../../server/rules/fulfilment.js';
import { isPackable } from '../../../../server/rules/orderFlow.js';
import { AddressText } from '../../../components/AddressText';
import { Button } from '../../../components/Button';
import { Column, Row, Section } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useCorrectAddressMutation, useCorrectTrackingMutation } from '../../../state/fulfilment';
import { useAttempt } from '../../../state/toast';
import { FormSheet } from '../../account/FormSheet';
import { AddressFields, addressValues } from '../../cart/AddressFields';
import { usePageNavigation } from '../../navigation';
import { useForm } from '../../useForm';
import { TrackingField } from './TrackingField';
import { usePaperwork } from './usePaperwork';

/** The server holds the order to its own state, wherever that is. */
const ADDRESS_RULES = addressRules({ shipsToTerritories: true, shipsToMilitary: true });

/** @param {{ order: StaffOrder }} props */
export function Shipping({ order }) {
  const { slips } = usePaperwork([order.id]);
  const attempt = useAttempt();
  const navigation = usePageNavigation();
  const { email, tracking, trackingUrl, carrier } = order;
  return (
    <>
      <Section title="Ship to">
        <Row align="flex-start">
          <Column gap="xs" fill>
            <AddressText address={order.addressSnapshot} />
            <Text variant="small" color="muted" selectable>
              {email ?? 'This account has been deleted.'}
            </Text>
          </Column>
          {email ? (
            <Button
              kind="quiet"
              small
              label="Their orders"
              onPress={() => navigation.push('OrderBoard', { query: email })}
            />
          ) : null}
        </Row>
        {canCorrectAddress(order) && (
          <Row wrap>
            {isPackable(order) && <Button kind="secondary" small label="Packing slip" {...slips} />}
            <CorrectAddress order={order} />
          </Row>
        )}
      </Section>
      {tracking ? (
        <Section title="Tracking">
          <Text selectable>{[carrier, tracking].filter(Boolean).join(' ')}</Text>
          <Row wrap>
            {trackingUrl ? (
              <Button
                kind="secondary"
                small
                role="link"
                icon="open-outline"
                label="Track parcel"
                onPress={() => attempt(Linking.openURL(trackingUrl))}
              />
            ) : null}
            {canCorrectTracking(order) && <CorrectTracking order={order} />}
          </Row>
        </Section>
      ) : null}
    </>
  );
}

/** @param {{ order: StaffOrder }} props */
function CorrectAddress({ order }) {
  const [correct] = useCorrectAddressMutation();
  return (
    <Correction
      title="Correct address"
      about="The state must stay the same, because tax was charged for it. Print the slip again afterwards."
      initial={addressValues(order.addressSnapshot)}
      rules={ADDRESS_RULES}
      save={(address) => correct({ id: order.id, ...address }).unwrap()}
    >
      {(form) => <AddressFields form={form} />}
    </Correction>
  );
}

/** @param {{ order: StaffOrder }} props */
function CorrectTracking({ order }) {
  const [correct] = useCorrectTrackingMutation();
  return (
    <Correction
      title="Correct tracking"
      about="The shopper is sent the new number."
      initial={{ tracking: order.tracking ?? '' }}
      rules={trackingRules}
      save={({ tracking }) => correct({ id: order.id, tracking }).unwrap()}
    >
      {(form) => <TrackingField onSubmitEditing={form.submit} {...form.field('tracking')} />}
    </Correction>
  );
}

/**
 * A button that opens a small form. Edits that were not saved are there when it opens again.
 * @template {Record<string, string>} Values
 * @param {{
 *   title: string, about: string, initial: Values, rules: import('../../../../server/rules/fields.js').Constraints,
 *   save: (values: Values) => Promise<unknown>, children: (form: ReturnType<typeof useForm<Values>>) => React.ReactNode,
 * }} props
 */
function Correction({ title, about, initial, rules, save, children }) {
  const [isOpen, setIsOpen] = useState(false);
  const form = useForm({
    initial,
    rules,
    async onSubmit(values) {
      await save(values);
      setIsOpen(false);
    },
  });

  function open() {
    if (!form.hasUnsavedChanges) form.reset();
    setIsOpen(true);
  }

  return (
    <>
      <Button kind="secondary" small label={title} onPress={open} />
      <FormSheet
        title={title}
        action="Save"
        form={form}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <Text variant="small" color="muted">
          {about}
        </Text>
        {children(form)}
      </FormSheet>
    </>
  );
}
