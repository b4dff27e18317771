import { onlineManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import { pilates } from '@/__tests__/explore/catalogue-mock';
import { playForSeconds, startPlayback } from '@/__tests__/player/render-player';
import { apiMock } from '@/__tests__/support/api-mock';
import {
  buildEntitlement,
  buildPlan,
  buildSession,
  buildSnapshot,
} from '@/__tests__/support/builders';
import { advanceTime, pressButton, pressControl } from '@/__tests__/support/interactions';
import {
  buildPlayableClass,
  mockPlayableClass,
  storeReadyDownload,
} from '@/__tests__/support/playback';
import { createPendingPromise } from '@/__tests__/support/promises';
import { renderScreen } from '@/__tests__/support/render-screen';
import { ClassDetailScreen } from '@/app/explore/class-detail-screen';

const detail = buildPlayableClass();

beforeEach(() => void mockPlayableClass());

async function renderDetail(overrides = {}, options = {}) {
  const snapshot = buildSnapshot(overrides);
  const result = await renderScreen(ClassDetailScreen, {
    snapshot,
    params: { classId: 1 },
    ...options,
  });
  await advanceTime();
  return result;
}

describe('loading', () => {
  it('shows a class from member data before the server answers', async () => {
    apiMock.onGet('/classes/1').reply(createPendingPromise);
    await renderDetail();
    expect(screen.getByRole('heading', { name: pilates.title })).toBeOnTheScreen();
  });

  it('loads the description on retry', async () => {
    apiMock.onGet('/classes/1').networkError();
    await renderDetail();
    await screen.findByText('Try again');
    mockPlayableClass();
    await pressButton('Try again');
    expect(await screen.findByText(detail.description)).toBeOnTheScreen();
  });

  it('shows the server’s message for an unknown class', async () => {
    apiMock.onGet('/classes/1').reply(404, { code: 'notFound', message: 'No such class.' });
    await renderDetail({ classes: [] });
    expect(await screen.findByText('No such class.')).toBeOnTheScreen();
  });
});

it('opens the coach', async () => {
  const { onNavigate } = await renderDetail();
  await pressButton('Amara Okafor');
  expect(onNavigate).toHaveBeenCalledWith('Coach', { coachId: 1 });
});

it('ends the last chapter with the class', async () => {
  await renderDetail();
  expect(await screen.findByRole('button', { name: /Cool-down/ })).toHaveTextContent(/5 min$/);
});

it('favourites the class while offline', async () => {
  onlineManager.setOnline(false);
  apiMock.onGet('/classes/1').networkError();
  await renderDetail();
  await pressControl('checkbox', 'Favourite');
  expect(screen.getByRole('checkbox', { name: 'Favourite' })).toBeChecked();
});

it.each(['Play class', 'Add to plan'])('opens the Paywall when a visitor taps %s', async (name) => {
  const { onNavigate } = await renderDetail({ entitlement: buildEntitlement({ status: 'none' }) });
  await pressButton(name);
  expect(onNavigate).toHaveBeenCalledWith('Paywall', undefined);
});

it('describes a downloaded class while offline', async () => {
  onlineManager.setOnline(false);
  apiMock.onGet('/classes/1').networkError();
  const downloadStorage = await storeReadyDownload();
  await renderDetail({}, { services: { downloadStorage } });
  expect(screen.getByText(detail.description)).toBeOnTheScreen();
});

describe('playback', () => {
  const playbackPositions = [
    { classId: 1, positionSeconds: 760, updatedAt: '2027-01-10T18:00:00Z' },
  ];

  it.each([
    ['Resume at 12:40', 760],
    ['Start from the beginning', 0],
    ['Start at 10:00, Side body series', 600],
  ])('"%s" plays from second %i', async (buttonName, expected) => {
    await renderDetail({ playbackPositions });
    const player = await startPlayback(buttonName);
    expect(player).toMatchObject({ playing: true, currentTime: expected });
  });

  it('completes the session that the screen was opened from', async () => {
    const plan = buildPlan([buildSession('friday', '2027-01-15')]);
    const params = { classId: 1, sessionId: 'friday' };
    const { getMemberData } = await renderDetail({ plan }, { params });
    await startPlayback('Play class');
    await playForSeconds(1620);
    expect(getMemberData().plan.sessions).toMatchObject([{ id: 'friday', status: 'done' }]);
  });

  it('plays the preview for a visitor', async () => {
    await renderDetail({ entitlement: buildEntitlement({ status: 'none' }) });
    const player = await startPlayback('Preview');
    expect(player.uri).toBe(detail.previewUrl);
  });
});

describe('Add to plan', () => {
  it('adds a session on the chosen date', async () => {
    const { getMemberData } = await renderDetail({ plan: buildPlan([]) });
    await pressButton('Add to plan');
    await pressButton(/Thursday,? 14 January/);
    await pressButton(/^Add on/);
    expect(getMemberData().plan.sessions).toMatchObject([
      { classId: 1, scheduledDate: '2027-01-14', origin: 'manual' },
    ]);
  });

  it('stores the summary without the signed URLs', async () => {
    const { getMemberData } = await renderDetail({ plan: buildPlan([]), classes: [] });
    await pressButton('Add to plan');
    await pressButton(/^Add on/);
    expect(getMemberData().classes).toEqual([pilates]);
  });

  it.each([
    ['no plan', null],
    ['a completed plan', buildPlan([], { status: 'completed' })],
  ])('offers the questionnaire to a member with %s', async (_description, plan) => {
    const { onNavigate } = await renderDetail({ plan });
    await pressButton('Add to plan');
    await pressButton('Create my plan');
    expect(onNavigate).toHaveBeenCalledWith('Questionnaire', undefined);
  });
});
