import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { useFormatter } from '@/hooks/use-formatter';
import { usePlan } from '@/hooks/use-plan';
import { useServices } from '@/hooks/use-services';
import { useToday } from '@/hooks/use-today';
import { getToday, type DateKey } from '@/lib/dates/date-key';
import { requestConfirmation } from '@/lib/feedback/confirmation';
import { getLastPlanDate } from '@/lib/plan/progress';
import { hasClassOnDate, isInEditableWindow } from '@/lib/plan/validation';

type Props = {
  action: 'move' | 'add';
  /** The date of the session that is being moved. */
  currentDate?: DateKey;
  /** Receives a date inside the plan's window, after the user has confirmed any stacking. */
  onConfirm: (date: DateKey) => void;
  onClose: () => void;
};

export function PlanDateSheet({ action, currentDate, onConfirm, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { DatePicker } = useServices().pickers;
  const plan = usePlan();
  const today = useToday();
  const [date, setDate] = useState(currentDate ?? today);
  const [refusedDate, setRefusedDate] = useState<DateKey>();
  if (!plan) return null;

  const submitDate = async (): Promise<void> => {
    if (!isInEditableWindow(plan, date, getToday())) return setRefusedDate(date);
    if (date === currentDate) return onClose();
    const isConfirmed =
      !hasClassOnDate(plan, date) ||
      (await requestConfirmation({
        title: t('plan.stackTitle'),
        message: t('plan.stackMessage', { date: formatDate(date, 'full') }),
        confirmLabel: t('plan.stackConfirm'),
        cancelLabel: t('plan.stackCancel'),
      }));
    if (!isConfirmed) return;
    onClose();
    onConfirm(date);
  };

  const bounds = {
    start: formatDate(today, 'dayMonth'),
    end: formatDate(getLastPlanDate(plan), 'dayMonth'),
  };
  return (
    <Sheet
      title={t(`plan.dateSheet.${action}.title`)}
      onClose={onClose}
      footer={
        <>
          {date === refusedDate && (
            <Banner tone="error" message={t('plan.outsideWindow', bounds)} />
          )}
          <Button
            label={t(`plan.dateSheet.${action}.confirm`, { date: formatDate(date, 'short') })}
            onPress={() => void submitDate()}
          />
        </>
      }
    >
      <DatePicker label={t('plan.date')} value={date} onChange={setDate} />
    </Sheet>
  );
}
