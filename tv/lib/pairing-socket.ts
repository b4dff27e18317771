import type { TvPairingState } from '@/lib/api/generated';

export type PairingSocket = {
  /** Returns true while the server can be expected to report a change of state. */
  isSubscribed: () => boolean;
  closeSocket: () => void;
};

/** Calls `onEnd` once, when the pairing is approved or expires, or the connection fails. */
export function openPairingSocket(
  apiUrl: string,
  deviceSecret: string,
  onEnd: () => void,
): PairingSocket {
  const socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/tv/pair/events`);
  let isSubscribed = false;

  function closeSocket(): void {
    isSubscribed = false;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  }

  function handleEnd(): void {
    closeSocket();
    onEnd();
  }

  socket.onopen = () => socket.send(JSON.stringify({ deviceSecret }));
  socket.onclose = handleEnd;
  socket.onmessage = ({ data }) => {
    const { state }: { state: TvPairingState } = JSON.parse(data);
    if (state === 'pending') isSubscribed = true;
    else handleEnd();
  };
  return { isSubscribed: () => isSubscribed, closeSocket };
}
