import { IconButton } from './Button';
import { Row } from './Layout';
import { Text } from './Text';
import { radius, themedStyles } from './theme';

/**
 * Its buttons are named "Decrease <label>" and "Increase <label>".
 * @param {{ label: string, value: number, min?: number, max: number, onChange: (value: number) => void }} props
 */
export function Stepper({ label, value, min = 1, max, onChange }) {
  const styles = useStyles();
  return (
    <Row gap="none" role="group" aria-label={label} style={styles.frame}>
      <IconButton
        icon="remove"
        size={18}
        label={`Decrease ${label}`}
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, Math.min(value - 1, max)))}
      />
      <Text variant="strong" align="center" aria-live="polite" style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon="add"
        size={18}
        label={`Increase ${label}`}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  frame: {
    borderRadius: radius.m,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  value: { minWidth: 24 },
}));
