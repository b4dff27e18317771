import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PlanDateSheet } from '@/components/plan/plan-date-sheet';
import { SessionActionsSheet } from '@/components/plan/session-actions-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { useEntitlementGuard } from '@/hooks/use-entitlement';
import { useFormatter } from '@/hooks/use-formatter';
import type { SessionWithClass } from '@/hooks/use-plan';
import { usePlanEditor } from '@/hooks/use-plan-editor';
import { usePlayClass } from '@/hooks/use-play-class';
import type { DateKey } from '@/lib/dates/date-key';
import { showToast } from '@/lib/feedback/toast';

type Props = { session: SessionWithClass };

export function SessionPlayButton({ session, size }: Props & { size?: number }): ReactNode {
  const { t } = useTranslation();
  const { playClass } = usePlayClass();
  return (
    <IconButton
      icon="play"
      variant="primary"
      size={size}
      label={t('plan.play', { title: session.classItem.title })}
      onPress={() => playClass(session.classItem, { sessionId: session.id })}
    />
  );
}

export function SessionMenuButton({
  session,
  isOverArtwork,
}: Props & { isOverArtwork?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const guardEntitlement = useEntitlementGuard();
  const editPlan = usePlanEditor();
  const [openSheet, setOpenSheet] = useState<'actions' | 'move' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function moveSession(date: DateKey): void {
    editPlan({ kind: 'move', sessionId: session.id, date });
    showToast(t('plan.movedTo', { date: formatDate(date, 'full') }));
  }

  return (
    <>
      <IconButton
        icon={isOverArtwork ? 'ellipsis-horizontal' : 'ellipsis-vertical'}
        variant={isOverArtwork ? 'overArtwork' : 'plain'}
        label={t('plan.options', { title: session.classItem.title })}
        onPress={() => guardEntitlement(() => setOpenSheet('actions'))}
      />
      {openSheet === 'actions' && (
        <SessionActionsSheet
          session={session}
          onMove={() => setOpenSheet('move')}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'move' && (
        <PlanDateSheet
          action="move"
          currentDate={session.scheduledDate}
          onConfirm={moveSession}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
