import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';

import { expect } from '@playwright/test';
import axios, { AxiosError } from 'axios';
import fc from 'fast-check';

import { DATABASE_ENVIRONMENT } from '@/e2e/support/addresses';
import { configureApi, http } from '@/lib/api/http';
import { openMemberStore, selectMemberData, type MemberStore } from '@/lib/sync/member-store';
import { createSyncLoop, type SyncLoop } from '@/lib/sync/sync-loop';

const API_PORT = '8101';
const SMTP_PORT = '8126';
const API_URL = `http://127.0.0.1:${API_PORT}`;

const faultArbitrary = fc.oneof(
  { arbitrary: fc.constant('none'), weight: 8 },
  { arbitrary: fc.constantFrom('dropRequest', 'dropResponse'), weight: 2 },
);

/** A second API process on the test database, reached over a connection that loses messages. */
export class UnreliableApi {
  isDroppingRequests = false;
  private server?: ChildProcess;

  constructor(token: string, seed: number) {
    const faults = fc.sample(faultArbitrary, { seed, numRuns: 20_000, unbiased: true });
    const sendRequest = axios.getAdapter('http');
    configureApi({ apiUrl: API_URL, getToken: () => token, onUnauthorized: () => {} });
    http.defaults.adapter = async (config) => {
      const fault = this.isDroppingRequests ? faults.pop() : 'none';
      const response = fault === 'dropRequest' ? null : await sendRequest(config);
      if (fault !== 'none') throw new AxiosError(fault, AxiosError.ERR_NETWORK, config);
      return response;
    };
  }

  async killServer() {
    if (this.server?.kill('SIGKILL')) await once(this.server, 'exit');
  }

  async restartServer() {
    await this.killServer();
    const env = {
      ...process.env,
      ...DATABASE_ENVIRONMENT,
      API_PORT,
      SMTP_PORT,
      API_RELOAD: 'false',
    };
    this.server = spawn('scripts/python', ['-m', 'dev', 'api'], { env, stdio: 'ignore' });
    await expect(() => axios.get(`${API_URL}/health`)).toPass();
  }
}

/** Runs the app's member store and sync loop on storage that outlives a restart. */
export class SimulatedDevice {
  refusals: unknown[] = [];
  syncLoop: SyncLoop;
  private store: MemberStore;
  private items = new Map<string, string>();

  async restartApp() {
    this.syncLoop?.stopSync();
    // The previous run keeps its own copy, so its late responses cannot write to the new storage.
    const items = new Map(this.items);
    this.items = items;
    this.store = await openMemberStore({
      getItem: async (key) => items.get(key) ?? null,
      setItem: async (key, value) => void items.set(key, value),
    });
    this.syncLoop = createSyncLoop(this.store, {
      getWeekStartsOn: () => 1,
      onRefused: (error) => this.refusals.push(error.response.data),
    });
  }

  getData() {
    return selectMemberData(this.store.getState());
  }
}
