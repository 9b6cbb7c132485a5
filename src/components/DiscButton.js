import { View } from 'react-native';
import { Icon } from './Icon';
import { radius, themedStyles, TOUCH_SIZE } from './theme';
import { Touchable } from './Touchable';

/**
 * An icon button on a disc of its own, so that it reads over any photo.
 * @param {import('./Touchable').TouchableProps & { icon: string, label: string, color?: import('./theme').ColorName }} props
 */
export function DiscButton({ icon, label, color, style, ...rest }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.target, style]} {...rest}>
      <View style={styles.disc}>
        <Icon name={icon} size={20} color={color} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  target: { width: TOUCH_SIZE, height: TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  disc: { padding: 7, borderRadius: radius.round, backgroundColor: colors.surface },
}));
