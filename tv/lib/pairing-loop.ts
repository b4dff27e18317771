import { millisecondsInSecond } from 'date-fns/constants';

import { pollTvPairing, startTvPairing } from '@/lib/api/generated';
import { getRetryAfterMs } from '@/lib/api/retry-after';
import { startSession } from '@/lib/auth/session';
import { getTvDeviceId } from '@/tv/lib/device-id';
import { openPairingSocket, type PairingSocket } from '@/tv/lib/pairing-socket';

export const POLL_INTERVAL_MS = 5000;
/** Polling continues slowly with a WebSocket, because a connection can fail without closing. */
export const SUBSCRIBED_POLL_INTERVAL_MS = 30_000;

export type Pairing = {
  code: string;
  deviceSecret: string;
  /** When the code expires, in epoch milliseconds on the TV's own clock. */
  deadline: number;
};

export type PairingStatus = { pairing: Pairing | null; error: unknown };

type Options = { apiUrl: string; deviceName: string; onChange: (status: PairingStatus) => void };

/** Keeps a valid code until one is approved, then starts the session. Returns the stop function. */
export function startPairingLoop({ apiUrl, deviceName, onChange }: Options): () => void {
  let pairing: Pairing | null = null;
  let socket: PairingSocket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastCheck = Promise.resolve();
  let isStopped = false;

  async function renewCode(): Promise<void> {
    socket?.closeSocket();
    pairing = null;
    const body = { tvDeviceId: await getTvDeviceId(), deviceName };
    const { code, deviceSecret, expiresInSeconds } = (await startTvPairing({ body })).data;
    pairing = {
      code,
      deviceSecret,
      deadline: Date.now() + expiresInSeconds * millisecondsInSecond,
    };
    if (!isStopped) socket = openPairingSocket(apiUrl, deviceSecret, queueCheck);
  }

  async function advancePairing(): Promise<void> {
    if (!pairing) return renewCode();
    const { data } = await pollTvPairing({ body: { deviceSecret: pairing.deviceSecret } });
    if (data.state === 'expired') return renewCode();
    if (data.token && data.userId) {
      await startSession({ token: data.token, userId: data.userId });
      stopLoop();
    }
  }

  function getPollDelayMs(error: unknown): number {
    if (error || !pairing) return Math.max(POLL_INTERVAL_MS, getRetryAfterMs(error));
    const intervalMs = socket?.isSubscribed() ? SUBSCRIBED_POLL_INTERVAL_MS : POLL_INTERVAL_MS;
    return Math.min(intervalMs, Math.max(pairing.deadline - Date.now(), millisecondsInSecond));
  }

  async function runCheck(): Promise<void> {
    clearTimeout(timer);
    if (isStopped) return;
    const error = await advancePairing().then(
      () => null,
      (cause: unknown) => cause,
    );
    if (isStopped) return;
    onChange({ pairing, error });
    timer = setTimeout(queueCheck, getPollDelayMs(error));
  }

  /** Checks run one at a time, because only the first poll after an approval gets the token. */
  function queueCheck(): void {
    lastCheck = lastCheck.then(runCheck);
  }

  function stopLoop(): void {
    isStopped = true;
    clearTimeout(timer);
    socket?.closeSocket();
  }

  queueCheck();
  return stopLoop;
}
