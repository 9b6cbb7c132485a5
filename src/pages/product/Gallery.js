/** @import { Product, Variant } from '../../../server/rules/shapes/catalog.js' */
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DiscButton } from '../../components/DiscButton';
import { Column, Row } from '../../components/Layout';
import { Photo } from '../../components/Photo';
import { Text } from '../../components/Text';
import { radius, space, themedStyles, useIsWide } from '../../components/theme';
import { Touchable } from '../../components/Touchable';

const THUMBNAIL_WIDTH = 72;
const THUMBNAIL_FRAME = 4;
/** Lets the page draw and its photo arrive before the gesture libraries compete with them. */
const GESTURES_DELAY_MS = 400;

/**
 * Reanimated and the gesture library are very large, and on the web this import is the only way
 * to them. Until it arrives, or if it cannot, the photos show without gestures.
 * @param {boolean} isNeeded
 */
function useGestures(isNeeded) {
  const [gestures, setGestures] = useState(
    /** @type {typeof import('./PhotoCarousel') | null} */ (null),
  );
  useEffect(() => {
    if (!isNeeded) return;
    const load = () => import('./PhotoCarousel').then(setGestures, () => {});
    const timer = setTimeout(load, GESTURES_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isNeeded]);
  return gestures;
}

/**
 * The product's photos and its variants', turned to the chosen variant's.
 * @param {{ product: Product, variant: Variant, width: number, children: React.ReactNode }} props
 *   `children` are buttons for the photo's corner.
 */
export function Gallery({ product, variant, width, children }) {
  const styles = useStyles();
  const isWide = useIsWide();
  const urls = useMemo(() => {
    const ofVariants = product.variants.flatMap(({ imageUrl }) => imageUrl ?? []);
    return [...new Set([...product.imageUrls, ...ofVariants])];
  }, [product]);

  const [turned, setTurned] = useState({ variantId: variant.id, url: variant.imageUrl });
  if (turned.variantId !== variant.id) {
    setTurned({ variantId: variant.id, url: variant.imageUrl ?? turned.url });
  }
  const index = Math.max(0, urls.indexOf(turned.url ?? ''));
  const turnTo = (/** @type {number} */ next) =>
    setTurned((current) => ({ ...current, url: urls[next] }));

  const [isZoomOpen, setIsZoomOpen] = useState(false);
  const gestures = useGestures(urls.length > 1 || isZoomOpen);
  const photos = { urls, index, title: product.title, onTurn: turnTo };
  const openZoom = () => setIsZoomOpen(true);

  return (
    <Column gap="s" style={[styles.gallery, isWide && styles.beside, { width }]}>
      <View style={styles.frame}>
        {/* It stays under the carousel, so that nothing flashes when that arrives. */}
        <Photo url={urls[index]} width={width} label={product.title} />
        {gestures && urls.length > 1 ? (
          <View aria-hidden style={StyleSheet.absoluteFill}>
            <gestures.PhotoCarousel {...photos} width={width} onTap={openZoom} />
          </View>
        ) : (
          <View
            onStartShouldSetResponder={() => urls.length > 0}
            onResponderRelease={openZoom}
            style={StyleSheet.absoluteFill}
          />
        )}
        <Row gap="none" style={styles.top}>
          {children}
        </Row>
        {urls.length > 1 && (
          <View style={styles.counter}>
            <Text variant="caption" aria-live="polite">
              {index + 1} / {urls.length}
            </Text>
          </View>
        )}
        {urls.length > 0 && (
          <DiscButton
            icon="expand-outline"
            label="Enlarge photo"
            onPress={openZoom}
            style={styles.bottom}
          />
        )}
      </View>
      {isWide && urls.length > 1 && <Thumbnails {...photos} width={width} />}
      {isZoomOpen && gestures && (
        <gestures.PhotoViewer {...photos} onClose={() => setIsZoomOpen(false)} />
      )}
    </Column>
  );
}

/**
 * As many as fit, around the current one, which brings the others into view as it moves.
 * @param {{ urls: string[], index: number, width: number, onTurn: (index: number) => void }} props
 */
function Thumbnails({ urls, index, width, onTurn }) {
  const styles = useStyles();
  const count = Math.floor(width / (THUMBNAIL_WIDTH + 2 * THUMBNAIL_FRAME));
  const first = Math.max(0, Math.min(index - Math.floor(count / 2), urls.length - count));
  return (
    <Row gap="none">
      {urls.slice(first, first + count).map((url, offset) => (
        <Touchable
          key={url}
          aria-label={`Photo ${first + offset + 1}`}
          onPress={() => onTurn(first + offset)}
          style={[styles.thumbnail, first + offset === index && styles.current]}
        >
          <Photo url={url} width={THUMBNAIL_WIDTH} />
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  gallery: { alignSelf: 'center' },
  beside: { alignSelf: 'flex-start' },
  frame: { borderRadius: radius.m, overflow: 'hidden' },
  top: { position: 'absolute', top: space.xs, right: space.xs },
  bottom: { position: 'absolute', bottom: space.xs, right: space.xs },
  counter: {
    position: 'absolute',
    left: space.m,
    bottom: space.m,
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.surface,
  },
  thumbnail: {
    padding: THUMBNAIL_FRAME - 2,
    borderWidth: 2,
    borderRadius: space.m,
    borderColor: 'transparent',
  },
  current: { borderColor: colors.accent },
}));
