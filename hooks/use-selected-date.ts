import { useState } from 'react';

import { useToday } from '@/hooks/use-today';
import type { DateKey } from '@/lib/dates/date-key';

/** Calendar selection that starts on today, and returns to today when the date changes. */
export function useSelectedDate(): [DateKey, (date: DateKey) => void] {
  const today = useToday();
  const [selection, setSelection] = useState({ date: today, selectedOn: today });
  return [
    selection.selectedOn === today ? selection.date : today,
    (date) => setSelection({ date, selectedOn: today }),
  ];
}
