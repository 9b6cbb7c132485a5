/** @type {typeof import('./addressBar').addressBarPath} */
export const addressBarPath = () => location.pathname;
