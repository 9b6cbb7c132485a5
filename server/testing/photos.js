import sharp from 'sharp';

/** A real photo of one flat color. */
export const plainPhoto = (
  background = 'teal',
  { width = 64, height = 48, format = 'jpeg' } = {},
) =>
  sharp({ create: { width, height, channels: 3, background } })
    .toFormat(format)
    .toBuffer();
