import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DownloadAction } from '@/components/downloads/download-action';
import { PlanDateSheet } from '@/components/plan/plan-date-sheet';
import { ActionTile } from '@/components/ui/action-tile';
import { Row } from '@/components/ui/stack';
import { useActivePlanGuard } from '@/hooks/use-active-plan-guard';
import { useFavourite } from '@/hooks/use-favourite';
import { useFormatter } from '@/hooks/use-formatter';
import { usePlanEditor } from '@/hooks/use-plan-editor';
import type { ClassItem } from '@/lib/api/generated';
import type { DateKey } from '@/lib/dates/date-key';
import { showToast } from '@/lib/feedback/toast';

export function ClassActions({ classItem }: { classItem: ClassItem }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { isFavourite, toggleFavourite } = useFavourite(classItem);
  const guardActivePlan = useActivePlanGuard();
  const editPlan = usePlanEditor();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function addToPlan(date: DateKey): void {
    const session = { id: randomUUID(), classId: classItem.id };
    if (editPlan({ kind: 'addClass', session, date }, [classItem])) {
      showToast(t('explore.detail.addedToPlan', { date: formatDate(date, 'full') }));
    }
  }

  return (
    <Row align="stretch" gap="gapInline">
      <ActionTile
        role="checkbox"
        aria-checked={isFavourite}
        icon={isFavourite ? 'heart' : 'heart-outline'}
        label={t('explore.detail.favourite')}
        isActive={isFavourite}
        onPress={() => void toggleFavourite()}
      />
      <DownloadAction classItem={classItem} />
      <ActionTile
        icon="calendar-outline"
        label={t('explore.detail.addToPlan')}
        onPress={() => guardActivePlan(() => setIsSheetOpen(true))}
      />
      {isSheetOpen && (
        <PlanDateSheet action="add" onConfirm={addToPlan} onClose={() => setIsSheetOpen(false)} />
      )}
    </Row>
  );
}
