import type { ReactElement } from 'react';

import { Chip, ChipBar } from './Chip';

interface ChoiceBarProps<Value> {
  options: readonly Value[];
  value: Value;
  getLabel: (option: Value) => string;
  onChange: (option: Value) => void;
}

/** A bar of chips that filters a list by one of `options`. */
export function ChoiceBar<Value extends string | undefined>({
  options,
  value,
  getLabel,
  onChange,
}: ChoiceBarProps<Value>): ReactElement {
  return (
    <ChipBar>
      {options.map((option) => (
        <Chip
          key={String(option)}
          role="radio"
          label={getLabel(option)}
          isSelected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </ChipBar>
  );
}
