import type { ReactNode } from 'react';

import { IconTile, type IconName } from '@/components/ui/icon';
import { OptionCard } from '@/components/ui/option-card';
import { SelectionIndicator } from '@/components/ui/selection-indicator';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';

type Props<Value> = {
  choices: { value: Value; icon: IconName; title: string; description: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
};

export function ChoiceList<Value>({ choices, value, onChange }: Props<Value>): ReactNode {
  return (
    <Column role="radiogroup" gap="gapStack">
      {choices.map((choice) => (
        <OptionCard
          key={choice.title}
          isSelected={choice.value === value}
          onPress={() => onChange(choice.value)}
        >
          <IconTile name={choice.icon} />
          <Column flex gap="gapLine">
            <Text variant="label">{choice.title}</Text>
            <Text variant="bodySmall" color="textSubtle">
              {choice.description}
            </Text>
          </Column>
          <SelectionIndicator shape="radio" isSelected={choice.value === value} />
        </OptionCard>
      ))}
    </Column>
  );
}
