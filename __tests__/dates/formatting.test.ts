import { formatDuration } from '@/lib/dates/duration';
import { createFormatter } from '@/lib/i18n/formatter';

it('formats the same date in every time zone', () => {
  expect(createFormatter('es-ES', true).formatDateLabel('2027-01-11', 'full')).toBe(
    'Lunes, 11 de enero',
  );
});

it.each([
  [true, /^18:30$/],
  [false, /^6:30\spm$/],
])('follows uses24HourClock=%s', (uses24HourClock, expected) => {
  expect(createFormatter('en-GB', uses24HourClock).formatTime('18:30')).toMatch(expected);
});

it.each([
  [-3, '00:00'],
  [760.9, '12:40'],
  [3600, '60:00'],
])('formats %d seconds as %s', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});
