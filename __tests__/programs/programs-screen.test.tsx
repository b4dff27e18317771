import { screen } from '@testing-library/react-native';

import { buildPage, program } from '@/__tests__/explore/catalogue-mock';
import { apiMock } from '@/__tests__/support/api-mock';
import { pressButton } from '@/__tests__/support/interactions';
import { renderScreen } from '@/__tests__/support/render-screen';
import { ProgramsScreen } from '@/app/programs/programs-screen';

it('gives each program’s length', async () => {
  apiMock.onGet('/programs').reply(200, buildPage([program]));
  await renderScreen(ProgramsScreen);
  expect(await screen.findByText('2 weeks · 2 classes')).toBeOnTheScreen();
});

it('says when there are no programs', async () => {
  apiMock.onGet('/programs').reply(200, buildPage([]));
  await renderScreen(ProgramsScreen);
  expect(await screen.findByText('No programs yet')).toBeOnTheScreen();
});

it('retries after a load error', async () => {
  apiMock.onGet('/programs').networkErrorOnce();
  apiMock.onGet('/programs').replyOnce(200, buildPage([program]));
  await renderScreen(ProgramsScreen);
  await pressButton('Try again');
  expect(await screen.findByText(program.title)).toBeOnTheScreen();
});
