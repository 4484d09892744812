import { Children, type ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { FONTS, TEXT_VARIANTS, type ColorName, type TextVariant } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

const DEVANAGARI_PATTERN = /[\u0900-\u097F]/;

const SYSTEM_FONT_WEIGHTS = {
  [FONTS.regular]: '400',
  [FONTS.serif]: '400',
  [FONTS.semibold]: '600',
  [FONTS.heavy]: '700',
} as const;

/** The bundled fonts have no Devanagari, whose vowel signs also need taller lines. */
function getDevanagariStyle(variant: TextVariant): TextStyle {
  const { fontFamily, fontSize, lineHeight } = TEXT_VARIANTS[variant];
  return {
    fontSize,
    fontWeight: SYSTEM_FONT_WEIGHTS[fontFamily],
    lineHeight: Math.max(lineHeight, Math.round(fontSize * 1.55)),
  };
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...props
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const hasDevanagari = Children.toArray(props.children).some(
    (child) => typeof child === 'string' && DEVANAGARI_PATTERN.test(child),
  );
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        hasDevanagari ? getDevanagariStyle(variant) : TEXT_VARIANTS[variant],
        { color: colors[color], flexShrink: 1 },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
