const PROGRESS_EVERY_MS = 400;

/**
 * Lets through only enough progress reports for a person to follow.
 * @template Progress
 * @param {(progress: Progress) => Promise<unknown>} save
 */
export function nowAndThen(save) {
  let savedAt = -Infinity;
  return async (/** @type {Progress} */ progress) => {
    if (performance.now() - savedAt < PROGRESS_EVERY_MS) return;
    savedAt = performance.now();
    await save(progress);
  };
}
