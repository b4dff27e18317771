import { useTranslation } from 'react-i18next';

import { useMemberData } from '@/hooks/use-account';
import { useFormatter } from '@/hooks/use-formatter';
import type { Entitlement } from '@/lib/api/generated';
import { isEntitled } from '@/lib/billing/access';
import { getMembershipState, type MembershipState } from '@/lib/billing/membership';
import { formatDateKey } from '@/lib/dates/date-key';

type Membership = {
  entitlement: Entitlement;
  state: MembershipState;
  title: string;
  /** One line with the status and its date. */
  summary: string;
  /** What happens next, and what the user can do about it. */
  explanation: string;
  /** The store of the subscription, as it is named inside a sentence. */
  storeName: string;
};

export function useMembership(): Membership {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const entitlement = useMemberData((data) => data.entitlement);
  const { term, expiresAt, store } = entitlement;
  const state = getMembershipState(entitlement);
  const date = expiresAt ? formatDate(formatDateKey(new Date(expiresAt)), 'dayMonthYear') : '';
  const storeName = store ? t(`billing.stores.${store}`) : '';
  return {
    entitlement,
    state,
    title:
      term && isEntitled(entitlement) ? t(`billing.memberships.${term}`) : t('billing.freeAccount'),
    summary: t(`billing.summaries.${state}`, { date }),
    explanation: t(`billing.explanations.${state}`, { date, store: storeName }),
    storeName,
  };
}
