import { StyleSheet } from 'react-native';
import { IconButton } from './Button';
import { Row } from './Layout';
import { Text } from './Text';
import { pageWidths, space } from './theme';

/** @param {{ title: string, onBack?: () => void, actions?: React.ReactNode }} props */
export function Header({ title, onBack, actions }) {
  return (
    <Row gap="none" style={[styles.header, !onBack && styles.flush]}>
      {onBack && <IconButton icon="chevron-back" size={26} label="Back" onPress={onBack} />}
      <Text variant={onBack ? 'heading' : 'title'} numberOfLines={1} style={styles.title}>
        {title || ' '}
      </Text>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    width: '100%',
    maxWidth: pageWidths.wide,
    minHeight: 56,
    alignSelf: 'center',
    paddingHorizontal: space.xs,
  },
  flush: { paddingLeft: space.l },
  title: { flex: 1 },
});
