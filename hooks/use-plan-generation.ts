import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import { useAccount } from '@/hooks/use-account';
import { createPlan } from '@/lib/api/generated';
import { getToday } from '@/lib/dates/date-key';
import type { Answers } from '@/lib/questionnaire/validation';

/** Saves the answers, has the server generate a plan, and loads it. This needs a connection. */
export function usePlanGeneration(): UseMutationResult<void, Error, Answers> {
  const { syncLoop } = useAccount();
  // A retry with the same answers sends the same id, so it creates no second plan.
  const lastRequest = useRef({ answersKey: '', planId: '' });
  return useMutation({
    mutationFn: async (answers: Answers) => {
      const answersKey = JSON.stringify(answers);
      if (answersKey !== lastRequest.current.answersKey) {
        lastRequest.current = { answersKey, planId: randomUUID() };
      }
      syncLoop.queueOperation({ type: 'updateProfile', changes: answers });
      await syncLoop.syncNow();
      await createPlan({ body: { id: lastRequest.current.planId, startDate: getToday() } });
      await syncLoop.syncNow();
    },
  });
}
