import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { FEATURES } from '../features/features.js';
import { buildApp } from '../http/app.js';
import { createRunner } from '../jobs/runner.js';
import { readSettings } from '../settings.js';
import { openShop } from '../shop.js';
import { apiClient, PASSWORD } from './apiClient.js';

/** When this names a PostgreSQL server, each test gets a database of its own there. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

async function administer(statement) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Settings for a new, empty store, as environment values, and a way to remove it. */
export async function emptyStore({ postgres = Boolean(POSTGRES_URL) } = {}) {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'craft-shop-'));
  const env = { DATA_DIR, PORT: '0', LOG_LEVEL: 'error', RATE_LIMITS: 'off', BACKUPS_KEPT: '0' };
  const name = `shop_${randomUUID().replaceAll('-', '')}`;
  if (postgres) {
    await administer(`create database ${name}`);
    env.DATABASE_URL = new URL(`/${name}`, POSTGRES_URL).href;
  }
  async function remove() {
    if (postgres) await administer(`drop database ${name} with (force)`);
    await rm(DATA_DIR, { recursive: true, force: true });
  }
  return { env, remove };
}

/**
 * A real store for one test, closed when the test ends. Nothing runs in the background:
 * the test moves the clock with `advance` and runs what is due with `settle`.
 */
export async function openTestShop(t, overrides = {}) {
  const { env, remove } = await emptyStore();
  Object.assign(env, overrides);
  let offsetMs = 0;
  let running;

  async function start() {
    const now = () => new Date(Date.now() + offsetMs);
    const shop = await openShop(readSettings(env), { features: FEATURES, now });
    running = { shop, runner: createRunner(shop) };
    running.app = await buildApp(shop);
    shop.onClose(() => running.app.close());
  }

  t.after(async () => {
    await running?.shop.close();
    await remove();
  });
  await start();

  async function send({ method, path, headers, body }) {
    const reply = await running.app.inject({ method, url: path, headers, payload: body });
    return { status: reply.statusCode, headers: reply.headers, bytes: reply.rawPayload };
  }

  const store = {
    env,
    get shop() {
      return running.shop;
    },
    get app() {
      return running.app;
    },
    guest: apiClient(send),
    clientFor: (session) => apiClient(send, session),

    async signUp(displayName = 'Test Shopper') {
      const form = { email: `${randomUUID()}@example.com`, password: PASSWORD, displayName };
      return apiClient(send, await store.guest.post('/auth/signup', form));
    },

    async signUpStaff() {
      const staff = await store.signUp('Test Staff');
      await running.shop.db
        .updateTable('users')
        .set({ isStaff: true })
        .where('id', '=', staff.user.id)
        .execute();
      return staff;
    },

    advance(seconds) {
      offsetMs += seconds * 1000;
    },

    setClock(time) {
      offsetMs = Date.parse(time) - Date.now();
    },

    runJobs: () => running.runner.runDueJobs(),

    /** Runs every chore once, and every job that is due. */
    async settle() {
      await running.runner.runChores();
      await running.runner.runDueJobs();
    },

    async restart(changes = {}) {
      await running.shop.close();
      Object.assign(env, changes);
      await start();
    },
  };
  return store;
}
