import { render, screen } from '@testing-library/react-native';

import { fakeNotifier } from '@/dev/fakeNotifier';
import { NotifierSection } from '@/dev/panel/notifier-section';

it.each([
  [['2027-01-11', '2027-01-13'], '2 scheduled at 18:30, from 2027-01-11'],
  [[], 'None scheduled'],
])('summarizes reminders on %j as "%s"', async (dates, expected) => {
  await fakeNotifier.schedule('18:30', dates);
  render(<NotifierSection />);
  expect(await screen.findByText(expected)).toBeOnTheScreen();
});
