import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ClassRow } from '@/components/classes/class-row';
import { ClassTags } from '@/components/explore/class-tags';
import { EquipmentRow } from '@/components/explore/equipment-row';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useFormatter } from '@/hooks/use-formatter';
import type { SessionWithClass } from '@/hooks/use-plan';
import { usePlanEditor } from '@/hooks/use-plan-editor';
import type { ClassItem } from '@/lib/api/generated';
import { showToast } from '@/lib/feedback/toast';

type Props = { session: SessionWithClass; replacement: ClassItem; onClose: () => void };

/** Describes `replacement`. Confirming swaps it into `session` and closes the picker. */
export function SwapSheet({ session, replacement, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const editPlan = usePlanEditor();
  const date = useFormatter().formatDate(session.scheduledDate, 'full');

  function swapClass(): void {
    onClose();
    if (editPlan({ kind: 'swap', sessionId: session.id, classId: replacement.id }, [replacement])) {
      showToast(t('explore.picker.swapped', { title: replacement.title, date }));
      navigation.goBack();
    }
  }

  return (
    <Sheet
      title={t('plan.actions.swap')}
      onClose={onClose}
      footer={
        <Button icon="swap-horizontal" label={t('explore.picker.confirm')} onPress={swapClass} />
      }
    >
      <ClassRow classItem={replacement} style={styles.classRow}>
        <Text variant="bodySmall" color="textSubtle">
          {replacement.coachName}
        </Text>
      </ClassRow>
      <ClassTags classItem={replacement} />
      <Card>
        <EquipmentRow equipment={replacement.equipment} />
      </Card>
      <Text>{t('explore.picker.explanation', { title: session.classItem.title, date })}</Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({ classRow: { padding: 0 } });
