import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { FieldCaption } from './FieldCaption';
import { Icon } from './Icon';
import { OptionSheet, type OptionSheetProps } from './OptionSheet';
import { Column, Row } from './Stack';
import { Touchable } from './Touchable';

interface PickerFieldProps {
  label: string;
  /** Empty when nothing is chosen. */
  valueText: string;
  onPress: () => void;
  error?: string;
  hint?: string;
}

/** Looks like a text field and opens a picker. */
export function PickerField({
  label,
  valueText,
  onPress,
  error,
  hint,
}: PickerFieldProps): ReactElement {
  const styles = useStyles();
  const labelColor = error ? 'error' : 'textSecondary';
  return (
    <View>
      <Touchable
        label={valueText ? `${label}: ${valueText}` : label}
        accessibilityHint={error ?? hint}
        onPress={onPress}
        style={[styles.field, Boolean(error) && styles.invalid]}
      >
        <Row>
          <Column fill>
            <AppText color={valueText ? 'text' : labelColor} style={styles.value}>
              {valueText || label}
            </AppText>
          </Column>
          <Icon name="chevron-down" size={18} />
        </Row>
        {valueText ? (
          <AppText
            variant="caption"
            color={labelColor}
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={styles.floatingLabel}
          >
            {label}
          </AppText>
        ) : null}
      </Touchable>
      <FieldCaption fieldLabel={label} error={error} hint={hint} />
    </View>
  );
}

type SelectFieldProps<Id extends string> = Omit<PickerFieldProps, 'valueText' | 'onPress'> &
  Omit<OptionSheetProps<Id>, 'title' | 'onClose'>;

/** Chooses one option, or up to `maxCount`, in a sheet. */
export function SelectField<Id extends string>({
  label,
  error,
  hint,
  ...sheetProps
}: SelectFieldProps<Id>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const valueText = sheetProps.selectedIds
    .map((id) => sheetProps.options.find((option) => option.id === id)?.label)
    .join(', ');
  return (
    <>
      <PickerField
        label={label}
        valueText={valueText}
        error={error}
        hint={hint}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet {...sheetProps} title={label} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    minHeight: 52,
    marginTop: 6,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  invalid: { borderWidth: 2, borderColor: colors.error },
  value: { fontSize: 16 },
  floatingLabel: {
    position: 'absolute',
    top: -10,
    left: 10,
    paddingHorizontal: 6,
    fontSize: 12,
    backgroundColor: colors.surface,
  },
}));
