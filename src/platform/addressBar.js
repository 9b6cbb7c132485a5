/** The path that the browser shows. A phone app has none. @returns {string | undefined} */
export const addressBarPath = () => undefined;
