import { useQuery } from '@tanstack/react-query';
import { secondsInMinute } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';

import { useClassesById, useMemberData } from '@/hooks/use-account';
import { useFavouriteClasses } from '@/hooks/use-favourite-classes';
import { useFormatter } from '@/hooks/use-formatter';
import { usePlan, usePlanSessions, type SessionWithClass } from '@/hooks/use-plan';
import { MIN_RESUME_SECONDS } from '@/hooks/use-resume-position';
import { useToday } from '@/hooks/use-today';
import type { ClassItem } from '@/lib/api/generated';
import { listClassesOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { getPlanProgress, getPlanWeekIndex } from '@/lib/plan/progress';

const NEW_CLASS_COUNT = 12;

type ClassEntry = {
  key: string;
  classItem: ClassItem;
  /** The line above the title while the card has the focus. */
  overline: string;
  /** Shown after the discipline on the card. */
  details?: string[];
  sessionId?: string;
  /** If true, the OK key opens the player instead of the class's details. */
  isPlayable?: boolean;
  isDone?: boolean;
};

/** The empty state of the plan's row. */
type NoticeEntry = { key: string; title: string; message: string };

export type BoardEntry = ClassEntry | NoticeEntry;

export type BoardRow = { key: string; title: string; note?: string; entries: BoardEntry[] };

function usePlanRow(): BoardRow {
  const { t } = useTranslation();
  const { formatDateLabel, formatTime } = useFormatter();
  const plan = usePlan();
  const today = useToday();
  const sessions = usePlanSessions().filter(
    ({ status, scheduledDate }) =>
      status === 'pending' || (status === 'done' && scheduledDate === today),
  );
  const row = { key: 'plan', title: t('tv.board.plan') };

  if (!plan || sessions.length === 0) {
    const state = plan ? 'completed' : 'none';
    const title = t(`plan.newPlan.${state}.title`);
    return { ...row, entries: [{ key: state, title, message: t(`tv.board.newPlan.${state}`) }] };
  }

  const { doneCount, sessionCount, weekCount } = getPlanProgress(plan, today);
  const todaysSessions = sessions.filter(({ scheduledDate }) => scheduledDate === today);
  const isDayDone = todaysSessions.every(({ status }) => status === 'done');

  const createEntry = (session: SessionWithClass): ClassEntry => {
    const { id, classItem, scheduledDate } = session;
    if (session.status === 'done') {
      const overline = t(isDayDone ? 'board.doneForToday' : 'plan.statuses.done');
      return { key: id, classItem, overline, details: [t('plan.statuses.done')], isDone: true };
    }
    const day =
      scheduledDate === today ? t('common.today') : formatDateLabel(scheduledDate, 'short');
    const overline = [
      t('board.dayAndTime', { day, time: formatTime(session.time) }),
      t('plan.weekOf', {
        weekNumber: getPlanWeekIndex(plan.startDate, scheduledDate) + 1,
        weekCount,
      }),
    ].join(' · ');
    return { key: id, classItem, overline, details: [day], sessionId: id, isPlayable: true };
  };

  const progress = `${doneCount} ${t('plan.ofClassesDone', { count: sessionCount })}`;
  const note = todaysSessions.length > 0 ? progress : `${t('tv.board.restDay')} · ${progress}`;
  return { ...row, note, entries: sessions.map(createEntry) };
}

function useContinueWatchingRow(): BoardRow {
  const { t } = useTranslation();
  const classesById = useClassesById();
  const positions = useMemberData((data) => data.playbackPositions);
  const title = t('tv.board.continueWatching');
  const entries = positions.flatMap(({ classId, positionSeconds }) => {
    const classItem = classesById.get(classId);
    if (!classItem || positionSeconds < MIN_RESUME_SECONDS) return [];
    const remainingMinutes = Math.ceil(classItem.durationMin - positionSeconds / secondsInMinute);
    const details = [t('tv.board.minutesLeft', { count: Math.max(1, remainingMinutes) })];
    return [{ key: String(classId), classItem, overline: title, details, isPlayable: true }];
  });
  return { key: 'continueWatching', title, entries };
}

function createClassRow(key: string, title: string, classes: ClassItem[]): BoardRow {
  const entries = classes.map((classItem) => ({
    key: String(classItem.id),
    classItem,
    overline: title,
  }));
  return { key, title, entries };
}

/** Returns the Board's rows that have entries. The plan's row always has one. */
export function useBoardRows(): BoardRow[] {
  const { t } = useTranslation();
  const planRow = usePlanRow();
  const continueWatchingRow = useContinueWatchingRow();
  const favouriteClasses = useFavouriteClasses();
  const newClasses = useQuery(listClassesOptions({ query: { limit: NEW_CLASS_COUNT } }));
  return [
    planRow,
    continueWatchingRow,
    createClassRow('favourites', t('explore.favourites.title'), favouriteClasses),
    createClassRow('newClasses', t('tv.board.newClasses'), newClasses.data?.items ?? []),
  ].filter(({ entries }) => entries.length > 0);
}
