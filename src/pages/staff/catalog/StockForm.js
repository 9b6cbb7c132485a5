import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { stockCountFault } from '../../../../server/rules/catalog.js';
import { Button } from '../../../components/Button';
import { ChipTabs } from '../../../components/ChipTabs';
import { Field } from '../../../components/Field';
import { Column } from '../../../components/Layout';
import { messageOf } from '../../../state/http';
import { useEditStockMutation } from '../../../state/staffCatalog';
import { toastShown } from '../../../state/toast';
import { useForm } from '../../useForm';
import { typedNumber } from '../typed';

const MODES = /** @type {const} */ ([
  { value: 'add', label: 'Add' },
  { value: 'remove', label: 'Remove' },
  { value: 'count', label: 'Count' },
]);
const PROMPTS = { add: 'Units to add', remove: 'Units to remove', count: 'Unsold units counted' };

/**
 * Changes a variant's stock at once, apart from any other edit.
 * @param {{ variant: { id: string, stock: number }, autoFocus?: boolean, onSaved?: () => void }} props
 */
export function StockForm({ variant, autoFocus, onSaved }) {
  const dispatch = useDispatch();
  const [editStock] = useEditStockMutation();
  const [mode, setMode] = useState(/** @type {keyof typeof PROMPTS} */ ('add'));
  // What was on show when the count began. A later reload must not vouch for the count.
  const [lastSeen, setLastSeen] = useState(variant.stock);

  const form = useForm({
    initial: { units: '' },
    async onSubmit(values) {
      const units = typedNumber(values.units) ?? NaN;
      const fault = stockCountFault(units);
      if (fault) throw { fields: { units: fault } };
      const edit =
        mode === 'count' ? { count: units, lastSeen } : { change: mode === 'add' ? units : -units };
      try {
        const { stock } = await editStock({ id: variant.id, ...edit }).unwrap();
        setLastSeen(stock);
        dispatch(toastShown({ text: `Stock is now ${stock}` }));
      } catch (refusal) {
        const { beside } = /** @type {{ beside?: { stock?: number } }} */ (refusal);
        setLastSeen(beside?.stock ?? lastSeen);
        throw { fields: { units: messageOf(refusal) } };
      }
      form.set({ units: '' });
      onSaved?.();
    },
  });

  function choose(/** @type {keyof typeof PROMPTS} */ next) {
    setMode(next);
    setLastSeen(variant.stock);
  }

  return (
    <Column>
      <ChipTabs label="Kind of change" options={MODES} value={mode} onChange={choose} />
      <Field
        label={PROMPTS[mode]}
        hint={mode === 'count' ? 'Count held units, and leave out those that are sold.' : undefined}
        inputMode="numeric"
        autoComplete="off"
        autoFocus={autoFocus}
        onSubmitEditing={form.submit}
        {...form.field('units')}
      />
      <Button label="Update stock" busy={form.isBusy} onPress={form.submit} />
    </Column>
  );
}
