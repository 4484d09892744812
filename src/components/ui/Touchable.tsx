import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { recordTap } from '../../stores/lastTapStore';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** The name that a screen reader speaks. */
  label: string;
  /** Exempts a control that people tap quickly on purpose from DoubleTapGuard. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a label, the minimum target size and a pressed state. */
export function Touchable({
  label,
  role = 'button',
  isRepeatable = false,
  onPress,
  style,
  ...props
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={label}
      {...props}
      onPress={(event) => {
        if (!isRepeatable) recordTap(event);
        onPress?.(event);
      }}
      style={({ pressed }) => [
        styles.target,
        props.disabled && styles.disabled,
        style,
        pressed && styles.pressed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.5 },
});
