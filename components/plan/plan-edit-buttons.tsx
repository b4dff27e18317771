import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/stack';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useEntitlementGuard } from '@/hooks/use-entitlement';

export function PlanEditButtons(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const guardEntitlement = useEntitlementGuard();
  const buttonProps = { variant: 'neutral', size: 'small', style: styles.button } as const;
  return (
    <Row wrap gap="gapInline">
      <Button
        {...buttonProps}
        icon="time-outline"
        label={t('plan.editSchedule')}
        onPress={() => guardEntitlement(() => navigation.navigate('EditSchedule'))}
      />
      <Button
        {...buttonProps}
        icon="add"
        label={t('plan.addProgram')}
        onPress={() => guardEntitlement(() => navigation.navigate('Programs'))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
