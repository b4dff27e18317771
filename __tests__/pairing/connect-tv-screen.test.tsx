import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { apiMock, listRequestBodies } from '@/__tests__/support/api-mock';
import { advanceTime, pressButton } from '@/__tests__/support/interactions';
import { renderScreen } from '@/__tests__/support/render-screen';
import { ConnectTvScreen } from '@/app/pairing/connect-tv-screen';

const APPROVE_PATH = '/tv/pair/approve';
const INVALID_CODE = { code: 'tv_code_invalid', message: 'Code not valid' };
const LOCKED = { code: 'tv_pairing_locked', message: 'Too many wrong codes.' };

const getCodeField = () => screen.getByLabelText('TV code');

async function submitCode(code) {
  await renderScreen(ConnectTvScreen);
  await userEvent.paste(getCodeField(), code);
  await pressButton('Connect TV');
  await pressButton('Yes, connect it');
}

it('accepts a code typed in lower case with separators', async () => {
  await renderScreen(ConnectTvScreen);
  await userEvent.type(getCodeField(), 'k7m - 4qx');
  expect(getCodeField()).toHaveDisplayValue('K7M4QX');
});

it('replaces earlier characters with a pasted code', async () => {
  await renderScreen(ConnectTvScreen);
  await userEvent.type(getCodeField(), 'AB');
  fireEvent.changeText(getCodeField(), 'ABk7m 4qx');
  expect(getCodeField()).toHaveDisplayValue('K7M4QX');
});

describe('a confirmed code', () => {
  beforeEach(async () => {
    apiMock.onPost(APPROVE_PATH).reply(200, { deviceName: 'LG TV' });
    await submitCode(' k7m-4qx ');
  });

  it('is sent in its normalized form', () => {
    expect(listRequestBodies('post', APPROVE_PATH)).toEqual([{ code: 'K7M4QX' }]);
  });

  it('connects the TV', async () => {
    expect(await screen.findByText('Your TV is connected')).toBeOnTheScreen();
  });
});

it('sends nothing if the user cancels the confirmation', async () => {
  await renderScreen(ConnectTvScreen);
  await userEvent.paste(getCodeField(), 'K7M4QX');
  await pressButton('Connect TV');
  await pressButton('Cancel');
  expect(listRequestBodies('post', APPROVE_PATH)).toEqual([]);
});

it('asks for the rest of a short code', async () => {
  await renderScreen(ConnectTvScreen);
  await userEvent.paste(getCodeField(), 'K7M');
  await pressButton('Connect TV');
  expect(await screen.findByText('Enter all 6 characters')).toBeOnTheScreen();
});

it('shows "Code not valid" until the user edits the code', async () => {
  apiMock.onPost(APPROVE_PATH).reply(404, INVALID_CODE);
  await submitCode('K7M4QZ');
  expect(await screen.findByText('Code not valid')).toBeOnTheScreen();
  await userEvent.type(getCodeField(), '{Backspace}');
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

it('names the characters that codes never have', async () => {
  apiMock.onPost(APPROVE_PATH).reply(404, INVALID_CODE);
  await submitCode('K7M4OX');
  expect(await screen.findByText(/never use the digits 0 and 1/)).toBeOnTheScreen();
});

it('locks entry as soon as the fifth wrong code is refused', async () => {
  apiMock.onPost(APPROVE_PATH).reply(404, INVALID_CODE, { 'retry-after': '300' });
  await submitCode('K7M4QZ');
  expect(await screen.findByRole('button', { name: 'Try again in 05:00' })).toBeDisabled();
  expect(getCodeField()).toBeDisabled();
});

it('counts down the rest of an earlier lock', async () => {
  apiMock.onPost(APPROVE_PATH).reply(429, LOCKED, { 'retry-after': '130' });
  await submitCode('K7M4QX');
  await screen.findByText('Too many wrong codes');
  await advanceTime(10_250);
  expect(screen.getByText('Try again in 02:00')).toBeOnTheScreen();
});

it('allows entry again when the lock ends', async () => {
  apiMock.onPost(APPROVE_PATH).reply(429, LOCKED, { 'retry-after': '3' });
  await submitCode('K7M4QX');
  await screen.findByText('Too many wrong codes');
  await advanceTime(4000);
  expect(screen.getByRole('button', { name: 'Connect TV' })).toBeEnabled();
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

it('keeps the code when the server cannot be reached', async () => {
  apiMock.onPost(APPROVE_PATH).networkError();
  await submitCode('K7M4QX');
  expect(await screen.findByText(/We can’t reach Ritma/)).toBeOnTheScreen();
  expect(getCodeField()).toHaveDisplayValue('K7M4QX');
});
