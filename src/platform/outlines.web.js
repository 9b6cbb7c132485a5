// A browser draws SVG by itself, which keeps react-native-svg out of the first download.
export { default as ContentLoader } from 'react-content-loader';

export const Rect = 'rect';
