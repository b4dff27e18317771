import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';

export const SLOW_NOTICE_DELAY_MS = 3000;

/** Mount this while waiting for the store. It appears once the wait has become noticeable. */
export function SlowStoreNotice(): ReactNode {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), SLOW_NOTICE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return isVisible && <Banner tone="info" icon="time" message={t('billing.slow')} />;
}
