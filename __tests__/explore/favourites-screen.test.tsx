import { onlineManager } from '@tanstack/react-query';
import { screen, userEvent } from '@testing-library/react-native';

import { pilates, yoga } from '@/__tests__/explore/catalogue-mock';
import { buildSnapshot } from '@/__tests__/support/builders';
import { pressButton } from '@/__tests__/support/interactions';
import { renderScreen } from '@/__tests__/support/render-screen';
import { FavouritesScreen } from '@/app/explore/favourites-screen';

const snapshot = buildSnapshot({
  classes: [pilates, yoga],
  favourites: [{ classId: yoga.id, createdAt: '2027-01-01T00:00:00Z' }],
});

it('leads to Explore when the user has no favourites', async () => {
  const { onNavigate } = await renderScreen(FavouritesScreen);
  await pressButton('Browse classes');
  expect(onNavigate).toHaveBeenCalledWith('Explore', { screen: 'Home', pop: true });
});

it('opens a favourite while offline', async () => {
  onlineManager.setOnline(false);
  const { onNavigate } = await renderScreen(FavouritesScreen, { snapshot });
  await userEvent.press(screen.getByText(yoga.title));
  expect(onNavigate).toHaveBeenCalledWith('ClassDetail', { classId: yoga.id });
});

it('removes a favourite', async () => {
  await renderScreen(FavouritesScreen, { snapshot });
  await userEvent.press(screen.getByLabelText('Remove Evening Slow Flow from favourites'));
  expect(await screen.findByText('No favourites yet')).toBeOnTheScreen();
});
