import {
  buildClass,
  buildEntitlement,
  buildPlan,
  buildSession,
  buildSnapshot,
} from '@/__tests__/support/builders';
import { listWorkoutOperations } from '@/lib/activity/workouts';
import { applyOperations } from '@/lib/sync/operations';

const DATA = buildSnapshot({
  plan: buildPlan([
    buildSession('monday', '2027-01-11'),
    buildSession('wednesday', '2027-01-13', { classId: 2 }),
  ]),
});
const WORKOUT = { classItem: buildClass(), startedFromSessionId: 'monday', secondsWatched: 1620 };

function finishClass(data, localTime, changes = {}) {
  return applyOperations(
    data,
    listWorkoutOperations(data, { ...WORKOUT, ...changes }, new Date(localTime)),
  );
}

function describeSessions({ plan }) {
  return plan.sessions.map(({ status, scheduledDate }) => `${status} ${scheduledDate}`);
}

it('counts a class that runs past midnight for the day on which it began', () => {
  expect(describeSessions(finishClass(DATA, '2027-01-12T00:12:00'))).toEqual([
    'done 2027-01-11',
    'pending 2027-01-13',
  ]);
});

it('keeps the displayed carry-over when the user finishes the carried class', () => {
  expect(describeSessions(finishClass(DATA, '2027-01-13T19:00:00'))).toEqual([
    'done 2027-01-13',
    'pending 2027-01-15',
  ]);
});

it('queues no plan edit after the entitlement has lapsed', () => {
  const data = { ...DATA, entitlement: buildEntitlement({ status: 'expired' }) };
  expect(listWorkoutOperations(data, WORKOUT, new Date('2027-01-13T19:00:00'))).toMatchObject([
    { type: 'logWorkout' },
  ]);
});

it.each([
  [60, 1],
  [1620, 2],
])('after a same-day replay of %i seconds has %i logs', (secondsWatched, expectedCount) => {
  const finished = finishClass(DATA, '2027-01-11T09:00:00');
  expect(finishClass(finished, '2027-01-11T19:00:00', { secondsWatched }).workoutLogs).toHaveLength(
    expectedCount,
  );
});
