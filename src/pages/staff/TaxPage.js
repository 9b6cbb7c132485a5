/** @import { TaxTable } from '../../../server/rules/shapes/tax.js' */
/** @import { TypedRate } from './settings/taxForm' */
import sortBy from 'lodash/sortBy';
import { Fragment, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { STATES } from '../../../server/rules/states.js';
import { counted } from '../../../server/rules/wording.js';
import { Callout } from '../../components/Callout';
import { Choice } from '../../components/Choice';
import { formatDate } from '../../components/dates';
import { Field } from '../../components/Field';
import { Column, Row, Stitch } from '../../components/Layout';
import { Loadable } from '../../components/Loadable';
import { Page } from '../../components/Page';
import { SearchField } from '../../components/SearchField';
import { SideBySide } from '../../components/SideBySide';
import { Text } from '../../components/Text';
import { space, useIsWide } from '../../components/theme';
import { useConfirmTaxTableMutation, useTaxTableQuery } from '../../state/tax';
import { toastShown } from '../../state/toast';
import { useDiscardQuestion } from '../navigation';
import { useForm } from '../useForm';
import { SaveBar } from './SaveBar';
import { taxRules, toChanges, toValues } from './settings/taxForm';

export function TaxPage() {
  return <Loadable query={useTaxTableQuery()}>{(table) => <TaxForm table={table} />}</Loadable>;
}

/** @param {{ table: TaxTable }} props */
function TaxForm({ table }) {
  const isWide = useIsWide();
  const dispatch = useDispatch();
  const [confirmTable] = useConfirmTaxTableMutation();
  const [filter, setFilter] = useState('');
  // Sorted once, so that a state does not jump away as it is ticked.
  const [states] = useState(() =>
    sortBy(
      table.states,
      ({ collects }) => !collects,
      ({ state }) => !(state in STATES),
      'name',
    ),
  );
  const [initial] = useState(() => toValues(table));
  const unedited = useRef(initial);
  const form = useForm({
    initial,
    rules: taxRules(table),
    async onSubmit(values) {
      await confirmTable(toChanges(values, unedited.current)).unwrap();
      unedited.current = values;
      dispatch(toastShown({ text: 'Sales tax confirmed' }));
    },
  });
  useDiscardQuestion(form.hasUnsavedChanges);
  const collecting = Object.values(form.values).filter(({ collects }) => collects).length;
  const note = `Collecting in ${counted(collecting, 'state')}`;

  const wanted = filter.trim().toLowerCase();
  const shown = states.filter(
    ({ state, name }) =>
      name.toLowerCase().includes(wanted) || state.toLowerCase() === wanted || form.errors[state],
  );

  const about = (
    <Column>
      {table.confirmedAt ? (
        <Callout tone="good" text={`Confirmed on ${formatDate(table.confirmedAt)}.`} />
      ) : (
        <Callout
          tone="warn"
          text="Real payments stay closed until you confirm this table. Until then, test orders are taxed in every state."
        />
      )}
      <Text color="muted">
        Tick each state where you are registered to collect sales tax, and check its rate. One rate
        covers a whole state: local rates are not added.
      </Text>
    </Column>
  );

  return (
    <Page
      width="wide"
      footer={<SaveBar label="Confirm states and rates" note={note} form={form} />}
    >
      {!isWide && about}
      <SideBySide
        main={
          <Column gap="s">
            <SearchField
              label="Find a state"
              placeholder="Find a state"
              value={filter}
              onChangeText={setFilter}
            />
            <Column gap="none">
              {shown.map((state) => (
                <Fragment key={state.state}>
                  <StateRate state={state} {...form.choice(state.state)} />
                  <Stitch />
                </Fragment>
              ))}
            </Column>
            {shown.length === 0 && <Text color="muted">No state has that name.</Text>}
          </Column>
        }
        aside={
          <>
            {isWide && about}
            <Text variant="small" color="muted">
              {table.credit}
            </Text>
          </>
        }
      />
    </Page>
  );
}

/**
 * @param {{
 *   state: TaxTable['states'][number], value: TypedRate, onChange: (value: TypedRate) => void, error?: string,
 * }} props
 */
function StateRate({ state: { name, note }, value, onChange, error }) {
  return (
    <Column gap="s" style={{ paddingVertical: space.xs }}>
      <Row>
        <Column fill>
          <Choice
            label={name}
            value={value.collects}
            onChange={(collects) => onChange({ ...value, collects })}
          />
        </Column>
        {!value.collects && <Text color="muted">{value.rate}%</Text>}
      </Row>
      {value.collects && (
        <Column
          gap="s"
          role="group"
          aria-label={name}
          style={{ paddingLeft: 36, paddingBottom: space.s }}
        >
          <Row gap="l" align="flex-start">
            <Field
              label={`${name} rate`}
              hideLabel
              fill
              inputMode="decimal"
              after={
                <Text color="muted" style={{ paddingRight: space.m }}>
                  %
                </Text>
              }
              value={value.rate}
              onChangeText={(rate) => onChange({ ...value, rate })}
              error={error}
            />
            <Column fill>
              <Choice
                label="Tax shipping"
                value={value.taxesShipping}
                onChange={(taxesShipping) => onChange({ ...value, taxesShipping })}
              />
            </Column>
          </Row>
          <Callout tone="warn" text={note} />
        </Column>
      )}
    </Column>
  );
}
