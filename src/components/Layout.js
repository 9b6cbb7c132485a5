/** @import { ViewProps, ViewStyle } from 'react-native' */
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { radius, space, themedStyles } from './theme';

/**
 * @typedef {ViewProps & {
 *   gap?: keyof typeof space | 'none', align?: ViewStyle['alignItems'], justify?: ViewStyle['justifyContent'],
 *   wrap?: boolean, fill?: boolean,
 * }} FlexProps
 */

/** A browser styles shared classes much faster than inline styles, and these are on every page. */
const flex = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1, minWidth: 0 },
});
const GAPS = StyleSheet.create(
  Object.fromEntries(Object.entries({ none: 0, ...space }).map(([name, gap]) => [name, { gap }])),
);
const ALIGNS = StyleSheet.create({
  'flex-start': { alignItems: 'flex-start' },
  center: { alignItems: 'center' },
  'flex-end': { alignItems: 'flex-end' },
  stretch: { alignItems: 'stretch' },
  baseline: { alignItems: 'baseline' },
});

/** @param {FlexProps} props */
export function Column({ gap = 'm', align, justify, wrap, fill, style, ...rest }) {
  const layout = [
    GAPS[gap],
    align && ALIGNS[align],
    justify && { justifyContent: justify },
    wrap && flex.wrap,
    fill && flex.fill,
  ];
  return <View style={[layout, style]} {...rest} />;
}

/** @param {FlexProps} props */
export const Row = ({ gap = 's', align = 'center', style, ...rest }) => (
  <Column gap={gap} align={align} style={[flex.row, style]} {...rest} />
);

/** A dashed rule. iOS dashes only whole borders, so this shows the top edge of a clipped box. */
export function Stitch() {
  const styles = useStyles();
  return (
    <View style={styles.stitchWindow}>
      <View style={styles.stitch} />
    </View>
  );
}

/** @param {FlexProps} props */
export function Card({ style, ...rest }) {
  return <Column style={[useStyles().card, style]} {...rest} />;
}

/** @param {{ title: string, action?: React.ReactNode, children?: React.ReactNode }} props */
export function Section({ title, action, children }) {
  return (
    <Column>
      <Row gap="m">
        <Text variant="heading" style={{ flexShrink: 1 }}>
          {title}
        </Text>
        <Column fill>
          <Stitch />
        </Column>
        {action}
      </Row>
      {children}
    </Column>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  stitchWindow: { height: 2, overflow: 'hidden', alignSelf: 'stretch' },
  stitch: {
    height: 8,
    marginHorizontal: -2,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.stitch,
  },
  card: {
    padding: space.l,
    borderRadius: radius.m,
    borderWidth: 1,
    borderColor: colors.stitch,
    backgroundColor: colors.surface,
  },
}));
