import { useEffect, useState } from 'react';
import { Animated, Platform, StyleSheet } from 'react-native';
import { wantsLessMotion } from '../platform/motion';
import { Row } from './Layout';
import { Photo } from './Photo';
import { radius, space, useTheme } from './theme';

const MAX_PHOTOS = 3;
const DEGREES_APART = 9;
const OPENING = { toValue: 1, friction: 6, useNativeDriver: Platform.OS !== 'web' };

/** Decoration: a few photos that fan out like snapshots. @param {{ urls: (string | null | undefined)[], width: number }} props */
export function PhotoFan({ urls, width }) {
  const { colors } = useTheme();
  const [spread] = useState(() => new Animated.Value(wantsLessMotion() ? 1 : 0));
  useEffect(() => Animated.spring(spread, OPENING).start(), [spread]);

  const shown = urls.slice(0, MAX_PHOTOS);
  return (
    <Row gap="none" justify="center" aria-hidden style={styles.fan}>
      {shown.map((url, position) => {
        const fromMiddle = position - (shown.length - 1) / 2;
        const turn = `${fromMiddle * DEGREES_APART}deg`;
        const rotate = spread.interpolate({ inputRange: [0, 1], outputRange: ['0deg', turn] });
        const place = {
          zIndex: fromMiddle === 0 ? 1 : 0,
          top: Math.abs(fromMiddle) * space.s,
          backgroundColor: colors.surface,
          borderColor: colors.stitch,
          transform: [{ rotate }],
        };
        return (
          <Animated.View key={position} style={[styles.snapshot, place]}>
            <Photo url={url} width={width} style={styles.photo} />
          </Animated.View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  fan: { paddingBottom: space.l },
  snapshot: {
    padding: space.xs,
    marginHorizontal: -space.s,
    borderWidth: 1,
    borderRadius: radius.m,
  },
  photo: { borderRadius: radius.m - space.xs },
});
