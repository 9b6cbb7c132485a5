// PENDING
/** @returns {Promise<string | null>} */
export const tappedNotificationPath = async () => null;

/** @param {(path: string) => void} _open */
export const watchNotificationTaps = (_open) => () => {};
