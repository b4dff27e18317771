import { useMemberData } from '@/hooks/use-account';
import { useWeekStartsOn } from '@/hooks/use-formatter';
import { useToday } from '@/hooks/use-today';
import { getCurrentStreak, type CurrentStreak } from '@/lib/history/streak';

export function useWeekStreak(): CurrentStreak {
  const workoutLogs = useMemberData((data) => data.workoutLogs);
  const latestStreak = useMemberData((data) => data.history.latestStreak);
  const today = useToday();
  const weekStartsOn = useWeekStartsOn();
  const workoutDates = workoutLogs.map(({ date }) => date);
  return getCurrentStreak({ workoutDates, latestStreak, today, weekStartsOn });
}
