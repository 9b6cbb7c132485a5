/** @param {unknown} _error */
export function reportCrash(_error) {} // PENDING
