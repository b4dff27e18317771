import { FocusContext, useFocusable } from '@noriginmedia/norigin-spatial-navigation';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useConfirmation } from '@/lib/feedback/confirmation';
import { useRemoteKeys, type RemoteKeyHandlers } from '@/tv/hooks/use-remote-keys';

type Props = ViewProps & {
  keyHandlers: RemoteKeyHandlers;
  /** The default is the control nearest to the top left corner. */
  initialFocusKey?: string;
  /** True while another screen is on top of this one. */
  isCovered?: boolean;
  isDialog?: boolean;
};

/** A full-screen focus boundary. While on top, it restores its last focus and handles the keys. */
export function FocusScope({
  keyHandlers,
  initialFocusKey,
  isCovered = false,
  isDialog = false,
  style,
  ...props
}: Props): ReactNode {
  const isDialogOpen = useConfirmation((state) => state.pending !== null);
  const isOnTop = isDialog || !(isCovered || isDialogOpen);
  const { ref, focusKey, focusSelf } = useFocusable({
    isFocusBoundary: true,
    preferredChildFocusKey: initialFocusKey,
  });
  useRemoteKeys(keyHandlers, isOnTop);

  useEffect(() => {
    if (isOnTop) focusSelf();
  }, [isOnTop, focusSelf]);

  return (
    <FocusContext value={focusKey}>
      <View ref={ref} {...props} style={[StyleSheet.absoluteFill, style]} />
    </FocusContext>
  );
}
