import { useState } from 'react';
import { stockCountFault } from '../../../../server/rules/catalog.js';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Choice';
import { Field } from '../../../components/Field';
import { Column, Row } from '../../../components/Layout';
import { messageOf } from '../../../state/http';
import { useEditStockMutation } from '../../../state/staffCatalog';
import { useForm } from '../../useForm';
import { typedNumber } from './typed';

const MODES = {
  add: { name: 'Add', label: 'Units to add' },
  remove: { name: 'Remove', label: 'Units to remove' },
  count: { name: 'Count', label: 'Unsold units counted' },
};

/**
 * Changes a variant's stock at once, apart from any other edit.
 * @param {{ variant: { id: string, stock: number }, onSaved?: () => void }} props
 */
export function StockForm({ variant, onSaved }) {
  const [editStock] = useEditStockMutation();
  const [mode, setMode] = useState(/** @type {keyof typeof MODES} */ ('add'));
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
        setLastSeen((await editStock({ id: variant.id, ...edit }).unwrap()).stock);
      } catch (refusal) {
        const { beside } = /** @type {{ beside?: { stock?: number } }} */ (refusal);
        setLastSeen(beside?.stock ?? lastSeen);
        throw { fields: { units: messageOf(refusal) } };
      }
      form.set({ units: '' });
      onSaved?.();
    },
  });

  function choose(/** @type {keyof typeof MODES} */ next) {
    setMode(next);
    setLastSeen(variant.stock);
  }

  return (
    <Column>
      <Row role="radiogroup" aria-label="Kind of change" wrap>
        {
          /** @type {(keyof typeof MODES)[]} */ (Object.keys(MODES)).map((key) => (
            <Chip
              key={key}
              role="radio"
              label={MODES[key].name}
              selected={key === mode}
              onPress={() => choose(key)}
            />
          ))
        }
      </Row>
      <Field
        label={MODES[mode].label}
        hint={mode === 'count' ? 'Count held units, and leave out those that are sold.' : undefined}
        inputMode="numeric"
        autoComplete="off"
        onSubmitEditing={form.submit}
        {...form.field('units')}
      />
      <Button label="Update stock" busy={form.isBusy} onPress={form.submit} />
    </Column>
  );
}
