import { screen } from '@testing-library/react-native';

import { apiMock, listRequestBodies } from '@/__tests__/support/api-mock';
import { buildPlan, buildSession, buildSnapshot } from '@/__tests__/support/builders';
import { pressButton, pressControl } from '@/__tests__/support/interactions';
import { renderScreen, TODAY } from '@/__tests__/support/render-screen';
import { QuestionnaireScreen } from '@/app/questionnaire/questionnaire-screen';

const { profile } = buildSnapshot();

async function pressContinue(pressCount) {
  for (let index = 0; index < pressCount; index += 1) {
    await pressButton(/^Continue/);
  }
}

function pressGenerate() {
  return pressButton('Generate my plan');
}

beforeEach(() => {
  apiMock.onPatch('/profile').reply(200, profile);
  apiMock.onPost('/plans').reply(409, { code: 'not_enough_classes', message: 'Try fewer days.' });
});

it('requires at least one discipline', async () => {
  await renderScreen(QuestionnaireScreen, {
    snapshot: buildSnapshot({ profile: { ...profile, disciplines: [] } }),
  });
  await pressContinue(3);
  expect(screen.getByText('Pick at least one to continue.')).toBeOnTheScreen();
});

it('keeps an answer when the user goes back', async () => {
  await renderScreen(QuestionnaireScreen);
  await pressControl('radio', /Reduce stress/);
  await pressContinue(1);
  await pressButton('Back');
  expect(screen.getByRole('radio', { name: /Reduce stress/ })).toBeChecked();
});

it('shows the server’s message when no plan can be generated', async () => {
  await renderScreen(QuestionnaireScreen);
  await pressContinue(4);
  await pressGenerate();
  expect(await screen.findByText('Try fewer days.')).toBeOnTheScreen();
});

it('retries with the same plan id', async () => {
  apiMock.onPost('/plans').timeout();
  await renderScreen(QuestionnaireScreen);
  await pressContinue(4);
  await pressGenerate();
  await screen.findByText(/That’s taking too long/);
  await pressGenerate();
  const [firstBody, retryBody] = listRequestBodies('post', '/plans');
  expect(firstBody).toEqual({ id: expect.any(String), startDate: TODAY });
  expect(retryBody).toEqual(firstBody);
});

it('asks before it replaces a plan with pending sessions', async () => {
  await renderScreen(QuestionnaireScreen, {
    snapshot: buildSnapshot({ plan: buildPlan([buildSession('a', TODAY)]) }),
  });
  await pressContinue(4);
  await pressGenerate();
  expect(screen.getByText('Replace your current plan?')).toBeOnTheScreen();
  expect(apiMock.history.post).toEqual([]);
});
