import { FocusContext, useFocusable } from '@noriginmedia/norigin-spatial-navigation';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

type Props = ViewProps & { focusKey?: string };

/** One region for spatial navigation. Entering it focuses its last focused child. */
export function FocusGroup({ focusKey, ...props }: Props): ReactNode {
  const { ref, focusKey: groupKey } = useFocusable({ focusKey });
  return (
    <FocusContext value={groupKey}>
      <View ref={ref} {...props} />
    </FocusContext>
  );
}
