import { getInitials } from '@/lib/profile/initials';
import { displayNameSchema } from '@/lib/profile/validation';

it.each([
  ['Hannah Reid', 'HR'],
  ['ángela', 'Á'],
  ['🌸 Ana (Annie) López', 'AA'],
  ['', ''],
])('abbreviates "%s" as "%s"', (displayName, expected) => {
  expect(getInitials(displayName)).toBe(expected);
});

it.each([' Hannah Reid ', 'Hannah   Reid', 'Hannah\u00a0Reid\n'])(
  'normalizes %j',
  (displayName) => {
    expect(displayNameSchema.parse({ displayName })).toEqual({ displayName: 'Hannah Reid' });
  },
);
