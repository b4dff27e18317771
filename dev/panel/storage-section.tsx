import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SectionHeader } from '@/components/ui/section-header';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useFreeSpaceOverride } from '@/dev/download-storage';
import { BYTES_PER_MB } from '@/lib/downloads/sizes';

const FREE_SPACE_OPTIONS = [
  { label: 'Default', value: null },
  { label: '300 MB', value: 300 * BYTES_PER_MB },
  { label: '150 MB', value: 150 * BYTES_PER_MB },
];

export function StorageSection(): ReactNode {
  const selectedBytes = useFreeSpaceOverride((override) => override.freeBytes);
  return (
    <View>
      <SectionHeader title="Free space" detail="Downloads leave 200 MB free" />
      <SegmentedControl
        options={FREE_SPACE_OPTIONS}
        value={selectedBytes}
        onChange={(freeBytes) => useFreeSpaceOverride.setState({ freeBytes })}
      />
    </View>
  );
}
