import { staffRoute } from '../../http/route.js';
import { MAX_IMAGE_BYTES } from '../../rules/limits.js';
import { StoredImage } from '../../rules/shapes/catalog.js';
import { DAY_SECONDS } from '../../shop.js';
import { readPublicImage, storeImage } from './storeImage.js';
import { queueSweep, sweepJob } from './unusedPhotos.js';

/** @type {import('../feature.js').Feature} */
export const images = {
  routes: [
    staffRoute(
      'POST /staff/images',
      { summary: 'Store the photo in the body', maxBytes: MAX_IMAGE_BYTES, reply: StoredImage },
      ({ shop, bytes }) => storeImage(shop, bytes),
    ),
  ],
  jobs: [sweepJob],
  chores: [{ everySeconds: DAY_SECONDS, run: queueSweep }],
  setUp(app, shop) {
    const options = { config: { access: 'public' } };
    app.get('/images/:name', options, async (request, reply) => {
      const { name } = /** @type {{ name: string }} */ (request.params);
      const bytes = await readPublicImage(shop, name);
      return reply
        .type('image/webp')
        .header('cache-control', 'public, max-age=31536000, immutable')
        .header('cross-origin-resource-policy', 'cross-origin')
        .send(bytes);
    });
  },
};
