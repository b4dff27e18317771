import type { ErrorEvent } from '@sentry/react-native';

const PERSONAL_FIELDS = 'note|displayName|token|idToken|authorizationCode|receipt|deviceSecret';

const REPLACEMENTS: [pattern: RegExp, replacement: string][] = [
  // A JSON field. Its closing quote is optional, because Sentry truncates long messages.
  [new RegExp(`("(?:${PERSONAL_FIELDS})"\\s*:\\s*)"(?:[^"\\\\]|\\\\.)*"?`, 'g'), '$1"[removed]"'],
  // Media URLs have their signature in the path, and file URLs have the user id.
  [/\b(?:https?|wss?|file|ritma):\/\/[^\s"']+/gi, '[url]'],
  [/[^\s"'<>(),:;@]+@[^\s"'<>(),:;@]+\.[a-z]{2,}/gi, '[email]'],
  [/\bBearer\s+[^\s"']+|\beyJ[\w.-]+/g, '[token]'],
  [/\b[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}\b/gi, '[id]'],
];

export function scrubText(text: string): string {
  return REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}

/** Keeps an event's stack trace and technical context, and removes what may describe the user. */
export function scrubEvent(event: ErrorEvent): ErrorEvent {
  const { app, device, os, react_native_context } = event.contexts ?? {};
  return {
    ...event,
    breadcrumbs: undefined,
    extra: undefined,
    logentry: undefined,
    request: undefined,
    user: undefined,
    contexts: { app, os, react_native_context, device: device && { ...device, name: undefined } },
    message: event.message && scrubText(event.message),
    exception: event.exception && {
      values: event.exception.values?.map((exception) => ({
        ...exception,
        value: exception.value && scrubText(exception.value),
      })),
    },
  };
}
