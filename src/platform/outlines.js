export { default as ContentLoader, Rect } from 'react-content-loader/native';
