import { spawnSync } from 'node:child_process';

export const QUIET_TOOLS = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/**
 * Runs a program in the foreground, and ends this script if it fails.
 * @param {string} program
 * @param {string[]} args
 * @param {Record<string, string>} [env]
 * @param {'inherit' | 'pipe'} [output]
 */
export function run(program, args, env, output = 'inherit') {
  const { status, error, stdout } = spawnSync(program, args, {
    stdio: ['inherit', output, 'inherit'],
    env: { ...process.env, ...QUIET_TOOLS, ...env },
    // On Windows these two are batch files.
    shell: process.platform === 'win32' && /^np[mx]$/.test(program),
  });
  if (error) console.error(`Could not run ${program}: ${error.message}`);
  if (status === 0) return;
  if (stdout) console.error(String(stdout));
  process.exit(status ?? 1);
}

/** As `run`, but its output is shown only if it fails. @type {typeof run} */
export const runQuietly = (program, args, env) => run(program, args, env, 'pipe');
