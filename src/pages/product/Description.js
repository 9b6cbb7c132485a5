import { useState } from 'react';
import { Button } from '../../components/Button';
import { Section } from '../../components/Layout';
import { Text } from '../../components/Text';

const FOLDED_LINES = 8;
const FOLD_AFTER_CHARACTERS = 700;

/** @param {{ text: string }} props */
export function Description({ text }) {
  const [isFolded, setIsFolded] = useState(text.length > FOLD_AFTER_CHARACTERS);
  if (!text) return null;
  return (
    <Section title="About it">
      <Text selectable numberOfLines={isFolded ? FOLDED_LINES : undefined}>
        {text}
      </Text>
      {isFolded && (
        <Button
          small
          kind="quiet"
          flush
          label="Read more"
          onPress={() => setIsFolded(false)}
          style={{ alignSelf: 'flex-start' }}
        />
      )}
    </Section>
  );
}
