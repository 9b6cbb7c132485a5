/** @import { ViewProps, ViewStyle } from 'react-native' */
import { View } from 'react-native';
import { Text } from './Text';
import { radius, space, themedStyles } from './theme';

/**
 * @typedef {ViewProps & {
 *   gap?: keyof typeof space | 'none', align?: ViewStyle['alignItems'], justify?: ViewStyle['justifyContent'],
 *   wrap?: boolean, fill?: boolean,
 * }} FlexProps
 */

/** @param {FlexProps} props */
export function Column({ gap = 'm', align, justify, wrap, fill, style, ...rest }) {
  /** @type {ViewStyle} */
  const flex = {
    gap: gap === 'none' ? 0 : space[gap],
    alignItems: align,
    justifyContent: justify,
    ...(wrap && { flexWrap: 'wrap' }),
    ...(fill && { flex: 1, minWidth: 0 }),
  };
  return <View style={[flex, style]} {...rest} />;
}

/** @param {FlexProps} props */
export function Row({ gap = 's', align = 'center', style, ...rest }) {
  return <Column gap={gap} align={align} style={[{ flexDirection: 'row' }, style]} {...rest} />;
}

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
