import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/text';
import { useFirstName } from '@/hooks/use-first-name';
import { useCurrentHour } from '@/hooks/use-today';

function getDayPeriod(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour >= 18 || hour < 4) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

export function Greeting({ isNewUser }: { isNewUser: boolean }): ReactNode {
  const { t } = useTranslation();
  const name = useFirstName();
  const period = getDayPeriod(useCurrentHour());
  const greeting = t(`board.greetings.${isNewUser ? 'welcome' : period}`);
  return (
    <Text role="heading" variant="headline" numberOfLines={2}>
      {name ? t('board.greetingWithName', { greeting, name }) : greeting}
    </Text>
  );
}
