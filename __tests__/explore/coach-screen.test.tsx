import { screen, userEvent } from '@testing-library/react-native';

import { mockClasses, pilates, yoga } from '@/__tests__/explore/catalogue-mock';
import { apiMock } from '@/__tests__/support/api-mock';
import { buildSnapshot } from '@/__tests__/support/builders';
import { renderScreen } from '@/__tests__/support/render-screen';
import { CoachScreen } from '@/app/explore/coach-screen';
import type { Coach } from '@/lib/api/generated';

const coach: Coach = {
  id: 1,
  displayName: 'Amara Okafor',
  disciplines: ['pilates'],
  bio: 'A former dancer.',
  yearsTeaching: 11,
  photoUrl: 'https://api.test/photo.webp',
  thumbnailUrl: 'https://api.test/thumbnail.webp',
};

beforeEach(() => {
  apiMock.onGet('/coaches/1').reply(200, coach);
  mockClasses(([parameter]) => (parameter === 'coachId=1' ? [pilates, yoga] : []));
});

function renderCoach(coaches = []) {
  const snapshot = buildSnapshot({ history: { coaches, latestStreak: null } });
  return renderScreen(CoachScreen, { snapshot, params: { coachId: 1 } });
}

it('counts the coach’s classes', async () => {
  await renderCoach();
  expect(await screen.findByText('2')).toBeOnTheScreen();
});

it('counts the classes that the user has done with this coach', async () => {
  await renderCoach([
    { coachId: 2, classCount: 9, minutes: 270 },
    { coachId: 1, classCount: 7, minutes: 210 },
  ]);
  expect(await screen.findByText('7')).toBeOnTheScreen();
});

it('opens all of the coach’s classes', async () => {
  const { onNavigate } = await renderCoach();
  await userEvent.press(await screen.findByText('See all'));
  expect(onNavigate).toHaveBeenCalledWith('ClassList', { title: 'Classes with Amara', coachId: 1 });
});

it('retries after a load error', async () => {
  apiMock.onGet('/coaches/1').networkError();
  await renderCoach();
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  apiMock.onGet('/coaches/1').reply(200, coach);
  await userEvent.press(retryButton);
  expect(await screen.findByText(coach.bio)).toBeOnTheScreen();
});
