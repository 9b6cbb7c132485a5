/** Preloaded into a server by the soak. At each SIGURG it collects garbage and prints its memory. */
process.on('SIGURG', () => {
  globalThis.gc();
  const handles = process.getActiveResourcesInfo().length;
  console.log(`memory ${JSON.stringify({ ...process.memoryUsage(), handles })}`);
});
