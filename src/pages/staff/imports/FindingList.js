import { useState } from 'react';
import { findingLines } from '../../../../server/rules/imports.js';
import { withCommas } from '../../../../server/rules/wording.js';
import { Button } from '../../../components/Button';
import { Column, Row } from '../../../components/Layout';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';

const LINES_AT_FIRST = 4;

/** @param {import('../../../../server/rules/shapes/imports.js').Findings} props */
export function FindingList({ title, count, lines }) {
  const [isOpen, setIsOpen] = useState(false);
  const isLong = lines.length > LINES_AT_FIRST;
  const shown = isLong && !isOpen ? lines.slice(0, LINES_AT_FIRST) : findingLines({ count, lines });
  return (
    <Column gap="xs" align="flex-start">
      <Row>
        <Text variant="strong" style={{ flexShrink: 1 }}>
          {title}
        </Text>
        <Tag label={withCommas(count)} />
      </Row>
      {shown.map((line, place) => (
        <Text key={place} variant="small" color="muted" selectable style={{ maxWidth: '100%' }}>
          {line}
        </Text>
      ))}
      {isLong && (
        <Button
          kind="quiet"
          small
          flush
          label={isOpen ? 'Show fewer' : 'Show more'}
          aria-label={`${isOpen ? 'Show fewer' : 'Show more'}: ${title}`}
          aria-expanded={isOpen}
          onPress={() => setIsOpen(!isOpen)}
        />
      )}
    </Column>
  );
}
