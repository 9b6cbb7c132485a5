/**
 * A browser announces `role="alert"` by itself.
 * @type {typeof import('./screenReader').useAnnouncement}
 */
export const useAnnouncement = () => {};
