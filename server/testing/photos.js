import sharp from 'sharp';

/** A real photo of one flat color. */
export const plainPhoto = (
  background = 'teal',
  { width = 64, height = 48, format = 'jpeg' } = {},
) =>
  sharp({ create: { width, height, channels: 3, background } })
    .toFormat(format)
    .toBuffer();

/** The settings of the bucket that `scripts/throwaway-s3.sh` makes. */
export const BUCKET = {
  S3_BUCKET_URL: process.env.TEST_S3_BUCKET_URL,
  S3_ACCESS_KEY_ID: process.env.TEST_S3_ACCESS_KEY_ID,
  S3_SECRET_ACCESS_KEY: process.env.TEST_S3_SECRET_ACCESS_KEY,
};
export const needsBucket = { skip: !BUCKET.S3_BUCKET_URL && 'TEST_S3_BUCKET_URL is not set' };
