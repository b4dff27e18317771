import { onlineManager } from '@tanstack/react-query';
import { screen, userEvent } from '@testing-library/react-native';

import { hiit, mockClasses, pilates, yoga } from '@/__tests__/explore/catalogue-mock';
import { buildPlan, buildSession, buildSnapshot } from '@/__tests__/support/builders';
import { pressButton } from '@/__tests__/support/interactions';
import { renderScreen, TODAY } from '@/__tests__/support/render-screen';
import { ClassPickerScreen } from '@/app/explore/class-picker-screen';

beforeEach(() => mockClasses(() => [yoga]));

function renderPicker(session = buildSession('a', TODAY)) {
  const snapshot = buildSnapshot({
    plan: buildPlan([session]),
    classes: [pilates, hiit],
    favourites: [{ classId: hiit.id, createdAt: '2027-01-01T00:00:00Z' }],
  });
  return renderScreen(ClassPickerScreen, { snapshot, params: { sessionId: 'a' } });
}

async function swapToClass({ title }) {
  await userEvent.press(await screen.findByText(title));
  await pressButton('Swap to this class');
}

it('replaces the session’s class and keeps its date', async () => {
  const { getMemberData } = await renderPicker();
  await swapToClass(yoga);
  expect(getMemberData().plan.sessions).toMatchObject([{ classId: yoga.id, scheduledDate: TODAY }]);
});

it('closes after the swap', async () => {
  const { onNavigate } = await renderPicker();
  await swapToClass(yoga);
  expect(onNavigate).toHaveBeenCalledWith('GO_BACK', undefined);
});

it('changes nothing until the user confirms', async () => {
  const { getMemberData } = await renderPicker();
  await userEvent.press(await screen.findByText(yoga.title));
  expect(getMemberData().plan.sessions).toMatchObject([{ classId: pilates.id }]);
});

it('swaps to a favourite while offline', async () => {
  onlineManager.setOnline(false);
  const { getMemberData } = await renderPicker();
  await swapToClass(hiit);
  expect(getMemberData().plan.sessions).toMatchObject([{ classId: hiit.id }]);
});

it('refuses a session that is no longer pending', async () => {
  await renderPicker(buildSession('a', TODAY, { status: 'done' }));
  expect(screen.getByText('This class can’t be swapped')).toBeOnTheScreen();
});
