/** @import { FactsDraft, Measure } from './factsDraft' */
import { useState } from 'react';
import { cutWording, GLITTER_CUTS, NET_UNITS, SUITS } from '../../../../server/rules/facts.js';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Choice';
import { Field } from '../../../components/Field';
import { Column, Row } from '../../../components/Layout';
import { Select } from '../../../components/Select';
import { Text } from '../../../components/Text';
import { measureFault } from './factsDraft';

const UNSAID = { value: undefined, label: 'Not stated' };
const UNITS = NET_UNITS.map((unit) => ({ value: unit, label: unit }));
const CUTS = [
  UNSAID,
  .../** @type {(keyof typeof GLITTER_CUTS)[]} */ (Object.keys(GLITTER_CUTS)).map((cut) => ({
    value: cut,
    label: cutWording(cut),
  })),
];
const ANSWERS = [UNSAID, { value: true, label: 'Yes' }, { value: false, label: 'No' }];

/** @param {{ value: FactsDraft, onChange: (facts: FactsDraft) => void }} props */
export function FactsFields({ value: facts, onChange }) {
  const set = (/** @type {FactsDraft} */ changes) => onChange({ ...facts, ...changes });
  const { suits = [] } = facts;
  const [isMold, setIsMold] = useState(
    Boolean(facts.lengthIn || facts.widthIn || facts.depthIn || facts.volumeMl),
  );

  /** @type {(name: Measure, label: string) => React.ReactNode} */
  const measure = (name, label) => (
    <Field
      fill
      label={label}
      inputMode="decimal"
      value={facts[name] ?? ''}
      onChangeText={(text) => set({ [name]: text })}
      error={measureFault(facts, name)}
    />
  );

  /** @param {(typeof SUITS)[number]} craft */
  const toggle = (craft) =>
    set({ suits: SUITS.filter((other) => suits.includes(other) !== (other === craft)) });

  return (
    <>
      <Row gap="m" align="flex-start">
        {measure('netAmount', 'Net amount')}
        <Select
          fill
          label="Unit"
          options={UNITS}
          value={facts.netUnit ?? 'oz'}
          onChange={(netUnit) => set({ netUnit })}
        />
      </Row>
      <Select
        label="Glitter cut"
        options={CUTS}
        value={facts.cut}
        onChange={(cut) => set({ cut })}
      />
      <Column gap="xs" role="group" aria-label="Suits">
        <Text variant="label" aria-hidden>
          Suits
        </Text>
        <Row wrap>
          {SUITS.map((craft) => (
            <Chip
              key={craft}
              label={craft[0].toUpperCase() + craft.slice(1)}
              selected={suits.includes(craft)}
              onPress={() => toggle(craft)}
            />
          ))}
        </Row>
      </Column>
      <Row gap="m" align="flex-start">
        <Select
          fill
          label="Skin-safe"
          options={ANSWERS}
          value={facts.skinSafe}
          onChange={(skinSafe) => set({ skinSafe })}
        />
        <Select
          fill
          label="Flammable"
          options={ANSWERS}
          value={facts.flammable}
          onChange={(flammable) => set({ flammable })}
        />
      </Row>
      {isMold ? (
        <>
          <Row gap="m" align="flex-start">
            {measure('lengthIn', 'Mold length (in)')}
            {measure('widthIn', 'Mold width (in)')}
          </Row>
          <Row gap="m" align="flex-start">
            {measure('depthIn', 'Mold depth (in)')}
            {measure('volumeMl', 'Mold volume (ml)')}
          </Row>
        </>
      ) : (
        <Button
          kind="quiet"
          small
          flush
          icon="resize-outline"
          label="Add a mold's size"
          onPress={() => setIsMold(true)}
        />
      )}
    </>
  );
}
