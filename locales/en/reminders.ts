export const reminders = {
  channelName: 'Class reminders',
  title: 'Time to move',
  body: 'Today’s class is ready when you are.',
  remindMe: 'Remind me',
  schedule: 'At {{time}} on training days',
  permissionHint:
    'Notifications are off for Ritma. Allow them in your device’s settings to get reminders.',
};
