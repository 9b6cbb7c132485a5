import { startServer } from './serverProcess.js';
import { emptyStore } from './testShop.js';

/** An empty store, and a way to start processes on it. All is gone when the test ends. */
export async function storeForServers(t) {
  const { env, remove } = await emptyStore();
  const starts = [];
  t.after(async () => {
    for (const { value: server } of await Promise.allSettled(starts)) await server?.stop('SIGKILL');
    await remove();
  });
  return {
    env,
    start(settings) {
      starts.push(startServer({ ...env, ...settings }));
      return starts.at(-1);
    },
  };
}
