/** @import { StashItem } from '../../../server/rules/shapes/lists.js' */
import { useState } from 'react';
import { stashRules } from '../../../server/rules/lists.js';
import { itemName } from '../../../server/rules/variantChoice.js';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { DiscButton } from '../../components/DiscButton';
import { Field } from '../../components/Field';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useIsOffline } from '../../state/connection';
import { useRemoveFromStashMutation, useSaveToStashMutation } from '../../state/stash';
import { useAttempt } from '../../state/toast';
import { SavedCard } from '../product/SavedCard';
import { useForm } from '../useForm';
import { BuyAgainButton } from './BuyAgainButton';
import { monthOf } from './OwnedNote';

/** @param {{ item: StashItem }} props */
export function StashCard({ item }) {
  const [isEditing, setIsEditing] = useState(false);
  const edit = (
    <DiscButton
      icon="create-outline"
      label={`Edit ${itemName(item)}`}
      disabled={useIsOffline()}
      onPress={() => setIsEditing(true)}
    />
  );
  const buyAgain = (
    <BuyAgainButton small lines={[{ ...item, qty: 1, unitPriceCents: item.paidCents }]} />
  );
  return (
    <>
      <SavedCard item={item} corner={edit} action={buyAgain}>
        <Text variant="caption" color="good">
          {item.boughtAt ? `Bought in ${monthOf(item.boughtAt)}` : 'Added by you'}
        </Text>
        {item.note ? (
          <Text variant="small" numberOfLines={3} style={{ fontStyle: 'italic' }}>
            {item.note}
          </Text>
        ) : null}
      </SavedCard>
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
