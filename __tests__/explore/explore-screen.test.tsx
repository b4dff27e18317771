import { onlineManager } from '@tanstack/react-query';
import { act, screen, userEvent, within } from '@testing-library/react-native';

import {
  buildPage,
  CLASS_LIST_URL,
  hiit,
  mockClasses,
  parseQuery,
  pilates,
  program,
  yoga,
} from '@/__tests__/explore/catalogue-mock';
import { apiMock } from '@/__tests__/support/api-mock';
import { pressButton, pressControl } from '@/__tests__/support/interactions';
import { storeReadyDownload } from '@/__tests__/support/playback';
import { createPendingPromise } from '@/__tests__/support/promises';
import { renderScreen } from '@/__tests__/support/render-screen';
import { ExploreScreen } from '@/app/explore/explore-screen';

beforeEach(() => {
  apiMock.onGet('/programs').reply(200, buildPage([program]));
  mockClasses(([parameter]) => {
    if (!parameter) return [pilates, yoga];
    if (parameter.startsWith('publishedAfter=')) return [hiit];
    return parameter.endsWith('=yoga') ? [yoga] : [];
  });
});

async function renderExplore() {
  const result = await renderScreen(ExploreScreen);
  await screen.findByText(pilates.title);
  return result;
}

function listClassQueries() {
  return apiMock.history.get
    .filter(({ url }) => CLASS_LIST_URL.test(url))
    .map(({ url }) => parseQuery(url));
}

function selectFilter(title, label) {
  return userEvent.press(within(screen.getByLabelText(title)).getByText(label));
}

describe('browsing', () => {
  it('opens a class', async () => {
    const { onNavigate } = await renderExplore();
    await pressButton(yoga.title);
    expect(onNavigate).toHaveBeenCalledWith('ClassDetail', { classId: yoga.id });
  });

  it('opens a program', async () => {
    const { onNavigate } = await renderExplore();
    await pressButton(program.title);
    expect(onNavigate).toHaveBeenCalledWith('ProgramDetail', { programId: program.id });
  });

  it('opens the list of this week’s classes', async () => {
    const { onNavigate } = await renderExplore();
    await pressButton('See all: New this week');
    expect(onNavigate).toHaveBeenCalledWith('ClassList', {
      title: 'New this week',
      publishedAfter: new Date(2027, 0, 4).toISOString(),
    });
  });

  it('omits "New this week" when nothing is new', async () => {
    mockClasses(([parameter]) => (parameter ? [] : [pilates]));
    await renderExplore();
    expect(screen.queryByText('New this week')).not.toBeOnTheScreen();
  });

  it('does not repeat this week’s classes in the grid', async () => {
    mockClasses(([parameter]) => (parameter ? [hiit] : [hiit, pilates]));
    await renderExplore();
    expect(screen.getAllByText(hiit.title)).toHaveLength(1);
  });

  it('omits "Programs" when they fail to load', async () => {
    apiMock.onGet('/programs').reply(500);
    await renderExplore();
    expect(screen.queryByText('Programs')).not.toBeOnTheScreen();
  });

  it('retries after a load error', async () => {
    apiMock.onGet(CLASS_LIST_URL).networkError();
    await renderScreen(ExploreScreen);
    await screen.findByText('We couldn’t load classes');
    mockClasses(([parameter]) => (parameter ? [] : [pilates]));
    await pressButton('Try again');
    expect(await screen.findByText(pilates.title)).toBeOnTheScreen();
  });
});

describe('search', () => {
  it('sends one trimmed request for a word that is typed without a pause', async () => {
    await renderExplore();
    apiMock.resetHistory();
    await userEvent.type(screen.getByRole('searchbox'), ' yoga ');
    await screen.findByText('1 class');
    expect(listClassQueries()).toEqual([['q=yoga']]);
  });

  it('keeps the previous results while the next ones load', async () => {
    await renderExplore();
    apiMock.onGet(CLASS_LIST_URL).reply(createPendingPromise);
    await userEvent.type(screen.getByRole('searchbox'), 'yoga');
    await screen.findByText('Results');
    expect(screen.getByText(pilates.title)).toBeOnTheScreen();
  });

  it('ignores a late layout event from a tile that the search removed', async () => {
    await renderExplore();
    const [secondCell] = screen.root.findAll(({ props }) => props.index === 1 && props.onLayout);
    const { onLayout } = secondCell.props;
    await userEvent.type(screen.getByRole('searchbox'), 'yoga');
    await screen.findByText('1 class');
    expect(() => onLayout({ nativeEvent: { layout: { width: 200, height: 100 } } })).not.toThrow();
  });

  it('offers to clear a search without results', async () => {
    await renderExplore();
    await userEvent.type(screen.getByRole('searchbox'), 'zzz');
    await userEvent.press(await screen.findByText('Clear search'));
    expect(await screen.findByText('All classes')).toBeOnTheScreen();
  });
});

describe('filters', () => {
  it('filters by a discipline chip', async () => {
    await renderExplore();
    await pressControl('checkbox', 'Yoga');
    await screen.findByText('1 class');
    expect(screen.queryByText(pilates.title)).not.toBeOnTheScreen();
  });

  it('offers to clear filters without results', async () => {
    await renderExplore();
    await pressControl('checkbox', 'Barre');
    await screen.findByText('No classes match');
    await pressButton('Clear filters');
    expect(await screen.findByText(pilates.title)).toBeOnTheScreen();
  });

  it('counts the matches before the sheet is applied', async () => {
    await renderExplore();
    await pressButton('Filters');
    await selectFilter('Discipline', 'Yoga');
    expect(await screen.findByText('Show 1 class')).toBeOnTheScreen();
  });

  it('sends all six filters', async () => {
    mockClasses(([parameter]) => (parameter ? [yoga] : [pilates]));
    await renderExplore();
    await pressButton('Filters');
    await selectFilter('Discipline', 'Yoga');
    await selectFilter('Duration in minutes', '15–20');
    await selectFilter('Intensity', 'Gentle');
    await selectFilter('Equipment', 'None');
    await selectFilter('Equipment', 'Mat');
    await selectFilter('Level', 'Beginner');
    await selectFilter('Where', 'Home');
    await pressButton('Show 1 class');
    expect(listClassQueries().at(-1)).toEqual([
      'discipline=yoga',
      'durationBand=15-20',
      'intensity=1',
      'equipment=none',
      'equipment=mat',
      'level=beginner',
      'place=home',
    ]);
  });

  it('shows the number of selected values on the filter button', async () => {
    await renderExplore();
    await pressControl('checkbox', 'Yoga');
    expect(screen.getByRole('button', { name: 'Filters, 1 selected' })).toBeOnTheScreen();
  });

  it('discards the sheet’s changes when it is closed', async () => {
    await renderExplore();
    await pressButton('Filters');
    await selectFilter('Discipline', 'Yoga');
    await pressButton('Close');
    expect(screen.getByRole('checkbox', { name: 'Yoga' })).not.toBeChecked();
  });

  it('resets the sheet', async () => {
    await renderExplore();
    await pressControl('checkbox', 'Yoga');
    await pressButton(/^Filters/);
    await pressButton('Reset');
    expect(await screen.findByText('Show 2 classes')).toBeOnTheScreen();
  });
});

describe('offline', () => {
  async function renderOfflineWithDownload() {
    onlineManager.setOnline(false);
    const downloadStorage = await storeReadyDownload();
    return renderScreen(ExploreScreen, { services: { downloadStorage } });
  }

  it('replaces the catalogue with the offline banner', async () => {
    await renderExplore();
    act(() => onlineManager.setOnline(false));
    expect(screen.getByText("You're offline — showing downloads")).toBeOnTheScreen();
    expect(screen.queryByText(pilates.title)).not.toBeOnTheScreen();
  });

  it('opens a downloaded class', async () => {
    const { onNavigate } = await renderOfflineWithDownload();
    await pressButton(pilates.title);
    expect(onNavigate).toHaveBeenCalledWith('ClassDetail', { classId: pilates.id });
  });

  it('filters the downloads', async () => {
    await renderOfflineWithDownload();
    await pressControl('checkbox', 'Yoga');
    expect(screen.getByText('No classes match')).toBeOnTheScreen();
  });

  it('counts the downloads in the filter sheet', async () => {
    await renderOfflineWithDownload();
    await pressButton('Filters');
    expect(screen.getByText('Show 1 class')).toBeOnTheScreen();
  });

  it('loads the catalogue when the connection returns', async () => {
    onlineManager.setOnline(false);
    await renderScreen(ExploreScreen);
    act(() => onlineManager.setOnline(true));
    expect(await screen.findByText(pilates.title)).toBeOnTheScreen();
  });
});
