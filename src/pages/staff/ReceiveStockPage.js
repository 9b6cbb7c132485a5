/** @import { StockItem } from '../../../server/rules/shapes/catalog.js' */
import sumBy from 'lodash/sumBy';
import { useRef, useState } from 'react';
import { v4 as newUuid } from 'uuid';
import { stockCountFault } from '../../../server/rules/catalog.js';
import { counted } from '../../../server/rules/wording.js';
import { ActionBar } from '../../components/ActionBar';
import { IconButton } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Field, FieldNote } from '../../components/Field';
import { Column, Row, Section } from '../../components/Layout';
import { Page } from '../../components/Page';
import { SideBySide } from '../../components/SideBySide';
import { Text } from '../../components/Text';
import { useIsWide } from '../../components/theme';
import { useReceiveDeliveryMutation } from '../../state/staffCatalog';
import { useDiscardQuestion } from '../navigation';
import { useForm } from '../useForm';
import { RunningLow } from './catalog/RunningLow';
import { StockFinder, StockItemRow } from './catalog/StockFinder';
import { typedNumber } from './typed';

/** @typedef {{ item: StockItem, units: string }} Line */

const unitsOf = (/** @type {Line} */ line) => typedNumber(line.units) ?? NaN;
const isCounted = (/** @type {Line} */ line) =>
  !stockCountFault(unitsOf(line)) && unitsOf(line) > 0;

export function ReceiveStockPage() {
  const isWide = useIsWide();
  const [receiveDelivery] = useReceiveDeliveryMutation();
  const finder = useRef(/** @type {import('react-native').TextInput | null} */ (null));
  const [uuid, setUuid] = useState(() => newUuid());
  const [lines, setLines] = useState(/** @type {Line[]} */ ([]));
  const [outcome, setOutcome] = useState(
    /** @type {{ tone: 'good' | 'warn', text: string } | null} */ (null),
  );
  const total = counted(sumBy(lines.filter(isCounted), unitsOf), 'unit');
  useDiscardQuestion(lines.length > 0);

  const form = useForm({
    initial: {},
    async onSubmit() {
      const sent = lines.map((line) => ({ variantId: line.item.id, qty: unitsOf(line) }));
      const { wasReceivedBefore } = await receiveDelivery({ uuid, lines: sent }).unwrap();
      setOutcome(
        wasReceivedBefore
          ? {
              tone: 'warn',
              text: 'Your first try had gone through, so nothing was added twice. Anything that you changed after it was not added.',
            }
          : { tone: 'good', text: `Added ${total} to stock.` },
      );
      setLines([]);
      setUuid(newUuid());
    },
  });

  /** Each scan or tap is one more unit, and brings its line to the top. @param {StockItem} item */
  function addOne(item) {
    // A scanner types wherever the focus is. On a phone the keyboard would cover the page.
    if (isWide) finder.current?.focus();
    setOutcome(null);
    setLines((current) => {
      const before = Number(current.find((line) => line.item.id === item.id)?.units) || 0;
      return [
        { item, units: String(before + 1) },
        ...current.filter((line) => line.item.id !== item.id),
      ];
    });
  }

  const footer = lines.length > 0 && (
    <ActionBar
      label={`Add ${total} to stock`}
      problem={form.error}
      busy={form.isBusy}
      disabled={!lines.every(isCounted)}
      onPress={form.submit}
    />
  );

  return (
    <Page width="wide" footer={footer}>
      <SideBySide
        main={
          <StockFinder ref={finder} autoFocus={isWide} onPick={addOne}>
            {isWide && <RunningLow onPick={addOne} />}
          </StockFinder>
        }
        aside={
          <Section title="This delivery">
            <Callout {...outcome} />
            {lines.length === 0 && (
              <Text color="muted">
                Scan or find each thing in the box, then say how many came. Each scan adds one.
              </Text>
            )}
            {lines.map((line) => (
              <DeliveryLine
                key={line.item.id}
                line={line}
                onChange={(units) =>
                  setLines(lines.map((other) => (other === line ? { ...line, units } : other)))
                }
                onRemove={() => setLines(lines.filter((other) => other !== line))}
              />
            ))}
          </Section>
        }
      />
      {!isWide && <RunningLow onPick={addOne} />}
    </Page>
  );
}

/** @param {{ line: Line, onChange: (units: string) => void, onRemove: () => void }} props */
function DeliveryLine({ line, onChange, onRemove }) {
  const name = `${line.item.title}, ${line.item.label}`;
  return (
    <Column gap="none">
      <Row gap="xs">
        <Column fill>
          <StockItemRow item={line.item} />
        </Column>
        <Column style={{ width: 76 }}>
          <Field
            hideLabel
            label={`Units of ${name}`}
            inputMode="numeric"
            selectTextOnFocus
            value={line.units}
            onChangeText={onChange}
          />
        </Column>
        <IconButton icon="close" color="muted" label={`Remove ${name}`} onPress={onRemove} />
      </Row>
      <FieldNote error={isCounted(line) ? undefined : 'Enter how many came, as a whole number.'} />
    </Column>
  );
}
