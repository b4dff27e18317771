import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useEntitlementGuard } from '@/hooks/use-entitlement';
import { usePlan } from '@/hooks/use-plan';
import { requestConfirmation } from '@/lib/feedback/confirmation';

/**
 * Returns a function that runs `action` for a member with an active plan. It opens the Paywall
 * for a visitor, and offers the questionnaire to a member without such a plan.
 */
export function useActivePlanGuard(): (action: () => void) => void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const guardEntitlement = useEntitlementGuard();
  const hasActivePlan = usePlan()?.status === 'active';

  async function offerQuestionnaire(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('explore.planRequired.title'),
      message: t('explore.planRequired.message'),
      confirmLabel: t('plan.newPlan.none.action'),
    });
    if (isConfirmed) navigation.navigate('Questionnaire');
  }

  return (action) => guardEntitlement(hasActivePlan ? action : offerQuestionnaire);
}
