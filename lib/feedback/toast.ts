import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { getErrorMessage } from '@/lib/api/errors';

export type ToastTone = 'success' | 'info' | 'error';

const VISIBILITY_MS: Record<ToastTone, number> = { success: 3000, info: 5000, error: 6000 };

export function showToast(message: string, tone: ToastTone = 'success'): void {
  Toast.show({ type: tone, text1: message, visibilityTime: VISIBILITY_MS[tone] });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showError(error: unknown): void {
  showToast(getErrorMessage(error), 'error');
}
