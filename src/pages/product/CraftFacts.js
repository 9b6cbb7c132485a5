/** @import { Product, Variant } from '../../../server/rules/shapes/catalog.js' */
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { cutWording, factsOf, resinNeeded } from '../../../server/rules/facts.js';
import { counted, withCommas } from '../../../server/rules/wording.js';
import { Card, Column, Row, Section } from '../../components/Layout';
import { Stepper } from '../../components/Stepper';
import { Text } from '../../components/Text';

const MAX_POURS = 99;

/** @param {boolean | undefined} fact */
const yesOrNo = (fact) => fact !== undefined && (fact ? 'Yes' : 'No');

/** Only what staff have entered is shown. @param {{ product: Product, variant: Variant }} props */
export function CraftFacts({ product, variant }) {
  const facts = factsOf(product, variant);
  const sides = [facts.lengthIn, facts.widthIn, facts.depthIn].filter(Boolean);
  const rows = Object.entries({
    'Net amount': facts.netAmount && facts.netUnit && `${facts.netAmount} ${facts.netUnit}`,
    'Glitter cut': facts.cut && cutWording(facts.cut),
    Suits: facts.suits?.join(', ').replace(/^./, (first) => first.toUpperCase()),
    'Skin-safe': yesOrNo(facts.skinSafe),
    Flammable: yesOrNo(facts.flammable),
    Size: sides.length > 0 && `${sides.join(' × ')} in`,
    Holds: facts.volumeMl && `${facts.volumeMl} ml`,
  }).filter(([, value]) => value);
  if (rows.length === 0) return null;

  return (
    <Section title="Craft facts">
      <Column gap="s" role="list">
        {rows.map(([name, value]) => (
          <Row key={name} role="listitem" align="flex-start">
            <Text color="muted" style={styles.name}>
              {name}
            </Text>
            <Text style={styles.value}>{value}</Text>
          </Row>
        ))}
      </Column>
      {facts.volumeMl ? <ResinCalculator volumeMl={facts.volumeMl} /> : null}
    </Section>
  );
}

/** @param {{ volumeMl: number }} props */
function ResinCalculator({ volumeMl }) {
  const [pours, setPours] = useState(1);
  const { ml, fluidOunces } = resinNeeded(volumeMl, pours);
  return (
    <Card gap="s">
      <Row gap="m">
        <Column gap="none" fill aria-live="polite">
          <Text variant="small" color="muted">
            Resin for {counted(pours, 'pour')}
          </Text>
          <Text variant="strong">
            {withCommas(ml)} ml ({fluidOunces} fl oz)
          </Text>
        </Column>
        <Stepper label="pours" value={pours} max={MAX_POURS} onChange={setPours} />
      </Row>
      <Text variant="small" color="muted">
        Resin and hardener together, with a tenth more for what stays in the cup.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ name: { flex: 2 }, value: { flex: 3 } });
