import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from './Choice';
import { Row } from './Layout';
import { space, useIsWide } from './theme';

/**
 * One choice among a few, as chips that wrap in a wide window and scroll sideways on a phone.
 * @template Value
 * @param {{
 *   label: string, options: readonly import('./Select').Option<Value>[], value: Value, onChange: (value: Value) => void,
 * }} props
 */
export function ChipTabs({ label, options, value, onChange }) {
  const isWide = useIsWide();
  const chips = (
    <Row role="radiogroup" aria-label={label} wrap={isWide}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
  if (isWide) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bleed}
      contentContainerStyle={styles.gutter}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bleed: { flexGrow: 0, marginHorizontal: -space.l },
  gutter: { paddingHorizontal: space.l },
});
