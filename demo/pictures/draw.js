import sharp from 'sharp';
import { ink, mica, paint, paste } from './colorants.js';
import { fromHex, seededRandom } from './maths.js';
import { Relief, SIZE } from './relief.js';
import { beads, foil, glitter } from './sparkles.js';
import { bottles, cups, mold, sticks } from './tools.js';

const SCENES = { glitter, foil, beads, mica, paste, paint, ink, mold, bottles, sticks, cups };

/** Draws a picture from its description, the same each time, and gives it as a PNG. */
export async function draw(picture) {
  const relief = new Relief();
  await SCENES[picture.scene](relief, seededRandom(JSON.stringify(picture)), {
    ...picture,
    color: picture.color && fromHex(picture.color),
    table: picture.table && fromHex(picture.table),
  });
  return sharp(relief.light(), { raw: { width: SIZE, height: SIZE, channels: 3 } })
    .png({ compressionLevel: 0 })
    .toBuffer();
}
