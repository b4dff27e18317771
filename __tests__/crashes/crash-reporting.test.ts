import { init } from '@sentry/react-native';

import { startCrashReporting } from '@/lib/crashes/crash-reporting';
import { scrubEvent, scrubText } from '@/lib/crashes/scrubbing';

jest.mock('@sentry/react-native', () => ({ init: jest.fn() }));

it.each([
  ['No account for hannah.reid+gym@example.co.uk.', 'No account for [email].'],
  ['Authorization: Bearer abc.def-ghi', 'Authorization: [token]'],
  ['Invalid eyJhbGciOiJIUzI1NiJ9.eyJzdWIiOiIxIn0.c2ln-bmF0', 'Invalid [token]'],
  ['403 from https://api.test/media/179.c2ln/video.mp4 at 11:00', '403 from [url] at 11:00'],
  ['Cannot open ritma://sign-in?token=secret', 'Cannot open [url]'],
  ['No file downloads/0b9f6c1e-52a7-4c0d-9d53-7f6a1e2b3c4d/1.mp4', 'No file downloads/[id]/1.mp4'],
  ['Bad {"note":"Felt \\"low\\" today","score":2}', 'Bad {"note":"[removed]","score":2}'],
  ['Bad {"note": "A truncated no', 'Bad {"note": "[removed]"'],
  ['Cannot find react-native@0.86.3', 'Cannot find react-native@0.86.3'],
])('scrubs %j', (text, expected) => {
  expect(scrubText(text)).toBe(expected);
});

it('removes personal data from every part of an event', () => {
  const email = 'hannah@example.com';
  const event = scrubEvent({
    message: email,
    logentry: { message: email },
    user: { email },
    request: { headers: { Authorization: 'Bearer hannah' } },
    extra: { note: 'Hannah felt low' },
    breadcrumbs: [{ message: 'Pressed Hannah Reid' }],
    contexts: { device: { name: 'Hannah’s iPhone' }, state: { email } },
    exception: { values: [{ type: 'Error', value: email }] },
  });
  expect(JSON.stringify(event)).not.toMatch(/hannah/i);
});

it('keeps the stack trace, release and device model', () => {
  const stacktrace = { frames: [{ filename: 'app:///index.android.bundle', lineno: 1 }] };
  const event = {
    release: 'app.ritma@1.0.0+1',
    contexts: { device: { model: 'Pixel 8' } },
    exception: { values: [{ type: 'TypeError', value: 'plan is null', stacktrace }] },
  };
  expect(scrubEvent(event)).toEqual(event);
});

it('starts Sentry with scrubbing and without breadcrumbs', () => {
  startCrashReporting('https://key@sentry.test/1');
  expect(init).toHaveBeenCalledWith(
    expect.objectContaining({ beforeSend: scrubEvent, maxBreadcrumbs: 0, sendDefaultPii: false }),
  );
});

it('does not start Sentry without a DSN', () => {
  startCrashReporting('');
  expect(init).not.toHaveBeenCalled();
});
