import { captureException, init } from '@sentry/react-native';

import { scrubEvent } from '@/lib/crashes/scrubbing';

/** Without a `dsn`, Sentry stays off and `reportError` sends nothing. */
export function startCrashReporting(dsn: string | undefined): void {
  if (!dsn) return;
  init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs hold request URLs, and native crashes send them without calling `beforeSend`.
    maxBreadcrumbs: 0,
    beforeSend: scrubEvent,
  });
}

export function reportError(error: unknown): void {
  captureException(error);
}
