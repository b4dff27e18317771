import { apiMock, listRequestBodies } from '@/__tests__/support/api-mock';
import { restoreTestSession } from '@/__tests__/support/session';
import { useSession } from '@/lib/auth/session';
import {
  POLL_INTERVAL_MS,
  startPairingLoop,
  SUBSCRIBED_POLL_INTERVAL_MS,
} from '@/tv/lib/pairing-loop';

const POLL_PATH = '/tv/pair/poll';
const APPROVED = { state: 'approved', token: 'tv-token', userId: 'hannah' };

let socket;
let status;
let stopLoop;

const getToken = () => useSession.getState().account?.token;
const countPolls = () => listRequestBodies('post', POLL_PATH).length;

function mockPairingCode(code, expiresInSeconds = 600) {
  apiMock.onPost('/tv/pair').reply(200, { code, deviceSecret: `secret-${code}`, expiresInSeconds });
}

async function startLoop() {
  stopLoop = startPairingLoop({
    apiUrl: 'https://api.test',
    deviceName: 'LG TV',
    onChange: (newStatus) => (status = newStatus),
  });
  await jest.advanceTimersByTimeAsync(0);
}

async function receiveState(state) {
  socket.onmessage({ data: JSON.stringify({ state }) });
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
  jest.useFakeTimers();
  global.WebSocket = jest.fn((url) => (socket = { url, send: jest.fn(), close: jest.fn() }));
  await restoreTestSession();
  mockPairingCode('AAAAAA');
  apiMock.onPost(POLL_PATH).reply(200, { state: 'pending' });
});

afterEach(() => stopLoop());

it('sends the secret in a message, and not in the WebSocket’s URL', async () => {
  await startLoop();
  socket.onopen();
  expect(socket.url).toBe('wss://api.test/tv/pair/events');
  expect(socket.send).toHaveBeenCalledWith('{"deviceSecret":"secret-AAAAAA"}');
});

it('starts the session as soon as the WebSocket reports the approval', async () => {
  await startLoop();
  apiMock.onPost(POLL_PATH).reply(200, APPROVED);
  await receiveState('approved');
  expect(getToken()).toBe('tv-token');
});

it('finds the approval by polling if the WebSocket never connects', async () => {
  await startLoop();
  apiMock.onPost(POLL_PATH).reply(200, APPROVED);
  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);
  expect(getToken()).toBe('tv-token');
});

it('polls less often while the WebSocket is subscribed', async () => {
  await startLoop();
  await receiveState('pending');
  await jest.advanceTimersByTimeAsync(SUBSCRIBED_POLL_INTERVAL_MS);
  expect(countPolls()).toBe(1);
});

it('returns to frequent polling when the WebSocket closes', async () => {
  await startLoop();
  await receiveState('pending');
  socket.onclose();
  await jest.advanceTimersByTimeAsync(2 * POLL_INTERVAL_MS);
  expect(countPolls()).toBe(3);
});

it('renews the code at its deadline, without waiting for the next poll', async () => {
  mockPairingCode('AAAAAA', 2);
  await startLoop();
  mockPairingCode('BBBBBB');
  apiMock.onPost(POLL_PATH).reply(200, { state: 'expired' });
  await jest.advanceTimersByTimeAsync(2000);
  expect(status.pairing).toMatchObject({ code: 'BBBBBB', deadline: Date.now() + 600_000 });
});

it('keeps its device id after a restart', async () => {
  await startLoop();
  stopLoop();
  await startLoop();
  const [firstBody, secondBody] = listRequestBodies('post', '/tv/pair');
  expect(firstBody).toEqual({ deviceName: 'LG TV', tvDeviceId: expect.any(String) });
  expect(secondBody).toEqual(firstBody);
});

it('reports a lost connection', async () => {
  await startLoop();
  apiMock.onPost(POLL_PATH).networkError();
  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);
  expect(status.error).toMatchObject({ message: 'Network Error' });
});

it('gets a code when the connection returns', async () => {
  apiMock.onPost('/tv/pair').networkError();
  await startLoop();
  mockPairingCode('BBBBBB');
  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);
  expect(status).toMatchObject({ pairing: { code: 'BBBBBB' }, error: null });
});

it('requests no code before Retry-After has passed', async () => {
  apiMock.onPost('/tv/pair').reply(429, {}, { 'retry-after': '60' });
  await startLoop();
  await jest.advanceTimersByTimeAsync(59_000);
  expect(apiMock.history.post).toHaveLength(1);
});

it('closes its WebSocket when stopped', async () => {
  await startLoop();
  stopLoop();
  expect(socket.close).toHaveBeenCalled();
});

it('does not poll after it is stopped', async () => {
  await startLoop();
  stopLoop();
  await jest.advanceTimersByTimeAsync(SUBSCRIBED_POLL_INTERVAL_MS);
  expect(countPolls()).toBe(0);
});
