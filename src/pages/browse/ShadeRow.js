/** @import { Shade } from './palette' */
import { View } from 'react-native';
import { Row } from '../../components/Layout';
import { Swatch } from '../../components/Swatch';
import { Text } from '../../components/Text';
import { radius, space, themedStyles } from '../../components/theme';
import { Touchable } from '../../components/Touchable';

/**
 * Named pots of color, five to a row or all in one. With `chosenHex` it is a set of options.
 * @param {{
 *   label: string, shades: Shade[], chosenHex?: string, onChoose: (hex: string) => void, inOneRow?: boolean,
 * }} props
 */
export function ShadeRow({ label, shades, chosenHex, onChoose, inOneRow }) {
  const styles = useStyles();
  const isChoice = chosenHex !== undefined;
  return (
    <Row
      gap="none"
      align="flex-start"
      wrap
      role={isChoice ? 'radiogroup' : 'navigation'}
      aria-label={label}
    >
      {shades.map(({ name, hex }) => (
        <Touchable
          key={hex}
          role={isChoice ? 'radio' : 'link'}
          aria-checked={isChoice ? hex === chosenHex : undefined}
          onPress={() => onChoose(hex)}
          style={[styles.pot, inOneRow ? styles.sharing : styles.fifth]}
        >
          <View style={[styles.ring, hex === chosenHex && styles.chosen]}>
            <Swatch colorHex={`#${hex}`} size={40} />
          </View>
          <Text variant="caption" color={hex === chosenHex ? 'text' : 'muted'} align="center">
            {name}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  pot: { alignItems: 'center', paddingVertical: space.xs },
  fifth: { width: '20%' },
  sharing: { flex: 1 },
  ring: { padding: 2, borderRadius: radius.round, borderWidth: 2, borderColor: 'transparent' },
  chosen: { borderColor: colors.text },
}));
