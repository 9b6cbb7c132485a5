/** A phone app is one bundle, with nothing to fetch later. */
export async function loadSharedCode() {}
