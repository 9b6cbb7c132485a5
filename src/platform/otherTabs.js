/**
 * Calls back when another browser tab writes `key` in AsyncStorage. A phone runs one copy of the app.
 * @type {(key: string, onChange: () => void) => () => void}
 */
export const watchOtherTabs = () => () => {};
