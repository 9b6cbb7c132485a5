/** @import { StashItem } from '../../server/rules/shapes/lists.js' */
import { useState } from 'react';
import { stashRules } from '../../server/rules/lists.js';
import { itemName } from '../../server/rules/variantChoice.js';
import { counted } from '../../server/rules/wording.js';
import { Button } from '../components/Button';
import { Callout } from '../components/Callout';
import { EmptyState } from '../components/EmptyState';
import { Field } from '../components/Field';
import { PagedList } from '../components/PagedList';
import { Sheet } from '../components/Sheet';
import { Text } from '../components/Text';
import { useIsOffline } from '../state/connection';
import {
  useRemoveFromStashMutation,
  useSaveToStashMutation,
  useStashInfiniteQuery,
} from '../state/stash';
import { useAttempt } from '../state/toast';
import { useOpenPath } from './navigation';
import { SavedRow } from './product/SavedRow';
import { BuyAgainButton } from './stash/BuyAgainButton';
import { monthOf } from './stash/OwnedNote';
import { useForm } from './useForm';

export function StashPage() {
  const query = useStashInfiniteQuery();
  const openPath = useOpenPath();
  const total = query.data?.pages[0].total ?? 0;
  return (
    <PagedList
      width="wide"
      query={query}
      header={
        total > 0 && (
          <Text color="muted">
            {counted(total, 'supply', 'supplies')} on your shelves. We mark what you own as you
            browse, so you won't buy it twice.
          </Text>
        )
      }
      renderItem={(item) => <StashRow item={item} />}
      empty={
        <EmptyState
          icon="file-tray-full-outline"
          title="Your stash is empty"
          text={
            'What you buy here lands in it. Tap "I already own this" on a product to add the rest.'
          }
        >
          <Button label="Start shopping" onPress={() => openPath('/')} />
        </EmptyState>
      }
    />
  );
}

/** @param {{ item: StashItem }} props */
function StashRow({ item }) {
  const [isEditing, setIsEditing] = useState(false);
  const actions = (
    <>
      {item.available && (
        <BuyAgainButton small lines={[{ ...item, qty: 1, unitPriceCents: item.paidCents }]} />
      )}
      <Button
        small
        kind="quiet"
        label="Edit"
        aria-label={`Edit ${itemName(item)}`}
        disabled={useIsOffline()}
        onPress={() => setIsEditing(true)}
      />
    </>
  );
  return (
    <>
      <SavedRow item={item} actions={actions}>
        <Text variant="small" color="muted">
          {item.boughtAt ? `Bought in ${monthOf(item.boughtAt)}` : 'Added by you'}
        </Text>
        {item.note ? <Text variant="small">{item.note}</Text> : null}
      </SavedRow>
      <EditSheet item={item} isOpen={isEditing} onClose={() => setIsEditing(false)} />
    </>
  );
}

/** @param {{ item: StashItem, isOpen: boolean, onClose: () => void }} props */
function EditSheet({ item, isOpen, onClose }) {
  const [saveToStash] = useSaveToStashMutation();
  const [removeFromStash] = useRemoveFromStashMutation();
  const attempt = useAttempt();
  const form = useForm({
    initial: { note: item.note },
    rules: stashRules,
    async onSubmit({ note }) {
      await saveToStash({ variantId: item.variantId, note }).unwrap();
      onClose();
    },
  });

  function remove() {
    onClose();
    attempt(removeFromStash(item.variantId), 'Removed from your stash');
  }

  return (
    <Sheet title={itemName(item)} isOpen={isOpen} onClose={onClose}>
      <Field
        label="Note"
        hint="Only you see it."
        placeholder="Half left, top drawer"
        returnKeyType="done"
        onSubmitEditing={form.submit}
        {...form.field('note')}
      />
      <Callout tone="bad" text={form.error} />
      <Button label="Save note" busy={form.isBusy} onPress={form.submit} />
      <Button kind="danger" label="Remove from stash" onPress={remove} />
    </Sheet>
  );
}
