import { useState } from 'react';
import { Platform, View } from 'react-native';
import { ContentLoader, Rect } from '../platform/outlines';
import { pageContent } from './Page';
import { radius, useTheme } from './theme';

/** @typedef {[x: number, y: number, width: number, height: number]} Block */

/** @type {(width: number) => Block[]} */
const rows = (width) =>
  [0, 88, 176, 264, 352].flatMap(
    (y) =>
      /** @type {Block[]} */ ([
        [0, y, 68, 68],
        [84, y + 10, (width - 84) * 0.8, 18],
        [84, y + 40, (width - 84) * 0.45, 14],
      ]),
  );

/**
 * The outline of a page that is loading.
 * @param {{ blocks?: (width: number) => Block[], width?: import('./Page').PageWidth }} props
 */
export function Skeleton({ blocks = rows, width: pageWidth = 'reading' }) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const shapes = width > 0 ? blocks(width) : [];
  const height = Math.max(0, ...shapes.map(([, y, , blockHeight]) => y + blockHeight));
  return (
    <View
      role="progressbar"
      accessible
      aria-label="Loading"
      style={[pageContent(pageWidth), { flexShrink: 1, overflow: 'hidden' }]}
    >
      <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        {height > 0 && (
          // On the web the shimmer repaints every frame, which slows the load that it stands for.
          <ContentLoader
            aria-hidden
            width={width}
            height={height}
            animate={Platform.OS !== 'web'}
            backgroundColor={colors.sunken}
            foregroundColor={colors.surface}
          >
            {shapes.map(([x, y, w, h]) => (
              <Rect
                key={`${x},${y}`}
                x={x}
                y={y}
                width={w}
                height={h}
                rx={Math.min(radius.m, h / 2)}
              />
            ))}
          </ContentLoader>
        )}
      </View>
    </View>
  );
}
