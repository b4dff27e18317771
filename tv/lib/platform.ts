import { MEDIA_KEY_NAMES } from '@/tv/lib/remote-keys';

declare global {
  interface Window {
    /** Defined only in a packaged Tizen app. */
    tizen?: {
      application: { getCurrentApplication: () => { exit: () => void } };
      /** Requires the privilege http://tizen.org/privilege/tv.inputdevice. */
      tvinputdevice?: { registerKeyBatch: (keyNames: string[]) => void };
    };
  }
}

/** Tizen delivers a media key only after the app has registered it. */
export function registerMediaKeys(): void {
  window.tizen?.tvinputdevice?.registerKeyBatch(MEDIA_KEY_NAMES);
}

export function exitApp(): void {
  if (window.tizen) window.tizen.application.getCurrentApplication().exit();
  else window.close();
}

/** Returns the name under which this TV appears in the account's list of signed-in devices. */
export function getTvName(userAgent: string): string {
  if (/Tizen/.test(userAgent)) return 'Samsung TV';
  return /Web[0O]S/i.test(userAgent) ? 'LG TV' : 'Smart TV';
}
