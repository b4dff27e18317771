import { exitApp, getTvName, registerMediaKeys } from '@/tv/lib/platform';

afterEach(() => {
  delete window.tizen;
});

it.each([
  ['Mozilla/5.0 (SMART-TV; LINUX; Tizen 7.0)', 'Samsung TV'],
  ['Mozilla/5.0 (Web0S; Linux/SmartTV)', 'LG TV'],
  ['Mozilla/5.0 (X11; Linux x86_64)', 'Smart TV'],
])('names %s as %s', (userAgent, expected) => {
  expect(getTvName(userAgent)).toBe(expected);
});

it('registers the media keys on Tizen', () => {
  const registerKeyBatch = jest.fn();
  window.tizen = { tvinputdevice: { registerKeyBatch } };
  registerMediaKeys();
  expect(registerKeyBatch).toHaveBeenCalledWith([
    'MediaPlayPause',
    'MediaPlay',
    'MediaPause',
    'MediaStop',
    'MediaRewind',
    'MediaFastForward',
  ]);
});

it('exits through the application API on Tizen', () => {
  const exit = jest.fn();
  window.tizen = { application: { getCurrentApplication: () => ({ exit }) } };
  exitApp();
  expect(exit).toHaveBeenCalled();
});
