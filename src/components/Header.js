import { StyleSheet } from 'react-native';
import { IconButton } from './Button';
import { Row } from './Layout';
import { Text } from './Text';
import { pageWidths, space, useIsWide } from './theme';

/**
 * @param {{ title: string, width?: import('./Page').PageWidth, onBack?: () => void, actions?: React.ReactNode }} props
 *   `width` is that of the page below, so that the two line up.
 */
export function Header({ title, width = 'wide', onBack, actions }) {
  const isWide = useIsWide();
  return (
    <Row
      gap="none"
      style={[
        styles.header,
        { maxWidth: pageWidths[width] },
        !onBack && styles.flush,
        isWide && styles.roomy,
      ]}
    >
      {onBack && <IconButton icon="chevron-back" size={26} label="Back" onPress={onBack} />}
      <Text
        variant={onBack && !isWide ? 'heading' : 'title'}
        numberOfLines={1}
        style={styles.title}
      >
        {title || ' '}
      </Text>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    width: '100%',
    minHeight: 56,
    alignSelf: 'center',
    paddingHorizontal: space.xs,
  },
  flush: { paddingLeft: space.l },
  roomy: { paddingTop: space.m },
  title: { flex: 1 },
});
