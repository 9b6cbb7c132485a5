import { useState } from 'react';
import { parseDollars, plainDollars } from '../../../server/rules/money.js';
import { Field, FieldNote } from '../../components/Field';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';

/** @param {{ filters: import('./useFilters').Filters }} props */
export function PriceRange({ filters: { asked, set } }) {
  const { minPriceCents = 0, maxPriceCents = Infinity } = asked;
  return (
    <Column gap="xs">
      <Row gap="m" align="flex-start">
        <Bound
          label="Min price"
          cents={asked.minPriceCents}
          onChange={(cents) => set({ minPriceCents: cents })}
        />
        <Bound
          label="Max price"
          cents={asked.maxPriceCents}
          onChange={(cents) => set({ maxPriceCents: cents })}
        />
      </Row>
      <FieldNote hint={minPriceCents > maxPriceCents ? 'The max is below the min.' : undefined} />
    </Column>
  );
}

/** @param {{ label: string, cents?: number, onChange: (cents: number | undefined) => void }} props */
function Bound({ label, cents, onChange }) {
  const [typed, setTyped] = useState('');
  const typedCents = parseDollars(typed) ?? undefined;
  // What was typed shows for as long as it means the filter's value.
  const isCurrent = typedCents === cents;
  const saved = cents === undefined ? '' : plainDollars(cents);
  const isWrong = isCurrent && cents === undefined && !/^[\s$.]*$/.test(typed);

  function change(/** @type {string} */ text) {
    setTyped(text);
    onChange(parseDollars(text) ?? undefined);
  }

  return (
    <Field
      fill
      label={label}
      before={<Text color="muted">$</Text>}
      placeholder="Any"
      inputMode="decimal"
      maxLength={9}
      value={isCurrent ? typed : saved}
      onChangeText={change}
      error={isWrong ? 'Enter an amount, like 12.50.' : undefined}
    />
  );
}
