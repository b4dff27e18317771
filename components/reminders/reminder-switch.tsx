import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/ui/icon';
import { SwitchRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useFormatter } from '@/hooks/use-formatter';
import { useReminderSetting } from '@/hooks/use-class-reminders';

type Props = { time: string; leading?: ReactNode };

export function ReminderSwitch({ time, leading }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { isEnabled, isBlocked, setEnabled } = useReminderSetting();
  return (
    <View>
      <SwitchRow
        leading={leading ?? <IconTile name="notifications-outline" />}
        title={t('reminders.remindMe')}
        subtitle={t('reminders.schedule', { time: formatTime(time) })}
        isOn={isEnabled}
        onChange={(isOn) => void setEnabled(isOn)}
      />
      {isBlocked && (
        <Text role="alert" variant="bodySmall" color="statusWarningText" style={styles.hint}>
          {t('reminders.permissionHint')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.insetCard, paddingBottom: spacing.gapStack },
});
