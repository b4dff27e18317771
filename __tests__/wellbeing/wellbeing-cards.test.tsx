import { screen, userEvent } from '@testing-library/react-native';

import { buildSnapshot } from '@/__tests__/support/builders';
import { pressButton, pressControl } from '@/__tests__/support/interactions';
import { renderScreen, TODAY } from '@/__tests__/support/render-screen';
import { HydrationCard } from '@/components/wellbeing/hydration-card';
import { MoodCard } from '@/components/wellbeing/mood-card';

function renderHydration(amountMl) {
  const hydration = [{ date: TODAY, amountMl, updatedAt: '2027-01-01T00:00:00Z' }];
  return renderScreen(HydrationCard, { snapshot: buildSnapshot({ hydration }) });
}

function MoodScreen() {
  return <MoodCard title="Mood" />;
}

async function enterGoal(text) {
  await pressButton(/Edit goal/);
  await userEvent.paste(screen.getByLabelText('Goal in ml'), text);
  await pressButton('Save');
}

it('stores an evening’s water under the local date', async () => {
  jest.setSystemTime(new Date(`${TODAY}T18:30:00`));
  const { getMemberData } = await renderScreen(HydrationCard);
  await pressButton('+250 ml');
  expect(getMemberData().hydration).toMatchObject([{ date: TODAY, amountMl: 250 }]);
});

it('undoes a water tap', async () => {
  await renderHydration(500);
  await pressButton('Undo 250 ml');
  expect(screen.getByText(/^250 ml/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^250 of 2,000 ml water/ })).toBeOnTheScreen();
});

it('warns instead of passing 6000 ml', async () => {
  const { getMemberData } = await renderHydration(6000);
  await pressButton('+250 ml');
  expect(screen.getByText(/6,000 ml is the most you can log/)).toBeOnTheScreen();
  expect(getMemberData().hydration[0].amountMl).toBe(6000);
});

it('saves a new water goal', async () => {
  const { getMemberData } = await renderHydration(0);
  await enterGoal('2,500');
  expect(getMemberData().profile.waterGoalMl).toBe(2500);
});

it('names the range when the goal is outside it', async () => {
  await renderHydration(0);
  await enterGoal('5001');
  expect(screen.getByText('Choose between 500 and 5,000 ml.')).toBeOnTheScreen();
});

it('keeps the note when the user changes the mood', async () => {
  const { getMemberData } = await renderScreen(MoodScreen);
  await pressControl('radio', 'Low');
  await pressButton(/Add a note/);
  await userEvent.paste(screen.getByLabelText('Note'), ' Slept badly ');
  await pressButton('Done');
  await pressControl('radio', 'Good');
  expect(getMemberData().mood).toMatchObject([{ date: TODAY, score: 4, note: 'Slept badly' }]);
});
