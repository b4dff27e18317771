import type { ReactNode } from 'react';
import { Portal } from 'react-native-paper';

import { Column } from '@/components/ui/stack';
import { useIsModalOpen } from '@/hooks/use-modal-presence';

/** Draws sheets and dialogs above `children`. Android has no modal views, so it hides `children`. */
export function ModalHost({ children }: { children: ReactNode }): ReactNode {
  const importance = useIsModalOpen() ? 'no-hide-descendants' : 'auto';
  return (
    <Portal.Host>
      <Column flex collapsable={false} importantForAccessibility={importance}>
        {children}
      </Column>
    </Portal.Host>
  );
}
