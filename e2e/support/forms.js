import { button } from './cart.js';

export const field = (within, name) => within.getByRole('textbox', { name, exact: true });

/** Presses a button that asks for a file, and gives it a CSV file with this text. */
export async function chooseFile(page, name, text) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, name).click();
  const file = { name: 'chosen.csv', mimeType: 'text/csv', buffer: Buffer.from(text) };
  await (await chooser).setFiles(file);
}
