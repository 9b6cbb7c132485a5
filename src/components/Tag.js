import { View } from 'react-native';
import { Text } from './Text';
import { radius, space, themedStyles, useTheme } from './theme';

/** @typedef {'muted' | 'accent' | 'good' | 'warn' | 'bad'} Tone */

/** A status or badge, cut like a price tag. @param {{ label: string, tone?: Tone }} props */
export function Tag({ label, tone = 'muted' }) {
  const styles = useStyles();
  const { colors, tint } = useTheme();
  return (
    <View style={[styles.tag, { backgroundColor: tint(tone) }]}>
      <View style={[styles.hole, { borderColor: colors[tone] }]} />
      <Text variant="caption" color={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

/** @param {number} count */
export const countText = (count) => (count > 99 ? '99+' : String(count));

/** A number of new things. Nothing is drawn for none. @param {{ count: number }} props */
export function CountBadge({ count }) {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={styles.badge}>
      <Text variant="caption" color="onAccent" maxFontSizeMultiplier={1.3}>
        {countText(count)}
      </Text>
    </View>
  );
}

export const NewDot = () => <View role="img" accessible aria-label="New" style={useStyles().dot} />;

const useStyles = themedStyles(({ colors }) => ({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingVertical: space.xs,
    paddingHorizontal: space.s,
    borderRadius: 4,
    borderTopLeftRadius: radius.m,
    borderBottomLeftRadius: radius.m,
  },
  hole: { width: 6, height: 6, borderRadius: radius.round, borderWidth: 1.5 },
  label: { flexShrink: 1 },
  dot: { width: 10, height: 10, borderRadius: radius.round, backgroundColor: colors.accent },
  badge: {
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
}));
