import type { ClassItem, Entitlement, Plan, PlannedSession, Snapshot } from '@/lib/api/generated';
import { addDaysToKey } from '@/lib/dates/date-key';

export function buildClass(overrides: Partial<ClassItem> = {}): ClassItem {
  return {
    id: 1,
    title: 'Deep Core Pilates',
    disciplineId: 'pilates',
    coachId: 1,
    coachName: 'Amara Okafor',
    durationMin: 30,
    intensity: 2,
    level: 'intermediate',
    equipment: ['mat'],
    place: 'home',
    sizeMb: 100,
    publishedAt: '2026-01-01T00:00:00Z',
    coverUrl: 'https://api.test/cover.webp',
    thumbnailUrl: 'https://api.test/thumbnail.webp',
    ...overrides,
  };
}

export function buildSession(
  id: string,
  scheduledDate: string,
  overrides: Partial<PlannedSession> = {},
): PlannedSession {
  return {
    id,
    scheduledDate,
    classId: 1,
    time: '18:30',
    status: 'pending',
    origin: 'generated',
    ...overrides,
  };
}

/** By default a Monday, Wednesday and Friday plan that starts on Monday 2027-01-04. */
export function buildPlan(sessions: PlannedSession[], overrides: Partial<Plan> = {}): Plan {
  const startDate = overrides.startDate ?? '2027-01-04';
  return {
    id: 'plan',
    startDate,
    endDate: addDaysToKey(startDate, 56),
    status: 'active',
    trainingDays: [1, 3, 5],
    preferredTime: '18:30',
    revision: 1,
    appliedOperationIds: [],
    sessions,
    ...overrides,
  };
}

export function buildEntitlement(overrides: Partial<Entitlement> = {}): Entitlement {
  return {
    status: 'active',
    term: 'quarterly',
    expiresAt: '2099-03-31T12:00:00Z',
    willRenew: true,
    store: 'apple',
    ...overrides,
  };
}

export function buildSnapshot(overrides: Partial<Snapshot> = {}): Snapshot {
  return {
    serverDate: '2027-01-11',
    profile: {
      id: 'hannah',
      email: 'hannah@example.com',
      displayName: 'Hannah Reid',
      goal: 'getStronger',
      level: 'intermediate',
      disciplines: ['pilates'],
      place: 'home',
      trainingDays: [1, 3, 5],
      preferredTime: '18:30',
      waterGoalMl: 2000,
      householdSize: 1,
      disclaimerAcceptedAt: '2026-01-01T00:00:00Z',
    },
    entitlement: buildEntitlement(),
    plan: null,
    favourites: [],
    playbackPositions: [],
    workoutLogs: [],
    hydration: [],
    mood: [],
    shoppingItems: [],
    history: { coaches: [], latestStreak: null },
    classes: [buildClass()],
    ...overrides,
  };
}
