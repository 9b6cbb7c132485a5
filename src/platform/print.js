import { printAsync } from 'expo-print';

/** Opens the system's print dialog on a whole HTML document. @param {string} html */
export async function printHtml(html) {
  try {
    await printAsync({ html });
  } catch (error) {
    // iOS reports a dialog that was closed without printing as a failure.
    if (/** @type {{ code?: string }} */ (error).code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}
