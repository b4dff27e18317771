import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/stack';
import { useAccount } from '@/hooks/use-account';
import { usePeriodicSync } from '@/hooks/use-periodic-sync';
import { SplitScreen } from '@/tv/components/ui/split-screen';
import { StepList } from '@/tv/components/ui/step-list';
import { TvButton } from '@/tv/components/ui/tv-button';

const PURCHASE_POLL_INTERVAL_MS = 5000;

/** Shown instead of a class until the account has an entitlement. The TV has no billing. */
export function MembershipScreen({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  usePeriodicSync(useAccount().syncLoop, PURCHASE_POLL_INTERVAL_MS);
  return (
    <SplitScreen title={t('tv.membership.title')} onBack={onClose}>
      <StepList
        steps={[t('tv.openOnPhone'), t('tv.membership.goToProfile'), t('tv.membership.wait')]}
      />
      <Row>
        <TvButton label={t('tv.membership.keepBrowsing')} onPress={onClose} />
      </Row>
    </SplitScreen>
  );
}
