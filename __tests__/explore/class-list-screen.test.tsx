import { screen } from '@testing-library/react-native';

import {
  buildPage,
  CLASS_LIST_URL,
  mockClasses,
  pilates,
  yoga,
} from '@/__tests__/explore/catalogue-mock';
import { apiMock } from '@/__tests__/support/api-mock';
import { pressButton } from '@/__tests__/support/interactions';
import { createPendingPromise } from '@/__tests__/support/promises';
import { renderScreen } from '@/__tests__/support/render-screen';
import { ClassListScreen } from '@/app/explore/class-list-screen';

const FIRST_PAGE_URL = '/classes?coachId=1';
const SECOND_PAGE_URL = '/classes?coachId=1&cursor=second';

function renderList() {
  return renderScreen(ClassListScreen, { params: { title: 'Classes with Amara', coachId: 1 } });
}

it('shows skeleton tiles while the first page loads', async () => {
  apiMock.onGet(CLASS_LIST_URL).reply(createPendingPromise);
  await renderList();
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('says when the list is empty', async () => {
  mockClasses(() => []);
  await renderList();
  expect(await screen.findByText('No classes here yet')).toBeOnTheScreen();
});

it('appends the next page when the end is in view', async () => {
  apiMock.onGet(FIRST_PAGE_URL).reply(200, buildPage([pilates], 'second'));
  apiMock.onGet(SECOND_PAGE_URL).reply(200, buildPage([yoga]));
  await renderList();
  await screen.findByText(yoga.title);
  expect(screen.getByText(pilates.title)).toBeOnTheScreen();
});

describe('when the next page fails', () => {
  beforeEach(async () => {
    apiMock.onGet(FIRST_PAGE_URL).reply(200, buildPage([pilates], 'second'));
    apiMock.onGet(SECOND_PAGE_URL).networkError();
    await renderList();
    await screen.findByText('Try again');
  });

  it('keeps the loaded classes', () => {
    expect(screen.getByText(pilates.title)).toBeOnTheScreen();
  });

  it('does not retry by itself', () => {
    expect(apiMock.history.get.filter(({ url }) => url === SECOND_PAGE_URL)).toHaveLength(1);
  });

  it('loads the page on retry', async () => {
    apiMock.onGet(SECOND_PAGE_URL).reply(200, buildPage([yoga]));
    await pressButton('Try again');
    expect(await screen.findByText(yoga.title)).toBeOnTheScreen();
  });
});
