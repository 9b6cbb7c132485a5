/** @import { ProductForm } from './useProductForm' */
import { useState } from 'react';
import { MAX_OPTION_AXES } from '../../../../server/rules/catalog.js';
import { Button, IconButton } from '../../../components/Button';
import { Chip } from '../../../components/Choice';
import { Field, FieldNote } from '../../../components/Field';
import { Card, Column, Row } from '../../../components/Layout';
import { space } from '../../../components/theme';
import { typedList } from '../typed';
import {
  addOption,
  addValue,
  removeOption,
  retire,
  tagColors,
  valuesOf,
  withValue,
} from './optionEdits';

const EXAMPLES = [
  ['Size', '2 oz, 8 oz'],
  ['Color', 'Teal, Gold'],
  ['Cut', 'Fine, Chunky'],
];

/** @param {{ form: ProductForm }} props */
export function OptionsEditor({ form }) {
  const { optionNames } = form.draft;
  return (
    <Column>
      {optionNames.map((_, axis) => (
        <Option key={axis} form={form} axis={axis} />
      ))}
      <FieldNote error={form.errors.optionNames} />
      {optionNames.length < MAX_OPTION_AXES && (
        <Row>
          <AddOptionButton form={form} />
        </Row>
      )}
    </Column>
  );
}

/** @param {{ form: ProductForm }} props */
export function AddOptionButton({ form }) {
  const isFirst = form.draft.optionNames.length === 0;
  return (
    <Button
      kind="quiet"
      small
      icon="options-outline"
      label={isFirst ? 'Add an option, like size or color' : 'Add another option'}
      onPress={() => form.set(addOption)}
    />
  );
}

/** @param {{ form: ProductForm, axis: number }} props */
function Option({ form: { draft, set }, axis }) {
  const { optionNames, variants } = draft;
  const [typed, setTyped] = useState('');
  const [exampleName, exampleValues] = EXAMPLES[axis];
  const name = optionNames[axis].trim() || `option ${axis + 1}`;
  const values = valuesOf(variants, axis);

  function addTyped() {
    if (!typed) return;
    const grown = typedList(typed).reduce((all, value) => addValue(all, axis, value), variants);
    set({ variants: tagColors({ optionNames, variants: grown }) });
    setTyped('');
  }

  return (
    <Card gap="s" style={{ padding: space.m }}>
      <Row align="flex-end" gap="xs">
        <Field
          fill
          label={`Option ${axis + 1}`}
          placeholder={exampleName}
          value={optionNames[axis]}
          onChangeText={(text) => set({ optionNames: withValue(optionNames, axis, text) })}
        />
        <IconButton
          icon="trash-outline"
          color="muted"
          label={`Remove ${name}`}
          onPress={() => set(removeOption(draft, axis))}
        />
      </Row>
      {values.length > 0 && (
        <Row wrap>
          {values.map((value) =>
            values.length > 1 ? (
              <Chip
                key={value}
                label={value}
                icon="close"
                aria-label={`Remove ${value}`}
                onPress={() =>
                  set({ variants: retire(variants, ({ options }) => options[axis] === value) })
                }
              />
            ) : (
              <Chip key={value} label={value} disabled />
            ),
          )}
        </Row>
      )}
      <Row>
        <Field
          fill
          hideLabel
          label={`Values of ${name}`}
          placeholder={values.length > 0 ? 'Another value' : `Values, like ${exampleValues}`}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={addTyped}
          onBlur={addTyped}
          blurOnSubmit={false}
        />
        <Button
          kind="secondary"
          small
          label="Add"
          aria-label={`Add to ${name}`}
          disabled={!typed.trim()}
          onPress={addTyped}
        />
      </Row>
    </Card>
  );
}
