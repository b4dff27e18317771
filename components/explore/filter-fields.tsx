import type { ReactNode } from 'react';

import { Chip, ChipGroup } from '@/components/ui/chip';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useLayout } from '@/hooks/use-layout';
import { toggleItem } from '@/lib/collections';

function FilterGroup({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Column role="group" aria-label={title} gap="gapTight">
      <Text role="heading" variant="overline" color="textSubtle">
        {title}
      </Text>
      {children}
    </Column>
  );
}

type Props<Value> = {
  title: string;
  values: readonly Value[];
  selected: Value[];
  getLabel: (value: Value) => string;
  onChange: (selected: Value[]) => void;
};

export function MultipleChoiceFilter<Value extends string | number>(
  props: Props<Value> & { renderIcon?: (value: Value, isSelected: boolean) => ReactNode },
): ReactNode {
  const { title, values, selected, getLabel, renderIcon, onChange } = props;
  return (
    <FilterGroup title={title}>
      <ChipGroup>
        {values.map((value) => (
          <Chip
            key={value}
            label={getLabel(value)}
            leading={renderIcon?.(value, selected.includes(value))}
            isSelected={selected.includes(value)}
            onPress={() => onChange(toggleItem(selected, value))}
          />
        ))}
      </ChipGroup>
    </FilterGroup>
  );
}

/** Selects one value or none. It uses chips where the segments would not fit on one line. */
export function SingleChoiceFilter<Value>(props: Props<Value> & { anyLabel: string }): ReactNode {
  const { title, values, selected, anyLabel, getLabel, onChange } = props;
  const { isNarrow } = useLayout();
  const options = [
    { value: undefined, label: anyLabel },
    ...values.map((value) => ({ value, label: getLabel(value) })),
  ];
  const selectValue = (value: Value | undefined): void => onChange(value ? [value] : []);
  return (
    <FilterGroup title={title}>
      {isNarrow ? (
        <ChipGroup>
          {options.map(({ value, label }) => (
            <Chip
              key={label}
              role="radio"
              label={label}
              isSelected={value === selected[0]}
              onPress={() => selectValue(value)}
            />
          ))}
        </ChipGroup>
      ) : (
        <SegmentedControl options={options} value={selected[0]} onChange={selectValue} />
      )}
    </FilterGroup>
  );
}
