import { View } from 'react-native';
import { radius, space, themedStyles } from './theme';

const HEM = 5;

/** A panel in the accent color, sewn onto the page. Its text is `onAccent`. @param {import('react-native').ViewProps} props */
export function Patch({ style, children, ...rest }) {
  const styles = useStyles();
  return (
    <View style={styles.patch} {...rest}>
      <View style={[styles.stitching, style]}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  patch: { padding: HEM, borderRadius: radius.m, backgroundColor: colors.accent },
  stitching: {
    gap: space.m,
    padding: space.m,
    borderRadius: radius.m - HEM,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: `${colors.onAccent}99`,
  },
}));
