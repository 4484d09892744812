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

/** Chips that each append a preset's text to a text field of `form`. */
export function PresetChips<Values extends FieldValues>({
  form,
  name,
  presets,
}: PresetChipsProps<Values>): ReactElement {
  const { field } = useController({ control: form.control, name });
  return (
    <Row wrap style={{ rowGap: 0 }}>
      {presets.map(({ label, text }) => (
        <Chip
          key={label}
          icon="add"
          label={label}
          onPress={() => field.onChange(`${field.value} ${text}`.trim())}
        />
      ))}
    </Row>
  );
}
