import { useState, type ReactElement, type RefCallback } from 'react';
import { useController, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type TextInput as NativeTextInput } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../constants/theme';
import { useIsKeyboardOpen } from '../../hooks/useIsKeyboardOpen';
import { createThemedStyles, useKeyboardAppearance } from '../../hooks/useTheme';
import { FieldCaption } from './FieldCaption';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';

const MAX_HEIGHT_ABOVE_KEYBOARD = 220;

/** The keyboard and autofill settings of each kind of field. */
const KIND_PROPS = {
  text: {},
  name: { autoCapitalize: 'words', autoComplete: 'name', autoCorrect: false },
  email: {
    keyboardType: 'email-address',
    autoCapitalize: 'none',
    autoComplete: 'email',
    autoCorrect: false,
  },
  phone: { keyboardType: 'phone-pad', autoComplete: 'tel' },
  number: { keyboardType: 'number-pad' },
  currentPassword: { autoCapitalize: 'none', autoComplete: 'current-password', autoCorrect: false },
  newPassword: { autoCapitalize: 'none', autoComplete: 'new-password', autoCorrect: false },
} as const;

export interface TextFieldProps extends Omit<TextInputProps, 'error' | 'label' | 'ref'> {
  label: string;
  kind?: keyof typeof KIND_PROPS;
  icon?: IconName;
  error?: string;
  hint?: string;
  /** Shows a counter. Unlike `maxLength`, it never cuts pasted text. */
  characterLimit?: number;
  /** A multiline field of fixed height, whose text scrolls inside it above the keyboard. */
  isLongText?: boolean;
  ref?: RefCallback<NativeTextInput>;
}

/** Place it on a surface (a Card or Sheet), whose colour masks the outline behind the label. */
export function TextField({
  kind = 'text',
  icon,
  error,
  hint,
  characterLimit,
  isLongText,
  ...props
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const keyboardAppearance = useKeyboardAppearance();
  const halfWindowHeight = useWindowDimensions().height / 2;
  const longTextHeight = useIsKeyboardOpen() ? MAX_HEIGHT_ABOVE_KEYBOARD : halfWindowHeight;
  const [isRevealed, setIsRevealed] = useState(false);
  const isPassword = kind === 'currentPassword' || kind === 'newPassword';

  return (
    <View>
      <TextInput
        mode="outlined"
        keyboardAppearance={keyboardAppearance}
        aria-label={props.label}
        accessibilityHint={error ?? hint}
        error={Boolean(error)}
        multiline={isLongText}
        secureTextEntry={isPassword && !isRevealed}
        outlineStyle={styles.outline}
        contentStyle={[
          props.multiline && styles.multiline,
          isLongText && { height: longTextHeight },
          isPassword && styles.password,
        ]}
        left={icon && <TextInput.Icon icon={icon} size={20} aria-hidden tabIndex={-1} />}
        {...KIND_PROPS[kind]}
        {...props}

        style={[styles.input, props.style]}
      />
      {isPassword && (
        <View style={styles.toggle}>
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        </View>
      )}
      <FieldCaption
        fieldLabel={props.label}
        error={error}
        hint={hint}
        counter={
          characterLimit ? { count: props.value?.length ?? 0, limit: characterLimit } : undefined
        }
      />
    </View>
  );
}

interface FormTextFieldProps<Values extends FieldValues> extends TextFieldProps {
  form: UseFormReturn<Values>;
  name: Path<Values>;
  /** The field that the keyboard's Next key moves to. */
  nextField?: Path<Values>;
}

export function FormTextField<Values extends FieldValues>({
  form,
  name,
  nextField,
  ...props
}: FormTextFieldProps<Values>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name });
  const nextKeyProps: Partial<TextFieldProps> = nextField
    ? {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => form.setFocus(nextField),
      }
    : {};
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...nextKeyProps}
      {...props}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: { backgroundColor: colors.surface },
  outline: { borderRadius: RADII.field },
  multiline: { minHeight: 132, maxHeight: MAX_HEIGHT_ABOVE_KEYBOARD },

  password: { marginRight: MIN_TOUCH_SIZE - SPACING.md },
  // Paper's own trailing button is smaller than the minimum target.
  toggle: { position: 'absolute', top: 7, right: SPACING.xs },
}));
