export const SERVER_URL = window.location.origin;

export const LINK_SCHEME = 'https';
