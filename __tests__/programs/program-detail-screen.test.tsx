import { screen } from '@testing-library/react-native';

import { hiit, pilates, program, yoga } from '@/__tests__/explore/catalogue-mock';
import { apiMock } from '@/__tests__/support/api-mock';
import {
  buildEntitlement,
  buildPlan,
  buildSession,
  buildSnapshot,
} from '@/__tests__/support/builders';
import { pressButton, pressControl } from '@/__tests__/support/interactions';
import { renderScreen } from '@/__tests__/support/render-screen';
import { ProgramDetailScreen } from '@/app/programs/program-detail-screen';

async function renderProgram(overrides = {}, detail = program) {
  apiMock.onGet('/programs/1').reply(200, detail);
  const plan = buildPlan([buildSession('a', '2027-01-13')]);
  const snapshot = buildSnapshot({ plan, ...overrides });
  const result = await renderScreen(ProgramDetailScreen, { snapshot, params: { programId: 1 } });
  await screen.findByText(detail.description);
  return result;
}

async function addProgram(startLabel = 'Start on my next training day') {
  await pressButton('Add to my plan');
  await pressControl('radio', startLabel);
  await pressButton('Add 2 classes');
}

it('lists only the selected week, numbered through the program', async () => {
  await renderProgram();
  await pressControl('tab', 'Week 2');
  expect(screen.getByText(/^\d\. /)).toHaveTextContent('2. Power Intervals');
});

it('reaches the last week of a long program', async () => {
  const sessions = [1, 2, 3, 4, 5, 6].map((week) => ({ week, order: 1, classId: yoga.id }));
  await renderProgram({}, { ...program, weeks: 6, sessions });
  await pressControl('radio', 'Week 6');
  expect(screen.getByText('6. Evening Slow Flow')).toBeOnTheScreen();
});

it('opens a class', async () => {
  const { onNavigate } = await renderProgram();
  await pressButton('1. Evening Slow Flow');
  expect(onNavigate).toHaveBeenCalledWith('ClassDetail', { classId: yoga.id });
});

describe.each([
  ['Start on my next training day', /13 January to 15 January/, [yoga, hiit, pilates]],
  ['After my current classes', /15 January to 18 January/, [pilates, yoga, hiit]],
])('%s', (startLabel, expectedDates, expectedClasses) => {
  it('previews the program’s dates', async () => {
    await renderProgram();
    await pressButton('Add to my plan');
    expect(screen.getByRole('radio', { name: startLabel })).toHaveTextContent(expectedDates);
  });

  it('places the classes in order', async () => {
    const { getMemberData } = await renderProgram();
    await addProgram(startLabel);
    const classIds = getMemberData().plan.sessions.map(({ classId }) => classId);
    expect(classIds).toEqual(expectedClasses.map(({ id }) => id));
  });
});

it('shows the Plan after adding', async () => {
  const { onNavigate } = await renderProgram();
  await addProgram();
  expect(onNavigate).toHaveBeenCalledWith('Plan', { screen: 'Home', pop: true });
});

it('says when the program is already in the plan', async () => {
  await renderProgram();
  await addProgram();
  expect(screen.getByText('This program is already in your plan.')).toBeOnTheScreen();
});

it('opens the Paywall for a visitor', async () => {
  const { onNavigate } = await renderProgram({ entitlement: buildEntitlement({ status: 'none' }) });
  await pressButton('Add to my plan');
  expect(onNavigate).toHaveBeenCalledWith('Paywall', undefined);
});

it('offers the questionnaire when the user has no plan', async () => {
  const { onNavigate } = await renderProgram({ plan: null });
  await pressButton('Add to my plan');
  await pressButton('Create my plan');
  expect(onNavigate).toHaveBeenCalledWith('Questionnaire', undefined);
});
