import type { ReactElement } from 'react';
import {
  useController,
  type FieldPathByValue,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';

import { Chip } from './Chip';
import { Row } from './Stack';

interface PresetChipsProps<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  name: FieldPathByValue<Values, string>;
  presets: { label: string; text: string }[];
}

function toggleText(value: string, text: string): string {
  const parts = value.includes(text) ? value.split(text) : [value, text];
  return parts
    .map((part) => part.trim())
    .join(' ')
    .trim();
}

/** Chips that each append a preset's text to a text field of `form`, or remove it again. */
export function PresetChips<Values extends FieldValues>({
  form,
  name,
  presets,
}: PresetChipsProps<Values>): ReactElement {
  const { field } = useController({ control: form.control, name });
  const value: string = field.value;
  return (
    <Row wrap style={{ rowGap: 0 }}>
      {presets.map(({ label, text }) => (
        <Chip
          key={label}
          role="checkbox"
          isSelected={value.includes(text)}
          icon={value.includes(text) ? 'checkmark' : 'add'}
          label={label}
          onPress={() => field.onChange(toggleText(value, text))}
        />
      ))}
    </Row>
  );
}
