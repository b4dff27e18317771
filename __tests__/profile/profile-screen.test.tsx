import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { buildPlan, buildSnapshot } from '@/__tests__/support/builders';
import { pressButton } from '@/__tests__/support/interactions';
import { renderScreen } from '@/__tests__/support/render-screen';
import { ProfileScreen } from '@/app/profile/profile-screen';

async function submitName(name) {
  await pressButton(/Edit name/);
  fireEvent.changeText(screen.getByLabelText('Your name'), name);
  await pressButton('Save');
}

it('totals the minutes across all coaches', async () => {
  const coaches = [
    { coachId: 1, classCount: 30, minutes: 900 },
    { coachId: 2, classCount: 12, minutes: 345 },
  ];
  const snapshot = buildSnapshot({ history: { coaches, latestStreak: null } });
  await renderScreen(ProfileScreen, { snapshot });
  expect(screen.getByText('1,245')).toBeOnTheScreen();
});

it('shows a new name before the server has it', async () => {
  await renderScreen(ProfileScreen);
  await submitName('Ana López');
  expect(await screen.findByRole('button', { name: /^Ana López/ })).toBeOnTheScreen();
});

it('names the limit when a name is too long', async () => {
  await renderScreen(ProfileScreen);
  await submitName('a'.repeat(61));
  expect(await screen.findByText('Use 60 characters or fewer.')).toBeOnTheScreen();
});

it('shows the plan’s time for reminders', async () => {
  const snapshot = buildSnapshot({ plan: buildPlan([], { preferredTime: '12:15' }) });
  await renderScreen(ProfileScreen, { snapshot });
  expect(screen.getByText('At 12:15 on training days')).toBeOnTheScreen();
});

it('shows the health disclaimer', async () => {
  await renderScreen(ProfileScreen);
  await pressButton('Health disclaimer');
  expect(screen.getByText(/not a medical app/)).toBeOnTheScreen();
});

it.each([
  ['Quarterly membership', 'Membership'],
  ['History', 'History'],
  ['Favourites', 'Favourites'],
  ['Downloads', 'Downloads'],
  ['Connect TV', 'ConnectTv'],
  ['Retake the questionnaire', 'Questionnaire'],
])('leads from "%s" to %s', async (label, routeName) => {
  const { onNavigate } = await renderScreen(ProfileScreen);
  await userEvent.press(screen.getByText(label));
  expect(onNavigate).toHaveBeenCalledWith(routeName, undefined);
});
