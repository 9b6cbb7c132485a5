import { StyleSheet } from 'react-native';
import { RATING_VALUES } from '../../../server/rules/reviews.js';
import { counted } from '../../../server/rules/wording.js';
import { FieldNote } from '../../components/Field';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { Touchable } from '../../components/Touchable';

const VERDICTS = ['Tap a star', 'Poor', 'Not great', 'Okay', 'Good', 'Love it'];

/** @param {{ value: number, onChange: (rating: number) => void, error?: string }} props 0 is no rating yet. */
export function StarPicker({ value, onChange, error }) {
  return (
    <Column gap="xs">
      <Text variant="label" aria-hidden>
        Your rating
      </Text>
      <Row gap="none" role="radiogroup" aria-label="Your rating">
        {RATING_VALUES.map((stars) => (
          <Touchable
            key={stars}
            role="radio"
            aria-checked={stars === value}
            aria-label={counted(stars, 'star')}
            onPress={() => onChange(stars)}
            style={styles.star}
          >
            <Icon name={stars <= value ? 'star' : 'star-outline'} size={36} color="star" />
          </Touchable>
        ))}
      </Row>
      <FieldNote error={error} hint={VERDICTS[value]} />
    </Column>
  );
}

const styles = StyleSheet.create({ star: { paddingVertical: space.xs, paddingRight: space.m } });
