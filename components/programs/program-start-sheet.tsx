import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceList } from '@/components/questionnaire/choice-list';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useFormatter } from '@/hooks/use-formatter';
import { usePlanEditor } from '@/hooks/use-plan-editor';
import { useToday } from '@/hooks/use-today';
import type { Plan, ProgramDetail } from '@/lib/api/generated';
import { getProgramDates, listProgramClasses } from '@/lib/explore/programs';
import { showToast } from '@/lib/feedback/toast';
import type { ProgramStart } from '@/lib/plan/edits';

const START_OPTIONS = [
  { value: 'nextTrainingDay', icon: 'flash-outline' },
  { value: 'afterCurrentClasses', icon: 'calendar-outline' },
] as const;

type Props = { program: ProgramDetail; plan: Plan; onClose: () => void };

export function ProgramStartSheet({ program, plan, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const navigation = useAppNavigation();
  const editPlan = usePlanEditor();
  const today = useToday();
  const [start, setStart] = useState<ProgramStart>('nextTrainingDay');
  const [sessions] = useState(() =>
    listProgramClasses(program).map(({ classItem }) => ({
      id: randomUUID(),
      classId: classItem.id,
    })),
  );
  const edit = { kind: 'addProgram', sessions, start } as const;

  function addProgram(): void {
    onClose();
    if (!editPlan(edit, program.classes)) return;
    const { firstDate } = getProgramDates(plan, edit, today);
    showToast(t('programs.added', { title: program.title, date: formatDate(firstDate, 'full') }));
    navigation.navigate('Plan', { screen: 'Home', pop: true });
  }

  const choices = START_OPTIONS.map(({ value, icon }) => {
    const { firstDate, lastDate } = getProgramDates(plan, { ...edit, start: value }, today);
    const dates = t('common.dateRange', {
      start: formatDate(firstDate, 'dayMonth'),
      end: formatDate(lastDate, 'dayMonth'),
    });
    const description = t(`programs.start.${value}Hint`, { dates });
    return { value, icon, title: t(`programs.start.${value}`), description };
  });

  return (
    <Sheet
      title={t('programs.start.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('programs.start.confirm', { count: sessions.length })}
          onPress={addProgram}
        />
      }
    >
      <ChoiceList choices={choices} value={start} onChange={setStart} />
    </Sheet>
  );
}
