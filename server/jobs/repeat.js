/** Calls to hurry within this long of each other share one run. */
const GATHER_MS = 10;
const FIRST_RUN_MS = 2000;

/**
 * Runs `work` soon and then every `ms`, never twice at once.
 * @param {() => Promise<unknown>} work
 * @param {number} ms
 */
export function repeat(work, ms) {
  let isRunning = false;
  let isHurried = false;
  let isStopped = false;
  let timer = setTimeout(run, Math.min(ms, FIRST_RUN_MS));

  async function run() {
    isRunning = true;
    isHurried = false;
    await work();
    isRunning = false;
    if (!isStopped) timer = setTimeout(run, isHurried ? GATHER_MS : ms);
  }

  return {
    hurry() {
      if (isHurried || isStopped) return;
      isHurried = true;
      if (isRunning) return;
      clearTimeout(timer);
      timer = setTimeout(run, GATHER_MS);
    },
    stop() {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}
