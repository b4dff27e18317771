import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { RowGroup } from '@/components/ui/card';
import { Chip, ChipGroup } from '@/components/ui/chip';
import { ListRow, SwitchRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { Column } from '@/components/ui/stack';
import {
  approvePendingPurchase,
  fakeBilling,
  useFakeStore,
  type StoreFault,
} from '@/dev/fakeBilling';
import type { EntitlementStatus } from '@/lib/api/generated';
import type { Account } from '@/lib/auth/session';
import { showError } from '@/lib/feedback/toast';

const STATUS_OPTIONS: { value: EntitlementStatus; label: string }[] = [
  { value: 'trial', label: 'Trial' },
  { value: 'active', label: 'Active' },
  { value: 'grace', label: 'Grace' },
  { value: 'expired', label: 'Expired' },
  { value: 'none', label: 'None' },
];

const FAULT_OPTIONS: { value: StoreFault; label: string }[] = [
  { value: 'none', label: 'Working' },
  { value: 'cancel', label: 'Cancelled purchase' },
  { value: 'pending', label: 'Pending purchase' },
  { value: 'outage', label: 'Outage' },
  { value: 'slow', label: 'Slow reply' },
];

export function BillingSection({ account }: { account: Account }): ReactNode {
  const status = useStore(account.memberStore, (state) => state.snapshot?.entitlement.status);
  const { fault, hasRestorablePurchase, unfinishedTransaction } = useFakeStore();
  return (
    <View>
      <SectionHeader title="Entitlement" />
      <ChipGroup>
        {STATUS_OPTIONS.map(({ value, label }) => (
          <Chip
            key={value}
            role="radio"
            label={label}
            isSelected={value === status}
            onPress={() => void fakeBilling.setEntitlementStatus(value).catch(showError)}
          />
        ))}
      </ChipGroup>
      <SectionHeader title="Store" />
      <Column gap="gapInline">
        <ChipGroup>
          {FAULT_OPTIONS.map(({ value, label }) => (
            <Chip
              key={value}
              role="radio"
              label={label}
              isSelected={value === fault}
              onPress={() => useFakeStore.setState({ fault: value })}
            />
          ))}
        </ChipGroup>
        <RowGroup>
          <SwitchRow
            title="Has a purchase to restore"
            isOn={hasRestorablePurchase}
            onChange={(isOn) => useFakeStore.setState({ hasRestorablePurchase: isOn })}
          />
          {unfinishedTransaction?.isPaid === false && (
            <ListRow
              title="Approve the pending purchase"
              subtitle={unfinishedTransaction.productId}
              onPress={approvePendingPurchase}
            />
          )}
        </RowGroup>
      </Column>
    </View>
  );
}
