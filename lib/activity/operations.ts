import {
  addFavourite,
  createWorkoutLog,
  removeFavourite,
  savePlaybackPosition,
  type ClassItem,
  type PlaybackPosition,
  type WorkoutLog,
} from '@/lib/api/generated';
import { upsertItem } from '@/lib/collections';
import { addToTotals } from '@/lib/history/totals';
import { completeSession } from '@/lib/plan/completion';
import { includeClasses, type OperationHandler } from '@/lib/sync/operation-handler';

const logWorkout: OperationHandler<{ log: WorkoutLog; classItem: ClassItem }> = {
  applyLocally: (snapshot, { log, classItem }) => {
    if (snapshot.workoutLogs.some(({ id }) => id === log.id)) return snapshot;
    return {
      ...includeClasses(snapshot, [classItem]),
      workoutLogs: [log, ...snapshot.workoutLogs],
      history: addToTotals(snapshot.history, classItem),
      plan: snapshot.plan && completeSession(snapshot.plan, log),
    };
  },
  sendToServer: async ({ log }) => {
    await createWorkoutLog({ body: log });
  },
};

type FavouriteChange = { classItem: ClassItem; isFavourite: boolean; changedAt: string };

const setFavourite: OperationHandler<FavouriteChange> = {
  getReplacementKey: ({ classItem }) => classItem.id,
  applyLocally: (snapshot, { classItem, isFavourite, changedAt }) => {
    const others = snapshot.favourites.filter(({ classId }) => classId !== classItem.id);
    const favourite = { classId: classItem.id, createdAt: changedAt };
    return {
      ...includeClasses(snapshot, [classItem]),
      favourites: isFavourite ? [favourite, ...others] : others,
    };
  },
  sendToServer: async ({ classItem, isFavourite }) => {
    const options = { path: { classId: classItem.id } };
    await (isFavourite ? addFavourite(options) : removeFavourite(options));
  },
};

const setPlaybackPosition: OperationHandler<{ position: PlaybackPosition; classItem: ClassItem }> =
  {
    getReplacementKey: ({ position }) => position.classId,
    applyLocally: (snapshot, { position, classItem }) => ({
      ...includeClasses(snapshot, [classItem]),
      playbackPositions: upsertItem(snapshot.playbackPositions, position, 'classId'),
    }),
    sendToServer: async ({ position: { classId, ...body }, classItem }) => {
      const { data: position } = await savePlaybackPosition({ path: { classId }, body });
      return (snapshot) => setPlaybackPosition.applyLocally(snapshot, { position, classItem });
    },
  };

export const activityHandlers = { logWorkout, setFavourite, setPlaybackPosition };
