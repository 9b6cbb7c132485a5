import { ScrollView, StyleSheet } from 'react-native';
import { Row } from './Layout';
import { space, useIsWide } from './theme';

/**
 * A row that a thumb slides sideways, out to the screen's edges. For a mouse it wraps.
 * @param {{ gap?: keyof typeof space, wrap?: boolean, children: React.ReactNode }} props
 */
export function Shelf({ gap = 'm', wrap, children }) {
  if (useIsWide() || wrap) {
    return (
      <Row gap={gap} align="flex-start" wrap>
        {children}
      </Row>
    );
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.shelf}
      contentContainerStyle={{ gap: space[gap], paddingHorizontal: space.l }}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ shelf: { flexGrow: 0, marginHorizontal: -space.l } });
