import * as Haptics from 'expo-haptics';

import { useMemberData, useQueueOperation } from '@/hooks/use-account';
import { useToday } from '@/hooks/use-today';
import type { MoodEntry } from '@/lib/api/generated';
import { createUpdatedAt } from '@/lib/sync/operation-handler';

type Mood = {
  entry: MoodEntry | undefined;
  setScore: (score: number) => void;
  setNote: (note: string) => void;
};

export function useMood(): Mood {
  const date = useToday();
  const entry = useMemberData((data) => data.mood.find((item) => item.date === date));
  const queueOperation = useQueueOperation();

  function saveEntry(score: number, note: string): void {
    const updatedAt = createUpdatedAt(entry);
    queueOperation({ type: 'setMood', entry: { date, score, note, updatedAt } });
  }

  return {
    entry,
    setScore: (score) => {
      void Haptics.selectionAsync();
      saveEntry(score, entry?.note ?? '');
    },
    setNote: (note) => {
      if (entry && note.trim() !== entry.note) saveEntry(entry.score, note.trim());
    },
  };
}
