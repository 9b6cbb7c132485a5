const BYTE_ORDER_MARK = '\ufeff';

/**
 * Without a byte-order mark, Excel garbles the accents in a CSV file.
 * @type {(text: string, mimeType: string) => string}
 */
export const fileText = (text, mimeType) =>
  mimeType === 'text/csv' && !text.startsWith(BYTE_ORDER_MARK) ? BYTE_ORDER_MARK + text : text;
