import { View } from 'react-native';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { radius, space, themedStyles } from './theme';

/** @param {{ icon: string, title: string, text?: string, children?: React.ReactNode }} props `children` are the ways forward. */
export function EmptyState({ icon, title, text, children }) {
  const styles = useStyles();
  return (
    <Column align="center" justify="center" style={styles.frame}>
      <View style={styles.patch}>
        <View style={styles.stitching}>
          <Icon name={icon} size={34} color="accent" />
        </View>
      </View>
      <Text variant="heading" align="center">
        {title}
      </Text>
      {text ? (
        <Text color="muted" align="center" style={styles.text}>
          {text}
        </Text>
      ) : null}
      {children ? (
        <Column align="center" style={styles.ways}>
          {children}
        </Column>
      ) : null}
    </Column>
  );
}

const useStyles = themedStyles(({ colors, tint }) => ({
  frame: { flexGrow: 1, paddingHorizontal: space.l, paddingVertical: space.xxl },
  patch: { padding: 6, borderRadius: radius.round, backgroundColor: tint('accent') },
  stitching: {
    padding: 20,
    borderRadius: radius.round,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.accent,
  },
  ways: { alignSelf: 'stretch', paddingTop: space.s },
  text: { maxWidth: 300 },
}));
