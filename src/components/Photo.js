import { Image } from 'expo-image';
import { useEffect, useMemo, useRef, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { imageAtWidth, placeholderColor } from '../../server/rules/images.js';
import { watchNetwork } from '../platform/network';
import { SERVER_URL } from '../platform/server';
import { Icon } from './Icon';
import { radius, useTheme } from './theme';

/** Past twice the points, more pixels cost bytes and show nothing. */
const MAX_DENSITY = 2;

/**
 * The address of the smallest copy of an image that looks sharp at `width` points.
 * @type {(url: string, width: number) => string}
 */
export function photoUri(url, width) {
  const sized = imageAtWidth(url, width * Math.min(PixelRatio.get(), MAX_DENSITY));
  return sized.startsWith('/') ? SERVER_URL + sized : sized;
}

/**
 * A cached picture, square by default, with our placeholder when it is missing or fails.
 * @param {{
 *   url?: string | null, width: number, height?: number, label?: string, token?: string | null, fit?: 'cover' | 'contain',
 *   style?: import('react-native').StyleProp<import('react-native').ViewStyle>,
 * }} props Leave out `label` when text beside it already names it.
 *   With the session's `token` it can show a private picture, which is never kept on disk.
 */
export function Photo({ url, width, height = width, label = '', fit = 'cover', token, style }) {
  const { colors } = useTheme();
  const [failedUrl, setFailedUrl] = useFailureUntilReconnected();
  const isShown = url && url !== failedUrl;
  const uri = url ? photoUri(url, width) : '';
  // Only our own server is ever sent the token.
  const bearer = url?.startsWith('/') && token;
  const source = useMemo(
    () => ({ uri, ...(bearer && { headers: { Authorization: `Bearer ${bearer}` } }) }),
    [uri, bearer],
  );
  const frame = {
    width,
    height,
    borderRadius: width < 80 ? radius.s : radius.m,
    backgroundColor: (isShown && fit === 'cover' && placeholderColor(url)) || colors.sunken,
  };
  return (
    <View style={[styles.frame, frame, style]}>
      {isShown ? (
        <Image
          source={source}
          alt={label}
          accessible={Boolean(label)}
          accessibilityLabel={label}
          contentFit={fit}
          recyclingKey={url}
          cachePolicy={token ? 'none' : 'memory-disk'}
          onError={() => setFailedUrl(url)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="sparkles-outline" size={Math.min(48, Math.round(width / 3))} color="outline" />
      )}
    </View>
  );
}

/**
 * A page can stay open for days, so a picture that failed offline is tried again. One that fails
 * while connected gets one more try, as a short cut can be over before its failure is heard of.
 */
function useFailureUntilReconnected() {
  const [failedUrl, setFailedUrl] = useState('');
  const retriedUrl = useRef('');
  useEffect(() => {
    if (!failedUrl) return;
    let wasCut = false;
    return watchNetwork((isConnected) => {
      if (isConnected && (wasCut || retriedUrl.current !== failedUrl)) {
        retriedUrl.current = wasCut ? '' : failedUrl;
        setFailedUrl('');
      }
      wasCut = !isConnected;
    });
  }, [failedUrl]);
  return /** @type {const} */ ([failedUrl, setFailedUrl]);
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
