import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from './Choice';
import { Row } from './Layout';
import { space, useIsWide } from './theme';

/** How much is left in view before the chosen chip. */
const LEAD = 120;

/**
 * One choice among a few, as chips that wrap in a wide window and scroll sideways on a phone.
 * @template Value
 * @param {{
 *   label: string, options: readonly import('./Select').Option<Value>[], value: Value, onChange: (value: Value) => void,
 * }} props
 */
export function ChipTabs({ label, options, value, onChange }) {
  const isWide = useIsWide();
  const scroller = useRef(/** @type {ScrollView | null} */ (null));
  const [offsets, setOffsets] = useState(/** @type {Record<number, number>} */ ({}));
  // A link or a search can choose one that is past the edge.
  const chosenOffset = offsets[options.findIndex((option) => option.value === value)] ?? 0;
  useEffect(() => {
    scroller.current?.scrollTo({ x: Math.max(0, chosenOffset - LEAD), animated: false });
  }, [chosenOffset]);

  const chips = (
    <Row role="radiogroup" aria-label={label} wrap={isWide}>
      {options.map((option, at) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
          onLayout={({ nativeEvent: { layout } }) =>
            setOffsets((known) => ({ ...known, [at]: layout.x }))
          }
        />
      ))}
    </Row>
  );
  if (isWide) return chips;
  return (
    <ScrollView
      ref={scroller}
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
