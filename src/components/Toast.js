import { useEffect, useState } from 'react';
import { Animated, Platform } from 'react-native';
import { wantsLessMotion } from '../platform/motion';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { radius, space, themedStyles, TOUCH_SIZE, useIsWide } from './theme';
import { Touchable } from './Touchable';

const ARRIVAL = { toValue: 0, duration: 160, useNativeDriver: Platform.OS !== 'web' };

/**
 * Floats near the top, where it covers neither the main action nor the tabs. On a phone it
 * keeps to the right, clear of Back.
 * @param {{ text: string, isError?: boolean, top: number, action?: { label: string, onPress: () => void } }} props
 */
export function Toast({ text, isError, top, action }) {
  const styles = useStyles();
  const place = useIsWide() ? styles.centered : styles.besideBack;
  const [translateY] = useState(() => new Animated.Value(wantsLessMotion() ? 0 : -space.l));
  useEffect(() => Animated.timing(translateY, ARRIVAL).start(), [translateY]);
  return (
    <Animated.View style={[styles.layer, place, { top, transform: [{ translateY }] }]}>
      <Row role="alert" aria-live="polite" style={styles.toast}>
        <Icon name={isError ? 'alert-circle' : 'checkmark-circle'} size={20} color="ground" />
        <Text variant="small" color="ground" style={styles.text}>
          {text}
        </Text>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="label" color="ground" style={styles.underlined}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Row>
    </Animated.View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  layer: {
    position: 'absolute',
    right: space.l,
    pointerEvents: 'box-none',
  },
  centered: { left: space.l, alignItems: 'center' },
  besideBack: { left: space.m + TOUCH_SIZE, alignItems: 'flex-end' },
  toast: {
    maxWidth: '100%',
    minHeight: 48,
    paddingHorizontal: space.l,
    borderRadius: radius.m,
    backgroundColor: colors.text,
    pointerEvents: 'box-none',
  },
  text: { flexShrink: 1, maxWidth: 480, paddingVertical: space.s, pointerEvents: 'none' },
  action: { minHeight: TOUCH_SIZE, justifyContent: 'center', paddingLeft: space.s },
  underlined: { textDecorationLine: 'underline' },
}));
