import { isPlaceholderLabel } from '../../../server/rules/variantChoice.js';

/**
 * "2 oz · GL-1 · 4 in stock". A product's only variant often has no name worth showing.
 * @param {string} label
 * @param {(string | false)[]} more
 */
export const variantDetail = (label, ...more) =>
  [!isPlaceholderLabel(label) && label, ...more].filter(Boolean).join(' · ');
