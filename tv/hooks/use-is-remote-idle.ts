import { useEffect, useState } from 'react';

const IDLE_TIMEOUT_MS = 5000;
const INPUT_EVENTS = ['keydown', 'pointermove'];

/** Returns true once the remote control has sent no input for `IDLE_TIMEOUT_MS`. */
export function useIsRemoteIdle(): boolean {
  const [isIdle, setIsIdle] = useState(false);
  useEffect(() => {
    let timer = setTimeout(setIsIdle, IDLE_TIMEOUT_MS, true);
    function handleInput(): void {
      setIsIdle(false);
      clearTimeout(timer);
      timer = setTimeout(setIsIdle, IDLE_TIMEOUT_MS, true);
    }
    INPUT_EVENTS.forEach((type) => window.addEventListener(type, handleInput));
    return () => {
      clearTimeout(timer);
      INPUT_EVENTS.forEach((type) => window.removeEventListener(type, handleInput));
    };
  }, []);
  return isIdle;
}
