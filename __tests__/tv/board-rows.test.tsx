import { buildClass, buildPlan, buildSession, buildSnapshot } from '@/__tests__/support/builders';
import { renderScreen, TODAY } from '@/__tests__/support/render-screen';
import { useBoardRows } from '@/tv/hooks/use-board-rows';

async function renderRows(overrides) {
  const onRender = jest.fn();
  function Subject() {
    onRender(useBoardRows());
    return null;
  }
  await renderScreen(Subject, { snapshot: buildSnapshot(overrides) });
  return onRender.mock.lastCall[0];
}

it('puts a missed session first, as today’s class', async () => {
  const plan = buildPlan([buildSession('missed', '2027-01-08'), buildSession('next', TODAY)]);
  const [planRow] = await renderRows({ plan });
  expect(planRow.entries).toMatchObject([
    { sessionId: 'missed', overline: 'Today at 18:30 · Week 2 of 8' },
    { sessionId: 'next' },
  ]);
});

it('keeps today’s finished class, and no earlier one', async () => {
  const plan = buildPlan([
    buildSession('earlier', '2027-01-08', { status: 'done' }),
    buildSession('today', TODAY, { status: 'done' }),
  ]);
  const [planRow] = await renderRows({ plan });
  expect(planRow.entries).toMatchObject([{ key: 'today', overline: 'You’re done for today.' }]);
});

it('says when today is a rest day', async () => {
  const [planRow] = await renderRows({ plan: buildPlan([buildSession('a', '2027-01-13')]) });
  expect(planRow.note).toBe('Today is a rest day · 0 of 1 class done');
});

it.each([
  ['No plan yet', null],
  ['Plan completed', buildPlan([buildSession('a', '2027-01-08', { status: 'done' })])],
])('shows "%s" in place of the plan’s classes', async (title, plan) => {
  expect(await renderRows({ plan })).toMatchObject([{ entries: [{ title }] }]);
});

it('offers to continue only classes that have a position to resume', async () => {
  const [, continueRow] = await renderRows({
    classes: [buildClass(), buildClass({ id: 2 })],
    playbackPositions: [
      { classId: 1, positionSeconds: 0 },
      { classId: 2, positionSeconds: 760 },
    ],
  });
  expect(continueRow.entries).toMatchObject([{ classItem: { id: 2 }, details: ['18 min left'] }]);
});
