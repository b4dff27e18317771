import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RowGroup } from '@/components/ui/card';
import { ListRow, SwitchRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { simulateReminderTap, useFakeNotifier } from '@/dev/fakeNotifier';

function setPermissionDenied(isDenied: boolean): void {
  useFakeNotifier.setState({ permission: isDenied ? 'denied' : 'granted' });
}

export function NotifierSection(): ReactNode {
  const { permission, calls } = useFakeNotifier();
  const lastCall = calls.findLast(({ method }) => method !== 'requestPermission');
  const summary =
    lastCall?.method === 'schedule' && lastCall.dates.length > 0
      ? `${lastCall.dates.length} scheduled at ${lastCall.time}, from ${lastCall.dates[0]}`
      : 'None scheduled';
  return (
    <View>
      <SectionHeader title="Notifications" />
      <RowGroup>
        <SwitchRow
          title="Deny permission"
          isOn={permission === 'denied'}
          onChange={setPermissionDenied}
        />
        <ListRow title="Tap a reminder" subtitle={summary} onPress={simulateReminderTap} />
      </RowGroup>
    </View>
  );
}
