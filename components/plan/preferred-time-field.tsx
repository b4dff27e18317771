import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup } from '@/components/ui/chip';
import { Column } from '@/components/ui/stack';
import { useLayout } from '@/hooks/use-layout';
import { useServices } from '@/hooks/use-services';

const PRESETS = [
  { name: 'morning', icon: 'partly-sunny-outline', time: '07:00', before: '11:00' },
  { name: 'midday', icon: 'sunny-outline', time: '12:30', before: '16:00' },
  { name: 'evening', icon: 'moon-outline', time: '18:30', before: '24:00' },
] as const;

type Props = { value: string; onChange: (value: string) => void };

export function PreferredTimeField({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { TimePicker } = useServices().pickers;
  const { isNarrow } = useLayout();
  const selectedPreset = PRESETS.find(({ before }) => value < before);
  return (
    <Column gap="gapInline">
      <ChipGroup>
        {PRESETS.map((preset) => (
          <Chip
            key={preset.name}
            role="radio"
            icon={isNarrow ? undefined : preset.icon}
            label={t(`plan.timePresets.${preset.name}`)}
            isSelected={preset === selectedPreset}
            onPress={() => onChange(preset.time)}
          />
        ))}
      </ChipGroup>
      <TimePicker label={t('plan.preferredTime')} value={value} onChange={onChange} />
    </Column>
  );
}
