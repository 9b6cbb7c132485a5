import { setTimeout } from 'node:timers/promises';

const PATIENCE_MS = 30_000;

/** Asks until `look` gives something, for what another process does in its own time. */
export async function eventually(look) {
  for (const deadline = Date.now() + PATIENCE_MS; Date.now() < deadline; await setTimeout(50)) {
    const seen = await look();
    if (seen) return seen;
  }
  throw new Error(`This never came true: ${look}`);
}
