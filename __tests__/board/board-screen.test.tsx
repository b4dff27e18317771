import { onlineManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import {
  buildClass,
  buildEntitlement,
  buildPlan,
  buildSession,
  buildSnapshot,
} from '@/__tests__/support/builders';
import { advanceTime, pressButton, pressControl } from '@/__tests__/support/interactions';
import { renderScreen, TODAY } from '@/__tests__/support/render-screen';
import { BoardScreen } from '@/app/board/board-screen';

const classes = [buildClass(), buildClass({ id: 2, title: 'Power Intervals' })];

function renderBoard(sessions, overrides = {}) {
  const snapshot = buildSnapshot({ plan: buildPlan(sessions), classes, ...overrides });
  return renderScreen(BoardScreen, { snapshot });
}

it('leads to the questionnaire when the user has no plan', async () => {
  const { onNavigate } = await renderScreen(BoardScreen);
  await pressButton('Create my plan');
  expect(onNavigate).toHaveBeenCalledWith('Questionnaire', undefined);
});

it('shows a card for each of the stacked sessions', async () => {
  await renderBoard([buildSession('a', TODAY), buildSession('b', TODAY, { classId: 2 })]);
  expect(screen.getAllByText('Today at 18:30')).toHaveLength(2);
});

it('names the next class on a rest day', async () => {
  await renderBoard([buildSession('a', '2027-01-12')]);
  expect(screen.getByText('Take it easy. Your next class is tomorrow.')).toBeOnTheScreen();
});

it('says when the user is done for today', async () => {
  await renderBoard([
    buildSession('a', TODAY, { status: 'done' }),
    buildSession('b', '2027-01-13'),
  ]);
  expect(screen.getByText('You’re done for today.')).toBeOnTheScreen();
});

it('offers a new plan as soon as nothing is pending', async () => {
  await renderBoard([buildSession('a', TODAY, { status: 'done' })]);
  expect(screen.getByRole('button', { name: 'Create a new plan' })).toBeOnTheScreen();
});

it('shows the day that is selected in the week strip', async () => {
  await renderBoard([buildSession('a', '2027-01-13')]);
  await pressControl('radio', /Wednesday,? 13 January/);
  expect(screen.getByText('Wednesday at 18:30')).toBeOnTheScreen();
});

it('follows the date past midnight', async () => {
  await renderBoard([buildSession('a', '2027-01-12')]);
  jest.setSystemTime(new Date('2027-01-12T00:00:00'));
  await advanceTime(15_000);
  expect(screen.getByText('Today at 18:30')).toBeOnTheScreen();
});

it('shows a banner while offline', async () => {
  onlineManager.setOnline(false);
  await renderBoard([buildSession('a', TODAY)]);
  expect(screen.getByText('You’re offline.')).toBeOnTheScreen();
});

it('opens the Paywall when a visitor opens a session’s options', async () => {
  const entitlement = buildEntitlement({ status: 'none' });
  const { onNavigate } = await renderBoard([buildSession('a', TODAY)], { entitlement });
  await pressButton(/Options for/);
  expect(onNavigate).toHaveBeenCalledWith('Paywall', undefined);
});
