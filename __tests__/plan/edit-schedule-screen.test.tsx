import { screen, userEvent } from '@testing-library/react-native';

import { buildPlan, buildSession, buildSnapshot } from '@/__tests__/support/builders';
import { pressButtons, pressControl } from '@/__tests__/support/interactions';
import { renderScreen, TODAY } from '@/__tests__/support/render-screen';
import { EditScheduleScreen } from '@/app/plan/edit-schedule-screen';

const plan = buildPlan([buildSession('a', TODAY), buildSession('b', '2027-01-13')]);
const snapshot = buildSnapshot({ plan });

it('previews the new dates', async () => {
  await renderScreen(EditScheduleScreen, { snapshot });
  await pressControl('checkbox', 'Tuesday');
  expect(screen.getByText(/Wed,? 13 Jan → Tue,? 12 Jan/)).toBeOnTheScreen();
});

it('saves the schedule in the plan', async () => {
  const { getMemberData } = await renderScreen(EditScheduleScreen, { snapshot });
  await pressControl('checkbox', 'Tuesday');
  await pressButtons('Save schedule');
  expect(getMemberData().plan.trainingDays).toEqual([1, 2, 3, 5]);
});

it('refuses a schedule without days', async () => {
  await renderScreen(EditScheduleScreen, { snapshot });
  for (const day of screen.getAllByRole('checkbox', { checked: true })) {
    await userEvent.press(day);
  }
  await pressButtons('Save schedule');
  expect(screen.getByText('Choose at least one training day.')).toBeOnTheScreen();
});

it('asks before discarding changes', async () => {
  await renderScreen(EditScheduleScreen, { snapshot });
  await pressControl('checkbox', 'Tuesday');
  await pressButtons('Close');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
