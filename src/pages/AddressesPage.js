/** @import { Address } from '../../server/rules/shapes/address.js' */
import { AddressText } from '../components/AddressText';
import { Button } from '../components/Button';
import { useConfirm } from '../components/Confirm';
import { EmptyState } from '../components/EmptyState';
import { Card, Column, Row } from '../components/Layout';
import { Loadable } from '../components/Loadable';
import { Page } from '../components/Page';
import { Tag } from '../components/Tag';
import {
  useAddressesQuery,
  useChangeAddressMutation,
  useRemoveAddressMutation,
} from '../state/addresses';
import { useIsOffline } from '../state/connection';
import { useAttempt } from '../state/toast';
import { usePageNavigation } from './navigation';

/** @param {import('./navigation').PageProps} props */
export function AddressesPage({ navigation }) {
  const query = useAddressesQuery();
  const isOffline = useIsOffline();
  const add = (
    <Button
      label="Add an address"
      icon="add"
      disabled={isOffline}
      onPress={() => navigation.navigate('Address', { id: 'new' })}
    />
  );
  return (
    <Loadable query={query}>
      {({ items }) =>
        items.length === 0 ? (
          <EmptyState
            icon="location-outline"
            title="No addresses yet"
            text="Save one now, and checkout takes two taps."
          >
            {add}
          </EmptyState>
        ) : (
          <Page width="form" footer={add} onRefresh={query.refetch}>
            <Column role="list">
              {items.map((address) => (
                <AddressCard key={address.id} address={address} />
              ))}
            </Column>
          </Page>
        )
      }
    </Loadable>
  );
}

/** @param {{ address: Address }} props */
function AddressCard({ address }) {
  const { id, line1, isDefault } = address;
  const navigation = usePageNavigation();
  const [change] = useChangeAddressMutation();
  const [remove] = useRemoveAddressMutation();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const quiet = /** @type {const} */ ({
    kind: 'quiet',
    small: true,
    flush: true,
    disabled: useIsOffline(),
  });

  async function askToRemove() {
    const text = `${line1} leaves your saved addresses. Orders already placed still go there.`;
    if (await confirm({ title: 'Remove this address?', text, yes: 'Remove', isDangerous: true })) {
      await attempt(remove(id), 'Address removed');
    }
  }

  return (
    <Card gap="xs" role="listitem">
      <Row align="flex-start">
        <Column fill>
          <AddressText address={address} />
        </Column>
        {isDefault && <Tag label="Default" tone="accent" />}
      </Row>
      <Row gap="l" wrap>
        <Button
          {...quiet}
          label="Edit"
          aria-label={`Edit ${line1}`}
          onPress={() => navigation.navigate('Address', { id })}
        />
        <Button {...quiet} label="Remove" aria-label={`Remove ${line1}`} onPress={askToRemove} />
        {!isDefault && (
          <Button
            {...quiet}
            label="Make default"
            onPress={() => attempt(change({ id, isDefault: true }))}
          />
        )}
      </Row>
    </Card>
  );
}
