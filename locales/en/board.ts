export const board = {
  greetings: {
    welcome: 'Welcome',
    morning: 'Good morning',
    afternoon: 'Good afternoon',
    evening: 'Good evening',
  },
  greetingWithName: '{{greeting}}, {{name}}',
  streak: '{{count}} wk',
  streakLabel: '{{count}}-week streak. Open your history',
  dayAndTime: '{{day}} at {{time}}',
  seePlan: 'See plan',
  doneForToday: 'You’re done for today.',
  takeItEasy: 'Take it easy.',
  nextClassTomorrow: 'Your next class is tomorrow.',
  nextClassOn: 'Your next class is on {{date}}.',
  playStretch: 'Play a gentle {{minutes}} min stretch',
  playDownloadedStretch: 'Play a downloaded {{minutes}} min stretch',
};
