import { useState } from 'react';
import { Platform, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { Column } from './Layout';
import { pageWidths, space, themedStyles, useIsWide, useTheme } from './theme';

/** @typedef {keyof typeof pageWidths} PageWidth */

/**
 * Centers content at a page's width, inside the gutter. For a list that scrolls by itself,
 * use it as the `contentContainerStyle`.
 * @param {PageWidth} width
 * @returns {import('react-native').ViewStyle}
 */
export const pageContent = (width) => contentStyles[width];

/** @type {(maxWidth: number) => import('react-native').ViewStyle} */
const centered = (maxWidth) => ({ width: '100%', maxWidth, alignSelf: 'center', padding: space.l });

// On the web an inline `padding` would win over any sheet's `paddingTop` that follows it.
const contentStyles = StyleSheet.create({
  form: centered(pageWidths.form),
  reading: centered(pageWidths.reading),
  wide: centered(pageWidths.wide),
});

/**
 * Pull to refresh, for a scroll view's `refreshControl`. Browsers have their own reload.
 * @param {(() => unknown) | undefined} onRefresh
 */
export function useRefreshControl(onRefresh) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh || Platform.OS === 'web') return undefined;

  async function refresh() {
    setIsRefreshing(true);
    try {
      await onRefresh?.();
    } finally {
      setIsRefreshing(false);
    }
  }
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
    />
  );
}

/**
 * A scrolling page. Its `footer`, the main action, stays under the thumb and above the keyboard.
 * In a wide window a form's comes right after its last field.
 * @param {{
 *   width?: PageWidth, footer?: React.ReactNode, onRefresh?: () => unknown,
 *   children?: React.ReactNode,
 * }} props
 */
export function Page({ width = 'reading', footer, onRefresh, children }) {
  const isFooterInline = useIsWide() && width === 'form';
  return (
    <View style={layout.fill}>
      <ScrollView
        tabIndex={Platform.OS === 'web' ? 0 : undefined}
        keyboardShouldPersistTaps="handled"
        refreshControl={useRefreshControl(onRefresh)}
        contentContainerStyle={[pageContent(width), layout.content]}
      >
        {children}
        {footer && isFooterInline ? <Column gap="s">{footer}</Column> : null}
      </ScrollView>
      {footer && !isFooterInline ? <PageFooter width={width}>{footer}</PageFooter> : null}
    </View>
  );
}

/** @param {{ width: PageWidth, children: React.ReactNode }} props */
export function PageFooter({ width, children }) {
  return (
    <View style={useStyles().footer}>
      <Column gap="s" style={[pageContent(width), layout.footerContent]}>
        {children}
      </Column>
    </View>
  );
}

const layout = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: space.xl, paddingBottom: space.xxl },
  footerContent: { paddingVertical: space.m },
});

const useStyles = themedStyles(({ colors }) => ({
  footer: { borderTopWidth: 1, borderColor: colors.stitch, backgroundColor: colors.surface },
}));
