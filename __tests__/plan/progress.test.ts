import { buildPlan, buildSession } from '@/__tests__/support/builders';
import { getPlanProgress } from '@/lib/plan/progress';

const plan = buildPlan([
  buildSession('done', '2027-01-04', { status: 'done' }),
  buildSession('skipped', '2027-01-06', { status: 'skipped' }),
  buildSession('monday', '2027-01-11'),
  buildSession('friday', '2027-01-15'),
]);

it('numbers the current week', () => {
  expect(getPlanProgress(plan, '2027-01-11')).toMatchObject({ weekNumber: 2, weekCount: 8 });
});

it('leaves skipped records out of the progress', () => {
  expect(getPlanProgress(plan, '2027-01-11')).toMatchObject({
    doneCount: 1,
    sessionCount: 3,
    weekFractions: [1, 0, 0, 0, 0, 0, 0, 0],
  });
});
