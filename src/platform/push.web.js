/**
 * The website has no push. The same news reaches its shoppers as notices and mail.
 * @import * as Phone from './push'
 */

const neverFires = () => () => {};

/** @type {typeof Phone.readPushPermission} */
export const readPushPermission = async () => 'unavailable';

/** @type {typeof Phone.askPushPermission} */
export const askPushPermission = async () => 'unavailable';

/** @type {typeof Phone.readPushToken} */
export const readPushToken = async () => null;

/** @type {typeof Phone.tappedNotificationPath} */
export const tappedNotificationPath = async () => null;

/** @type {typeof Phone.watchPushToken} */
export const watchPushToken = neverFires;

/** @type {typeof Phone.watchPushes} */
export const watchPushes = neverFires;

/** @type {typeof Phone.watchNotificationTaps} */
export const watchNotificationTaps = neverFires;
