import { discardPhotosOfUser, pruneUnpostedPhotos, removePhotoFiles } from './shopperPhotos.js';

/** @type {import('../feature.js').Feature} */
export const photos = {
  jobs: [removePhotoFiles],
  chores: [{ everySeconds: 3600, run: pruneUnpostedPhotos }],
  forgetUser: discardPhotosOfUser,
};
