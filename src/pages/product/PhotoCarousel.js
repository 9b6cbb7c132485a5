/** Loaded lazily by `Gallery`. A second importer would pull it into the website's first download. */
/** @import { CarouselRef } from 'react-native-reanimated-carousel' */
import { useEffect, useRef, useState } from 'react';
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { Carousel } from 'react-native-reanimated-carousel';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DiscButton } from '../../components/DiscButton';
import { Row } from '../../components/Layout';
import { Photo } from '../../components/Photo';
import { Text } from '../../components/Text';
import { space, useTheme } from '../../components/theme';
import { ZoomablePhoto } from './ZoomablePhoto';

/** A drag shorter than this is a tap, or the start of scrolling the page. */
const SWIPE_POINTS = 10;

/** @typedef {{ urls: string[], index: number, title: string, onTurn: (index: number) => void }} Photos */

/**
 * @param {Photos & {
 *   width: number, height: number, canSwipe?: boolean, renderPhoto: (url: string, position: number) => React.ReactElement,
 * }} props
 */
function Swiper({ urls, index, onTurn, width, height, canSwipe = true, renderPhoto }) {
  const carousel = useRef(/** @type {CarouselRef | null} */ (null));
  const [firstIndex] = useState(index);
  useEffect(() => {
    if (carousel.current?.getCurrentIndex() === index) return;
    carousel.current?.scrollTo({ index, animated: false });
  }, [index]);

  return (
    <Carousel
      ref={carousel}
      data={urls}
      keyExtractor={(url) => url}
      defaultIndex={firstIndex}
      loop={false}
      itemSize={width}
      renderWindowSize={3}
      scrollEnabled={canSwipe}
      style={{ width, height }}
      onSnapToItem={onTurn}
      onConfigurePanGesture={(pan) => {
        pan.activeOffsetX([-SWIPE_POINTS, SWIPE_POINTS]).maxPointers(1);
        pan.config.touchAction = 'pan-y';
      }}
      renderItem={({ item, index: position }) => renderPhoto(item, position)}
    />
  );
}

/** @param {Photos & { width: number, onTap: () => void }} props */
export function PhotoCarousel({ width, onTap, ...photos }) {
  const tap = Gesture.Tap().maxDistance(SWIPE_POINTS).runOnJS(true).onStart(onTap);
  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={tap} touchAction="pan-y">
        <View collapsable={false}>
          <Swiper
            key={`${width} ${photos.urls.length}`}
            {...photos}
            width={width}
            height={width}
            renderPhoto={(url) => <Photo url={url} width={width} style={styles.square} />}
          />
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

/** The photos across the whole screen. @param {Photos & { onClose: () => void }} props */
export function PhotoViewer({ onClose, ...photos }) {
  const { urls, index, title, onTurn } = photos;
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { colors } = useTheme();
  const [zoomedIndex, setZoomedIndex] = useState(/** @type {number | null} */ (null));
  const isZoomed = zoomedIndex === index;
  const setZoomed = (/** @type {boolean} */ zoomed) => setZoomedIndex(zoomed ? index : null);

  return (
    <Modal animationType="fade" aria-label={`Photos of ${title}`} onRequestClose={onClose}>
      {/* A modal is a window of its own on Android, so it needs its own gesture root. */}
      <GestureHandlerRootView style={[styles.viewer, { backgroundColor: colors.sunken }]}>
        <Swiper
          key={width}
          {...photos}
          width={width}
          height={height}
          canSwipe={!isZoomed}
          renderPhoto={(url, position) => (
            <ZoomablePhoto
              url={url}
              label={`${title}, photo ${position + 1}`}
              width={width}
              height={height}
              isZoomed={isZoomed && position === index}
              onZoomChange={setZoomed}
            />
          )}
        />
        <Row gap="none" style={[styles.corner, { top: insets.top + space.s }]}>
          <DiscButton
            icon={isZoomed ? 'remove' : 'add'}
            label={isZoomed ? 'Zoom out' : 'Zoom in'}
            onPress={() => setZoomed(!isZoomed)}
          />
          <DiscButton icon="close" label="Close" onPress={onClose} />
        </Row>
        {urls.length > 1 && (
          <Row
            style={[
              styles.pager,
              { bottom: insets.bottom + space.l, backgroundColor: colors.surface },
            ]}
          >
            <DiscButton
              icon="chevron-back"
              label="Previous photo"
              disabled={index === 0}
              onPress={() => onTurn(index - 1)}
            />
            <Text variant="label" aria-live="polite">
              {index + 1} / {urls.length}
            </Text>
            <DiscButton
              icon="chevron-forward"
              label="Next photo"
              disabled={index === urls.length - 1}
              onPress={() => onTurn(index + 1)}
            />
          </Row>
        )}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  square: { borderRadius: 0, pointerEvents: 'none' },
  viewer: { flex: 1, overflow: 'hidden' },
  corner: { position: 'absolute', right: space.s },
  pager: { position: 'absolute', alignSelf: 'center', borderRadius: space.xl },
});
