/** @import { Address } from '../../server/rules/shapes/address.js' */
import { addressRules } from '../../server/rules/address.js';
import { Button } from '../components/Button';
import { Callout } from '../components/Callout';
import { Choice } from '../components/Choice';
import { Loadable, LoadFailure } from '../components/Loadable';
import { Page } from '../components/Page';
import {
  useAddAddressMutation,
  useAddressesQuery,
  useChangeAddressMutation,
} from '../state/addresses';
import { useIsOffline } from '../state/connection';
import { useUser } from '../state/session';
import { useStoreDetailsQuery } from '../state/storeDetails';
import { AddressFields, addressValues } from './cart/AddressFields';
import { useDiscardQuestion, usePageNavigation, usePageTitle } from './navigation';
import { useForm } from './useForm';

const GONE = { status: 404, message: "We couldn't find that address." };

/** With the id `new`, it adds one. @param {import('./navigation').PageProps} props */
export function AddressPage({ route }) {
  const id = route.params?.id;
  const query = useAddressesQuery();
  usePageTitle(id === 'new' ? 'New address' : 'Edit address');
  if (id === 'new') return <AddressForm />;
  return (
    <Loadable query={query}>
      {({ items }) => {
        const address = items.find((saved) => saved.id === id);
        return address ? (
          <AddressForm address={address} />
        ) : (
          <LoadFailure error={GONE} onRetry={query.refetch} />
        );
      }}
    </Loadable>
  );
}

/** @param {{ address?: Address }} props */
function AddressForm({ address }) {
  const navigation = usePageNavigation();
  const user = useUser();
  const isOffline = useIsOffline();
  const { data: store } = useStoreDetailsQuery();
  const [add] = useAddAddressMutation();
  const [change] = useChangeAddressMutation();
  const form = useForm({
    initial: { ...addressValues(address ?? { name: user?.displayName }), isDefault: false },
    rules: addressRules(store ?? {}),
    async onSubmit(values) {
      await (address ? change({ ...values, id: address.id }) : add(values)).unwrap();
      navigation.popTo('Addresses');
    },
  });
  useDiscardQuestion(form.hasUnsavedChanges);
  return (
    <Page
      width="form"
      footer={
        <>
          <Callout tone="bad" text={form.error} />
          <Button
            label="Save address"
            busy={form.isBusy}
            disabled={isOffline}
            onPress={form.submit}
          />
        </>
      }
    >
      <AddressFields form={form} />
      {!address?.isDefault && (
        <Choice label="Use as my default address" {...form.choice('isDefault')} />
      )}
    </Page>
  );
}
