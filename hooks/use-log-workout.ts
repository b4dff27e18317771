import { useAccount } from '@/hooks/use-account';
import { listWorkoutOperations, type Workout } from '@/lib/activity/workouts';
import { selectMemberData } from '@/lib/sync/member-store';

export function useLogWorkout(): (workout: Workout) => void {
  const { memberStore, syncLoop } = useAccount();
  return (workout) => {
    const data = selectMemberData(memberStore.getState());
    listWorkoutOperations(data, workout, new Date()).forEach(syncLoop.queueOperation);
  };
}
