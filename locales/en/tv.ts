export const tv = {
  openOnPhone: 'Open Ritma on your phone',
  retrying: 'Trying again…',
  pairing: {
    title: 'Sign in with your phone',
    goToProfile: 'Go to <strong>Profile</strong>, then <strong>Connect TV</strong>',
    enterCode: 'Enter this code',
    loading: 'Getting your code…',
    expiry: 'This code expires in <strong>{{time}}</strong>. We’ll show a new one after that.',
    offline: 'We can’t reach Ritma. Check your TV’s connection. We’ll keep trying.',
  },
  revoked: {
    title: 'This TV has been signed out',
    message: 'Your plan and history are safe. Sign in with your phone to carry on training here.',
    action: 'Sign in again',
  },
  membership: {
    title: 'Join Ritma to play this class',
    goToProfile: 'Go to <strong>Profile</strong> and choose a membership',
    wait: 'Your class will start here by itself',
    ended: 'Your membership has ended. Rejoin on your phone, then try again.',
    keepBrowsing: 'Keep browsing',
  },
  board: {
    plan: 'Your plan',
    restDay: 'Today is a rest day',
    continueWatching: 'Continue watching',
    minutesLeft: '{{count}} min left',
    newClasses: 'New classes',
    newPlan: {
      none: 'Answer five quick questions on your phone and your plan will appear here.',
      completed: 'Create your next eight weeks on your phone and they’ll appear here.',
    },
    browseHint: 'Find one for today',
  },
  classDetail: { restart: 'Start over', favourited: 'In your favourites' },
  player: {
    seekHint: 'Left and right skip {{seconds}} seconds. Press down for chapters.',
    chapterHint: 'Left and right change chapter.',
  },
  profile: {
    manageOnPhone: 'Change your plan and membership in Ritma on your phone.',
    signOutTitle: 'Sign out of this TV?',
    signOutMessage: 'You’ll need your phone to sign in again.',
  },
  exit: { title: 'Leave Ritma?', message: 'You’ll stay signed in on this TV.', confirm: 'Leave' },
};
