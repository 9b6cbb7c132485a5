/**
 * Calls back when another browser tab writes `key` in AsyncStorage. A phone runs one copy of the app.
 * @type {(key: string, onChange: () => void) => () => void}
 */
export const watchOtherTabs = () => () => {};

/**
 * A browser passes a tab's write on to the others a moment late, even after their turn has come.
 * So the writer also says which revision it wrote, by a way that has no delay.
 * @type {(key: string, revision: number) => Promise<void>}
 */
export const announceRevision = async () => {};

/** The highest that an open tab has just announced, or 0. @type {(key: string) => Promise<number>} */
export const announcedRevision = async () => 0;
