import { usePreferences } from '@/lib/preferences/preferences-store';

/** Records the acceptance on this device. It moves to the profile after sign-in. */
export function recordDisclaimerAcceptance(): void {
  usePreferences.setState({ disclaimerAcceptedAt: new Date().toISOString() });
}
