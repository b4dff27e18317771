import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PairingCode } from '@/tv/components/pairing/pairing-code';
import { SplitScreen } from '@/tv/components/ui/split-screen';
import { StepList } from '@/tv/components/ui/step-list';
import { startPairingLoop, type PairingStatus } from '@/tv/lib/pairing-loop';
import { exitApp, getTvName } from '@/tv/lib/platform';

export function PairingScreen({ apiUrl }: { apiUrl: string }): ReactNode {
  const { t } = useTranslation();
  const [status, setStatus] = useState<PairingStatus>({ pairing: null, error: null });

  useEffect(() => {
    const deviceName = getTvName(navigator.userAgent);
    return startPairingLoop({ apiUrl, deviceName, onChange: setStatus });
  }, [apiUrl]);

  return (
    <SplitScreen title={t('tv.pairing.title')} onBack={exitApp}>
      <StepList
        steps={[t('tv.openOnPhone'), t('tv.pairing.goToProfile'), t('tv.pairing.enterCode')]}
      />
      <PairingCode {...status} />
    </SplitScreen>
  );
}
