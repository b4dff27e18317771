export const pairing = {
  title: 'Connect TV',
  headline: 'Train on the big screen',
  instructions: 'Open Ritma on your TV, then enter the 6‑character code it shows.',
  codeLabel: 'TV code',
  incomplete: 'Enter all 6 characters',
  incompleteHint: 'You’ll find them on your TV’s screen.',
  invalid: 'Code not valid',
  invalidHint: 'Check the code on your TV and try again. Each code lasts for 10 minutes.',
  ambiguousHint: 'Codes never use the digits 0 and 1 or the letters O, I and L. Check your TV.',
  locked: 'Too many wrong codes',
  lockedHint: 'To keep your account safe, we’ve paused code entry for a few minutes.',
  retryIn: 'Try again in {{time}}',
  failed: 'We couldn’t connect your TV',
  confirmTitle: 'Is this your TV?',
  confirmMessage:
    'The TV showing {{code}} will be signed in to your account. Only continue if it’s in front of you.',
  confirm: 'Yes, connect it',
  connected: 'Your TV is connected',
  connectedHint:
    'Your plan will be on the big screen in a moment. You can remove the TV whenever you like.',
  seeDevices: 'See my devices',
};
