import { replaceEqualDeep } from '@tanstack/react-query';

import { getErrorBody, getErrorStatus } from '@/lib/api/errors';
import { getSnapshot, type Snapshot } from '@/lib/api/generated';
import type { MemberStore } from '@/lib/sync/member-store';
import type { SnapshotUpdate } from '@/lib/sync/operation-handler';
import { appendOperation, sendOperation, type Operation } from '@/lib/sync/operations';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;
const RETRYABLE_CLIENT_STATUSES = [401, 408, 412, 429];

export type SyncLoop = {
  /** Shows `operation` at once, and sends it when the server can be reached. */
  queueOperation: (operation: Operation) => void;
  /** Sends the outbox and then fetches a snapshot. Rejects if either fails. */
  syncNow: () => Promise<void>;
  /** Like `syncNow`, but reports a failure only through the store's `syncError`. */
  syncInBackground: () => void;
  stopSync: () => void;
};

/** Returns true if the API refused the operation itself, so that a retry cannot succeed. */
function isRefusal(error: unknown): boolean {
  const status = getErrorStatus(error);
  if (status === undefined || status >= 500 || RETRYABLE_CLIENT_STATUSES.includes(status)) {
    return false;
  }
  // Other responses without the API's error body come from a proxy or a captive portal.
  return status === 413 || getErrorBody(error) !== undefined;
}

type Options = {
  getWeekStartsOn: () => number;
  /** Receives the error of an operation that the server refused and that has been dropped. */
  onRefused: (error: unknown) => void;
};

export function createSyncLoop(
  store: MemberStore,
  { getWeekStartsOn, onRefused }: Options,
): SyncLoop {
  let activeRun: Promise<unknown> | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let needsSnapshot = false;
  let isStopped = false;

  async function uploadOperation(operation: Operation, snapshot: Snapshot): Promise<void> {
    let update: SnapshotUpdate = (current) => current;
    try {
      update = await sendOperation(operation, snapshot);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      onRefused(error);
      needsSnapshot = true;
    }
    store.setState((state) => ({
      snapshot: state.snapshot && update(state.snapshot),
      outbox: state.outbox.filter((queued) => queued !== operation),
    }));
  }

  async function downloadSnapshot(): Promise<void> {
    needsSnapshot = false;
    const previous = store.getState().snapshot;
    const { data } = await getSnapshot({ query: { weekStartsOn: getWeekStartsOn() } });
    if (store.getState().snapshot !== previous) {
      // A purchase changed the snapshot during the request, so the response may be outdated.
      needsSnapshot = true;
      return;
    }
    store.setState({
      snapshot: replaceEqualDeep(previous, data),
      entitlementCheckedAt: Date.now(),
    });
  }

  async function sendNextRequest(): Promise<void> {
    const { snapshot, outbox } = store.getState();
    await (snapshot && outbox[0] ? uploadOperation(outbox[0], snapshot) : downloadSnapshot());
  }

  /** Resolves to the error that ended the run, or to null. */
  async function runUntilIdle(): Promise<unknown> {
    clearTimeout(retryTimer);
    let syncError: unknown = null;
    try {
      do await sendNextRequest();
      while (!isStopped && (needsSnapshot || store.getState().outbox.length > 0));
      retryDelayMs = FIRST_RETRY_DELAY_MS;
    } catch (error) {
      syncError = error;
      if (!isStopped) retryTimer = setTimeout(startFullRun, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
    activeRun = null;
    if (store.getState().syncError !== syncError) store.setState({ syncError });
    return syncError;
  }

  async function startRun(): Promise<unknown> {
    if (isStopped) return new Error('The sync loop is stopped.');
    activeRun ??= runUntilIdle();
    return activeRun;
  }

  function startFullRun(): Promise<unknown> {
    needsSnapshot = true;
    return startRun();
  }

  return {
    queueOperation: (operation) => {
      store.setState(({ outbox }) => ({ outbox: appendOperation(outbox, operation) }));
      void (store.getState().syncError ? startFullRun() : startRun());
    },
    syncNow: async () => {
      const error = await startFullRun();
      if (error) throw error;
    },
    syncInBackground: () => void startFullRun(),
    stopSync: () => {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
}
