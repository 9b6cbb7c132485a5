import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { resolve } from 'node:path';
import { buffer, text } from 'node:stream/consumers';
import { apiClient, PASSWORD } from './apiClient.js';

// Jest has no `import.meta`. Tests, like npm scripts, run from the repository's root.
const CLI = resolve('server/cli.js');

/** The developer's own settings and `.env` stay out of it. */
const spawnNode = (args, env) =>
  spawn(process.execPath, args, {
    cwd: env.DATA_DIR,
    env: { PATH: process.env.PATH, ...env },
  });

/** Runs `craft-shop` to its end. */
export async function runCommand(args, env, input = '') {
  const child = spawnNode([CLI, ...args], env);
  child.stdin.end(input);
  const [stdout, stderr, [code]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  return { code, stdout, stderr };
}

/** Starts `craft-shop serve` as its own process, on a free port unless `env` names one. */
export async function startServer(env, command = [CLI, 'serve']) {
  const child = spawnNode(command, env);
  const exited = once(child, 'exit');
  let output = '';
  const url = await new Promise((resolveUrl, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => {
        output = (output + chunk).slice(-200_000);
        const address = /open at (http\S+)\n/.exec(chunk)?.[1];
        if (address) resolveUrl(address);
      });
    }
    child.on('close', () => reject(new Error(`The server stopped:\n${output}`)));
  });

  const send = ({ method, path, headers, body }) =>
    new Promise((resolveReply, reject) => {
      const length = { 'content-length': body ? Buffer.byteLength(body) : 0 };
      request(url + path, { method, headers: { ...headers, ...length } }, (reply) =>
        buffer(reply).then(
          (bytes) => resolveReply({ status: reply.statusCode, headers: reply.headers, bytes }),
          reject,
        ),
      )
        .on('error', reject)
        .end(body);
    });
  const guest = apiClient(send);

  return {
    url,
    env,
    pid: child.pid,
    output: () => output,
    guest,
    clientFor: (session) => apiClient(send, session),

    async signUp(displayName = 'Test Shopper') {
      const form = { email: `${randomUUID()}@example.com`, password: PASSWORD, displayName };
      return apiClient(send, await guest.post('/auth/signup', form));
    },

    async signUpStaff() {
      const email = `${randomUUID()}@example.com`;
      const { code, stderr } = await runCommand(['staff', 'add', email], env, PASSWORD);
      if (code !== 0) throw new Error(stderr);
      return apiClient(send, await guest.post('/auth/signin', { email, password: PASSWORD }));
    },

    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      const [code] = await exited;
      return code;
    },
  };
}
