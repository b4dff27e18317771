import type { ReactNode } from 'react';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { Notice } from '@/tv/components/ui/notice';
import { tvSizes } from '@/tv/constants';

const CONFIG: ToastConfig = {
  error: ({ text1, isVisible }) => isVisible && <Notice tone="error" message={text1} />,
};

/** Shows the server's reason when it refuses a queued operation. */
export function TvToastHost(): ReactNode {
  return <Toast config={CONFIG} type="error" topOffset={tvSizes.topBar} />;
}
