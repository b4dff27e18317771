import { act, screen, userEvent } from '@testing-library/react-native';

import { buildPlan, buildSession, buildSnapshot } from '@/__tests__/support/builders';
import { renderScreen, TODAY } from '@/__tests__/support/render-screen';
import { ReminderSwitch } from '@/components/reminders/reminder-switch';
import { simulateReminderTap, useFakeNotifier } from '@/dev/fakeNotifier';
import { useReminderScheduling } from '@/hooks/use-class-reminders';

const snapshot = buildSnapshot({
  plan: buildPlan([buildSession('a', TODAY), buildSession('b', '2027-01-13')]),
});

function ReminderScreen() {
  useReminderScheduling();
  return <ReminderSwitch time="18:30" />;
}

async function enableReminders() {
  const result = await renderScreen(ReminderScreen, { snapshot });
  await userEvent.press(screen.getByRole('switch'));
  return result;
}

function getLastCall() {
  return useFakeNotifier.getState().calls.at(-1);
}

beforeEach(() => useFakeNotifier.setState(useFakeNotifier.getInitialState()));

it('schedules a reminder for each pending session', async () => {
  await enableReminders();
  expect(getLastCall()).toEqual({
    method: 'schedule',
    time: '18:30',
    dates: [TODAY, '2027-01-13'],
  });
});

it('rebuilds the reminders when the plan changes', async () => {
  const { account } = await enableReminders();
  const edit = { kind: 'remove', sessionId: 'a' };
  await act(async () =>
    account.syncLoop.queueOperation({
      type: 'editPlan',
      id: '1',
      planId: 'plan',
      today: TODAY,
      edit,
      classes: [],
    }),
  );
  expect(getLastCall()).toMatchObject({ dates: ['2027-01-13'] });
});

it('cancels the reminders when the user turns them off', async () => {
  await enableReminders();
  await userEvent.press(screen.getByRole('switch'));
  expect(getLastCall()).toEqual({ method: 'cancel' });
});

it('shows only a hint when permission is denied', async () => {
  useFakeNotifier.setState({ permission: 'denied' });
  await enableReminders();
  expect(screen.getByText(/Notifications are off for Ritma/)).toBeOnTheScreen();
  expect(getLastCall()).toEqual({ method: 'cancel' });
});

it('opens the Board when a reminder is tapped', async () => {
  const { onNavigate } = await enableReminders();
  act(simulateReminderTap);
  expect(onNavigate).toHaveBeenCalledWith('Tabs', expect.objectContaining({ screen: 'Board' }));
});
