import MockAdapter from 'axios-mock-adapter';

import type { Snapshot } from '@/lib/api/generated';
import { http } from '@/lib/api/http';
import { useSession } from '@/lib/auth/session';
import { useConfirmation } from '@/lib/feedback/confirmation';
import { usePreferences } from '@/lib/preferences/preferences-store';
import { useStorageHealth } from '@/lib/storage/storage-health';

/** Tests use an empty `apiUrl`, so handlers match a path with its query string. */
export const apiMock = new MockAdapter(http);

export const SYNC_URL = /^\/sync/;

export function mockSnapshot(snapshot: Snapshot) {
  apiMock.onGet(SYNC_URL).reply(200, snapshot);
}

/** Returns the parsed bodies of the requests whose URL starts with `path`. */
export function listRequestBodies(method: 'post' | 'put' | 'patch', path: string) {
  return apiMock.history[method]
    .filter(({ url }) => url.startsWith(path))
    .map(({ data }) => data && JSON.parse(data));
}

beforeEach(() => {
  apiMock.reset();
  for (const store of [useSession, usePreferences, useStorageHealth, useConfirmation]) {
    store.setState(store.getInitialState());
  }
});

afterEach(() => useSession.getState().account?.syncLoop.stopSync());
