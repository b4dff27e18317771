import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';
import fc from 'fast-check';

import {
  editChoiceArbitrary,
  listAddedIds,
  resolveEdit,
} from '@/__tests__/support/plan-arbitraries';
import { createAccount } from '@/e2e/support/accounts';
import { SimulatedDevice, UnreliableApi } from '@/e2e/support/simulation';
import { getSnapshot } from '@/lib/api/generated';
import { getToday } from '@/lib/dates/date-key';
import { listPendingSessions } from '@/lib/plan/sessions';

const SEED = 20270111;
const OPERATION_COUNT = 1000;
const SERVER_KILL_INTERVAL = 400;

const stepArbitrary = fc.record({
  deviceIndex: fc.constantFrom(0, 1),
  type: fc.constantFrom('editPlan', 'logWorkout', 'setHydration', 'setMood', 'setPlaybackPosition'),
  editChoice: editChoiceArbitrary,
  value: fc.integer({ min: 1, max: 5 }),
  followUp: fc.oneof(
    { arbitrary: fc.constant('continue'), weight: 12 },
    { arbitrary: fc.constant('waitForSync'), weight: 7 },
    { arbitrary: fc.constant('restart'), weight: 1 },
  ),
});

function buildOperation({ type, editChoice, value }, { plan }, classItem, updatedAt) {
  const date = getToday();
  const classId = classItem.id;
  const id = randomUUID();
  switch (type) {
    case 'editPlan': {
      const edit = resolveEdit(editChoice, { plan, today: date, classId, createId: randomUUID });
      return { type, id, planId: plan.id, today: date, edit, classes: [classItem] };
    }
    case 'logWorkout': {
      const sessionId = value === 1 ? listPendingSessions(plan)[0]?.id : null;
      return {
        type,
        classItem,
        log: { id, classId, sessionId, date, completedAt: updatedAt, secondsWatched: value },
      };
    }
    case 'setHydration':
      return { type, entry: { date, amountMl: value * 250, updatedAt } };
    case 'setMood':
      return { type, entry: { date, score: value, note: updatedAt, updatedAt } };
    default:
      return { type, classItem, position: { classId, positionSeconds: value * 60, updatedAt } };
  }
}

/** Runs the random steps, and returns the operations that they queued. */
async function runSteps(api, devices, classItem) {
  const startTime = Date.now() - OPERATION_COUNT * 1000;
  const operations = [];
  const steps = fc.sample(stepArbitrary, { seed: SEED, numRuns: OPERATION_COUNT, unbiased: true });
  for (const [index, step] of steps.entries()) {
    const device = devices[step.deviceIndex];
    const updatedAt = new Date(startTime + index * 1000).toISOString();
    const operation = buildOperation(step, device.getData(), classItem, updatedAt);
    operations.push(operation);
    device.syncLoop.queueOperation(operation);
    if ((index + 1) % SERVER_KILL_INTERVAL === 0) await api.restartServer();
    if (step.followUp === 'restart') await device.restartApp();
    if (step.followUp === 'waitForSync') await Promise.allSettled([device.syncLoop.syncNow()]);
  }
  return operations;
}

test('two devices converge after 1,000 operations with lost requests, restarts and a killed server', async () => {
  test.setTimeout(400_000);
  const account = await createAccount();
  const initialSnapshot = await account.getSnapshot();
  const api = new UnreliableApi(account.session.token, SEED);
  const devices = [new SimulatedDevice(), new SimulatedDevice()];
  let operations;
  let finalSnapshot;
  try {
    await api.restartServer();
    for (const device of devices) {
      await device.restartApp();
      await device.syncLoop.syncNow();
    }
    api.isDroppingRequests = true;
    operations = await runSteps(api, devices, initialSnapshot.classes[0]);
    api.isDroppingRequests = false;
    // The second round gives each device the operations that the other uploaded in the first.
    for (const device of [...devices, ...devices]) await expect(device.syncLoop.syncNow).toPass();
    finalSnapshot = (await getSnapshot()).data;
  } finally {
    devices.forEach((device) => device.syncLoop?.stopSync());
    await api.killServer();
  }

  const listByType = (type) => operations.filter((operation) => operation.type === type);

  await test.step('both devices hold the server’s data', () => {
    expect(devices.map((device) => device.getData())).toEqual([finalSnapshot, finalSnapshot]);
  });
  await test.step('the server refused nothing', () => {
    expect(devices.flatMap((device) => device.refusals)).toEqual([]);
  });
  await test.step('every workout is counted once', () => {
    expect(finalSnapshot.history.coaches).toMatchObject([
      { classCount: listByType('logWorkout').length },
    ]);
  });
  await test.step('the latest writes won', () => {
    expect(finalSnapshot).toMatchObject({
      hydration: [{ amountMl: listByType('setHydration').at(-1).entry.amountMl }],
      mood: [{ note: listByType('setMood').at(-1).entry.note }],
      playbackPositions: [
        { positionSeconds: listByType('setPlaybackPosition').at(-1).position.positionSeconds },
      ],
    });
  });
  await test.step('every session that was not removed exists once', () => {
    const edits = listByType('editPlan').map(({ edit }) => edit);
    const doneIds = finalSnapshot.plan.sessions
      .filter(({ status }) => status === 'done')
      .map(({ id }) => id);
    const removedIds = edits
      .filter(({ kind }) => kind === 'remove')
      .map(({ sessionId }) => sessionId);
    const expectedIds = [
      ...initialSnapshot.plan.sessions.map(({ id }) => id),
      ...edits.flatMap(listAddedIds),
    ].filter((id) => !removedIds.includes(id) && !doneIds.includes(id));
    const pendingIds = listPendingSessions(finalSnapshot.plan).map(({ id }) => id);
    expect(pendingIds.sort()).toEqual(expectedIds.sort());
  });
});
