import { useEffect, type ReactNode } from 'react';

import { ActivePlayer } from '@/components/player/active-player';
import { CompletionSummary } from '@/components/player/completion-summary';
import { Column } from '@/components/ui/stack';
import { closePlayer, getRequestKey, usePlayer } from '@/lib/player/player-store';

/** Draws the player above `children`, which is the navigator, so that it outlives every screen. */
export function PlayerHost({ children }: { children: ReactNode }): ReactNode {
  const request = usePlayer((player) => player.request);
  const isExpanded = usePlayer((player) => player.isExpanded);
  const completedClass = usePlayer((player) => player.completedClass);

  // Signing out unmounts the host, and the next account must not inherit the open class.
  useEffect(() => closePlayer, []);

  return (
    <Column flex>
      {/* A flattened view would be re-created, with its native screens, when `aria-hidden` changes. */}
      <Column flex collapsable={false} aria-hidden={isExpanded || completedClass !== null}>
        {children}
      </Column>
      {request && <ActivePlayer key={getRequestKey(request)} request={request} />}
      {completedClass && <CompletionSummary classItem={completedClass} />}
    </Column>
  );
}
