/**
 * Metro gathers the code that lazy imports share into one script. The build keeps that out of the
 * first download (see scripts/web/startUp.js), so here every lazy import is made to wait for it.
 */
const metro = /** @type {{ __loadBundleAsync: (path: string) => Promise<void> }} */ (
  /** @type {unknown} */ (globalThis)
);
// It fetches each script once, and again after a failure.
const loadScript = metro.__loadBundleAsync;

export async function loadSharedCode() {
  // Metro's development server makes no shared script.
  const path = document.querySelector('meta[name="shared-code"]')?.getAttribute('content');
  if (path) await loadScript(path);
}

metro.__loadBundleAsync = (path) => loadSharedCode().then(() => loadScript(path));
