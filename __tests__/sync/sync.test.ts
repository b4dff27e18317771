import AsyncStorage from '@react-native-async-storage/async-storage';
import Toast from 'react-native-toast-message';

import { apiMock, listRequestBodies, mockSnapshot, SYNC_URL } from '@/__tests__/support/api-mock';
import {
  buildClass,
  buildEntitlement,
  buildPlan,
  buildSession,
  buildSnapshot,
} from '@/__tests__/support/builders';
import { createPendingPromise } from '@/__tests__/support/promises';
import { restoreTestSession } from '@/__tests__/support/session';
import { endSession, startSession, useSession } from '@/lib/auth/session';
import { useStorageHealth } from '@/lib/storage/storage-health';
import { selectMemberData, storeEntitlement } from '@/lib/sync/member-store';
import { createUpdatedAt } from '@/lib/sync/operation-handler';

import versionOneStore from './member-store-v1.json';

const TODAY = '2027-01-11';
const WATER_PATH = `/hydration/${TODAY}`;
const STORE_KEY = 'ritma.account.hannah.member';
const PLAN = buildPlan([
  buildSession('wednesday', '2027-01-13'),
  buildSession('friday', '2027-01-15'),
]);
const MOVE_FRIDAY = {
  type: 'editPlan',
  id: 'move',
  planId: PLAN.id,
  today: TODAY,
  classes: [],
  edit: { kind: 'move', sessionId: 'friday', date: '2027-01-16' },
};

const getAccount = () => useSession.getState().account;
const getOutbox = () => getAccount().memberStore.getState().outbox;
const getMemberData = () => selectMemberData(getAccount().memberStore.getState());
const echoWaterEntry = ({ data }) => [200, { ...JSON.parse(data), date: TODAY }];

function buildWaterOperation(amountMl) {
  return {
    type: 'setHydration',
    entry: { date: TODAY, amountMl, updatedAt: '2027-01-11T09:00:00Z' },
  };
}

function buildLogOperation(id) {
  const log = {
    id,
    classId: 1,
    date: TODAY,
    completedAt: '2027-01-11T09:00:00Z',
    secondsWatched: 1700,
  };
  return { type: 'logWorkout', log, classItem: buildClass() };
}

async function queueOperations(...operations) {
  operations.forEach(getAccount().syncLoop.queueOperation);
  await jest.advanceTimersByTimeAsync(0);
}

async function signInAs(userId) {
  await startSession({ token: `token of ${userId}`, userId });
  await getAccount().syncLoop.syncNow();
}

async function restartApp() {
  getAccount()?.syncLoop.stopSync();
  await restoreTestSession();
}

/** Makes the server hold `plan`, and accept only uploads of its revision. */
function mockServerPlan(plan) {
  mockSnapshot(buildSnapshot({ plan }));
  apiMock
    .onPut('/plans/plan')
    .reply(({ data, headers }) =>
      headers['If-Match'] === String(plan.revision) ? [200, JSON.parse(data)] : [412],
    );
}

beforeEach(async () => {
  jest.useFakeTimers();
  mockServerPlan(PLAN);
  await restartApp();
  await signInAs('hannah');
});

describe('the outbox', () => {
  it('shows an operation before the server answers', async () => {
    apiMock.onPut(WATER_PATH).reply(createPendingPromise);
    await queueOperations(buildWaterOperation(250));
    expect(getMemberData().hydration).toMatchObject([{ amountMl: 250 }]);
  });

  it('survives a restart', async () => {
    apiMock.onPut(WATER_PATH).networkError();
    await queueOperations(buildWaterOperation(250));
    await restartApp();
    expect(getMemberData().hydration).toMatchObject([{ amountMl: 250 }]);
  });

  it('replaces an unsent value for the same key', async () => {
    apiMock.onPut(WATER_PATH).reply(echoWaterEntry);
    await queueOperations(...[250, 500, 750].map(buildWaterOperation));
    expect(listRequestBodies('put', WATER_PATH)).toMatchObject([
      { amountMl: 250 },
      { amountMl: 750 },
    ]);
  });

  it('takes the server’s entry when that one is newer', async () => {
    apiMock.onPut(WATER_PATH).reply(200, buildWaterOperation(1500).entry);
    await queueOperations(buildWaterOperation(250));
    expect(getMemberData().hydration).toMatchObject([{ amountMl: 1500 }]);
  });

  it('sets updatedAt after the known entry’s when the device clock is behind', () => {
    expect(createUpdatedAt({ updatedAt: '2090-01-01T00:00:00.000Z' })).toBe(
      '2090-01-01T00:00:00.001Z',
    );
  });
});

describe('failed requests', () => {
  it.each([408, 429, 500, 503])('keeps the operation after a %i', async (status) => {
    apiMock.onPut(WATER_PATH).reply(status, { code: 'busy', message: 'Busy' });
    await queueOperations(buildWaterOperation(250));
    expect(getOutbox()).toHaveLength(1);
  });

  it.each([200, 403])('keeps the operation when a captive portal answers %i', async (status) => {
    apiMock
      .onPut(WATER_PATH)
      .reply(status, '<html>Log in to the Wi-Fi</html>', { 'content-type': 'text/html' });
    await queueOperations(buildWaterOperation(250));
    expect(getOutbox()).toHaveLength(1);
  });

  it.each([
    [999, 1],
    [1000, 2],
    [2999, 2],
    [3000, 3],
  ])(
    'doubles the retry delay: %i ms of timeouts give %i attempts',
    async (elapsedMs, expectedCount) => {
      apiMock.onPut(WATER_PATH).timeout();
      await queueOperations(buildWaterOperation(250));
      await jest.advanceTimersByTimeAsync(elapsedMs);
      expect(apiMock.history.put).toHaveLength(expectedCount);
    },
  );

  it('drops only the operation that the server refuses', async () => {
    apiMock
      .onPut('/plans/plan')
      .reply(403, { code: 'subscription_required', message: 'Join first.' });
    apiMock.onPut(WATER_PATH).networkError();
    await queueOperations(MOVE_FRIDAY, buildWaterOperation(250));
    expect(getOutbox()).toEqual([buildWaterOperation(250)]);
  });

  it.each([403, 409])('shows the server’s message for a %i', async (status) => {
    const showToast = jest.spyOn(Toast, 'show');
    apiMock
      .onPut(WATER_PATH)
      .reply(status, { code: 'refused', message: `Refused with ${status}.` });
    await queueOperations(buildWaterOperation(250));
    expect(showToast).toHaveBeenLastCalledWith(
      expect.objectContaining({ text1: `Refused with ${status}.` }),
    );
  });

  it('counts a workout once when its response is lost', async () => {
    apiMock.onPost('/workout-logs').timeoutOnce().onPost('/workout-logs').reply(200);
    await queueOperations(buildLogOperation('log'));
    apiMock.onGet(SYNC_URL).networkError();
    await jest.advanceTimersByTimeAsync(1000);
    expect(getMemberData().history.coaches).toEqual([{ coachId: 1, classCount: 1, minutes: 30 }]);
  });

  it('discards a snapshot that was requested before a purchase', async () => {
    apiMock.onGet(SYNC_URL).reply(() => {
      storeEntitlement(getAccount().memberStore, buildEntitlement({ status: 'trial' }));
      apiMock.onGet(SYNC_URL).networkError();
      return [200, buildSnapshot({ entitlement: buildEntitlement({ status: 'none' }) })];
    });
    getAccount().syncLoop.syncInBackground();
    await jest.advanceTimersByTimeAsync(0);
    expect(getMemberData().entitlement.status).toBe('trial');
  });
});

describe('plan conflicts', () => {
  it('keeps both edits when another device completed a different session', async () => {
    const done = buildSession('wednesday', '2027-01-13', { status: 'done' });
    mockServerPlan(buildPlan([done, PLAN.sessions[1]], { revision: 2 }));
    await queueOperations(MOVE_FRIDAY);
    expect(listRequestBodies('put', '/plans').at(-1).sessions).toEqual([
      done,
      buildSession('friday', '2027-01-16'),
    ]);
  });

  it('keeps another device’s later move when it retries a move whose response was lost', async () => {
    const sessions = [buildSession('friday', '2027-01-17')];
    mockServerPlan(
      buildPlan(sessions, { revision: 3, appliedOperationIds: ['move', 'tablet move'] }),
    );
    await queueOperations(MOVE_FRIDAY);
    expect(getMemberData().plan.sessions).toEqual(sessions);
  });
});

describe('a 401', () => {
  beforeEach(async () => {
    apiMock.onPost('/workout-logs').replyOnce(401).onPost('/workout-logs').reply(200);
    await queueOperations(buildLogOperation('first'), buildLogOperation('second'));
    apiMock.resetHistory();
  });

  it('signs the user out', () => {
    expect(useSession.getState()).toEqual({ account: null, wasRevoked: true });
  });

  it('keeps unsent logs for the same account’s next sign-in', async () => {
    await signInAs('hannah');
    expect(listRequestBodies('post', '/workout-logs')).toMatchObject([
      { id: 'first' },
      { id: 'second' },
    ]);
  });

  it('erases the rest of the member data from the device', async () => {
    expect(await AsyncStorage.getItem(STORE_KEY)).not.toContain('hannah@example.com');
  });

  it('does not show unsent logs to another account', async () => {
    await signInAs('lucia');
    expect(getMemberData().workoutLogs).toEqual([]);
  });

  it('does not upload unsent logs for another account', async () => {
    await signInAs('lucia');
    expect(apiMock.history.post).toEqual([]);
  });
});

describe('device storage', () => {
  it('holds nothing of the account after sign-out', async () => {
    await endSession();
    expect(await AsyncStorage.getAllKeys()).toEqual(['ritma.device.preferences']);
  });

  it.each(['{"state": {"snap', '{"state": {"snapshot": 5}, "version": 1}'])(
    'recovers from the server when it holds %s',
    async (content) => {
      await AsyncStorage.setItem(STORE_KEY, content);
      await restartApp();
      await getAccount().syncLoop.syncNow();
      expect(getMemberData().plan).toEqual(PLAN);
    },
  );

  it('reports unreadable data', async () => {
    await AsyncStorage.setItem(STORE_KEY, 'corrupt');
    await restartApp();
    expect(useStorageHealth.getState().hadUnreadableData).toBe(true);
  });

  describe('when a write fails', () => {
    beforeEach(async () => {
      apiMock.onPut(WATER_PATH).reply(createPendingPromise);
      AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
      await queueOperations(buildWaterOperation(250));
    });

    it('reports the unsaved key', () => {
      expect(useStorageHealth.getState().unsavedKeys).toEqual(['member']);
    });

    it('still sends the operation', () => {
      expect(apiMock.history.put).toHaveLength(1);
    });
  });

  it('opens a version 1 store with its snapshot and outbox', async () => {
    await AsyncStorage.setItem(STORE_KEY, JSON.stringify(versionOneStore));
    await restartApp();
    expect(getMemberData()).toMatchObject({
      profile: { displayName: 'Noor' },
      hydration: [{ amountMl: 750 }],
    });
  });
});
