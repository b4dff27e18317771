import { saveHydration, saveMood, type HydrationEntry, type MoodEntry } from '@/lib/api/generated';
import { upsertItem } from '@/lib/collections';
import type { OperationHandler } from '@/lib/sync/operation-handler';

const setHydration: OperationHandler<{ entry: HydrationEntry }> = {
  getReplacementKey: ({ entry }) => entry.date,
  applyLocally: (snapshot, { entry }) => ({
    ...snapshot,
    hydration: upsertItem(snapshot.hydration, entry, 'date'),
  }),
  sendToServer: async ({ entry: { date, ...body } }) => {
    const { data: entry } = await saveHydration({ path: { date }, body });
    return (snapshot) => setHydration.applyLocally(snapshot, { entry });
  },
};

const setMood: OperationHandler<{ entry: MoodEntry }> = {
  getReplacementKey: ({ entry }) => entry.date,
  applyLocally: (snapshot, { entry }) => ({
    ...snapshot,
    mood: upsertItem(snapshot.mood, entry, 'date'),
  }),
  sendToServer: async ({ entry: { date, ...body } }) => {
    const { data: entry } = await saveMood({ path: { date }, body });
    return (snapshot) => setMood.applyLocally(snapshot, { entry });
  },
};

export const wellbeingHandlers = { setHydration, setMood };
