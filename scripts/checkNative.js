/** Checks all of the phone apps that can be checked without Apple's or Google's tools. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative, resolve } from 'node:path';
import { QUIET_TOOLS } from './run.js';
import { filesUnder } from './stamp.js';

const PLATFORMS = /** @type {const} */ (['ios', 'android']);
const EXPO = resolve('node_modules/expo/bin/cli');
const AUTOLINKING = resolve('node_modules/expo/bin/autolinking');
const NOT_FOR_PHONES =
  /\.web\.js$|^\/server\/(?!rules\/[^/]+$)|node_modules\/(react-native-web|react-dom|@stripe\/stripe-js|@sinclair|fastify|kysely|stripe)\//;

const scratch = mkdtempSync(join(tmpdir(), 'check-native-'));
process.on('exit', () => rmSync(scratch, { recursive: true, force: true }));

/** @type {(args: string[], cwd?: string) => string} */
const node = (args, cwd) =>
  execFileSync(process.execPath, args, {
    cwd,
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: 2 ** 28,
    env: { ...process.env, ...QUIET_TOOLS, FIREBASE: 'off', CI: '1' },
  });

/** Xcode's object ids are random at each generation. @param {string} file */
const contentOf = (file) => readFileSync(file, 'latin1').replace(/\b[0-9A-F]{24}\b/g, 'ID');

function projectsMatchConfig() {
  const project = join(scratch, 'project');
  for (const source of ['package.json', 'app.config.js', 'assets', 'native', '.env'].filter(
    existsSync,
  )) {
    cpSync(source, join(project, source), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(project, 'node_modules'), 'junction');
  node([EXPO, 'prebuild', '--no-install'], project);

  const differing = PLATFORMS.flatMap((platform) => filesUnder(join(project, platform)))
    .map((file) => relative(project, file))
    .filter((file) => !existsSync(file) || contentOf(file) !== contentOf(join(project, file)));
  assert.deepEqual(differing, [], 'These differ from app.config.js. Run `npm run native`.');
}

function nativeModulesLink() {
  const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));
  const nativeModules = Object.keys(dependencies).filter((name) =>
    existsSync(`node_modules/${name}/android`),
  );
  for (const platform of PLATFORMS) {
    const ask = (/** @type {string[]} */ ...args) =>
      JSON.parse(node([AUTOLINKING, ...args, '--json']));
    const community = ask('react-native-config', '-p', platform).dependencies;
    /** @type {{ packageName: string }[]} */
    const expoModules = ask('resolve', '-p', platform === 'ios' ? 'apple' : platform).modules;
    const unlinked = nativeModules.filter(
      (name) =>
        !community[name]?.platforms[platform] &&
        !expoModules.some(({ packageName }) => packageName === name),
    );
    assert.deepEqual(unlinked, [], `These would not be linked on ${platform}.`);
  }
}

function codegenPasses() {
  const output = join(scratch, 'codegen');
  node([
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    '-p',
    '.',
    '-t',
    'all',
    '-o',
    output,
  ]);
  for (const extension of ['.mm', '.java']) {
    assert.ok(
      filesUnder(output).some((file) => file.endsWith(extension)),
      `Codegen wrote no ${extension} file.`,
    );
  }
}

function hermesBundlesHoldOnlyPhoneCode() {
  for (const platform of PLATFORMS) {
    const output = join(scratch, platform);
    node([EXPO, 'export', '-p', platform, '--source-maps', '--output-dir', output]);
    const bytecode = filesUnder(output).find((file) => file.endsWith('.hbc'));
    assert.ok(bytecode, `No Hermes bytecode was built for ${platform}.`);
    /** @type {string[]} */
    const sources = JSON.parse(readFileSync(`${bytecode}.map`, 'utf8')).sources;
    assert.ok(sources.includes('/screens/App.js'), 'The source map does not name the app.');
    assert.deepEqual(
      sources.filter((source) => NOT_FOR_PHONES.test(source)),
      [],
      `The ${platform} bundle holds web or server code.`,
    );
  }
}

for (const [name, check] of Object.entries({
  'The native projects match app.config.js': projectsMatchConfig,
  'Every native module links on both platforms': nativeModulesLink,
  'Codegen passes': codegenPasses,
  'Both Hermes bundles build, without web or server code': hermesBundlesHoldOnlyPhoneCode,
})) {
  check();
  console.log(`✔ ${name}`);
}
