import { screen } from '@testing-library/react-native';

import { apiMock } from '@/__tests__/support/api-mock';
import { buildClass, buildSnapshot } from '@/__tests__/support/builders';
import { pressButton, pressControl } from '@/__tests__/support/interactions';
import { renderScreen, TODAY } from '@/__tests__/support/render-screen';
import { HistoryScreen } from '@/app/history/history-screen';

const recentLog = { id: 'recent', classId: 1, date: TODAY, completedAt: `${TODAY}T08:00:00Z` };

function renderHistory({ classCount = 1, ...overrides } = {}) {
  const history = { coaches: [{ coachId: 1, classCount, minutes: 30 }], latestStreak: null };
  const snapshot = buildSnapshot({ workoutLogs: [recentLog], history, ...overrides });
  return renderScreen(HistoryScreen, { snapshot });
}

function openClassesTab() {
  return pressControl('tab', 'Classes');
}

it('describes the weekly chart to screen readers', async () => {
  await renderHistory();
  const name = /Week of 4 January: 0 minutes. Week of 11 January: 30 minutes$/;
  expect(screen.getByRole('img', { name })).toBeOnTheScreen();
});

it('describes the mood chart to screen readers', async () => {
  await renderHistory({ mood: [{ date: TODAY, score: 4 }] });
  expect(screen.getByRole('img', { name: /Good overall. Monday: Good$/ })).toBeOnTheScreen();
});

it('describes the water chart to screen readers', async () => {
  await renderHistory({ hydration: [{ date: TODAY, amountMl: 1750 }] });
  const name = /1.8 litres a day. Monday: 1,750 ml water$/;
  expect(screen.getByRole('img', { name })).toBeOnTheScreen();
});

it('opens a listed coach', async () => {
  const { onNavigate } = await renderHistory();
  await pressButton(/Amara Okafor/);
  expect(onNavigate).toHaveBeenCalledWith('Coach', { coachId: 1 });
});

it('offers no older classes when all of them are on the device', async () => {
  await renderHistory();
  await openClassesTab();
  await screen.findByText('Deep Core Pilates');
  expect(screen.queryByText('Show older classes')).not.toBeOnTheScreen();
});

it('loads older classes at the end of the list', async () => {
  apiMock.onGet(/^\/workout-logs/).reply(200, {
    items: [recentLog, { ...recentLog, id: 'older', classId: 2, date: '2026-06-01' }],
    classes: [buildClass({ id: 2, title: 'Summer Flow' })],
    nextCursor: null,
  });
  await renderHistory({ classCount: 2 });
  await openClassesTab();
  expect(await screen.findByText('Summer Flow')).toBeOnTheScreen();
});

it('keeps recent classes listed when older ones cannot load', async () => {
  apiMock.onGet(/^\/workout-logs/).networkError();
  await renderHistory({ classCount: 2 });
  await openClassesTab();
  await screen.findByText(/We can’t reach Ritma/);
  expect(screen.getByText('Deep Core Pilates')).toBeOnTheScreen();
});

it('leads to Explore before the first class', async () => {
  const { onNavigate } = await renderScreen(HistoryScreen);
  await openClassesTab();
  await pressButton('Find a class');
  expect(onNavigate).toHaveBeenCalledWith('Explore', undefined);
});
