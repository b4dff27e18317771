export const sync = {
  offline: 'You’re offline.',
  offlineHint: 'We’ll sync when you’re back.',
  unreachable: 'We can’t reach Ritma.',
  unreachableHint: 'We’ll keep trying.',
  storageFull: 'This device is out of space.',
  storageFullHint: 'Free some up so that changes you make offline can be kept.',
  restored: 'We’ve reloaded your data.',
  restoredHint: 'The copy on this device was damaged, so recent offline changes may be missing.',
};
