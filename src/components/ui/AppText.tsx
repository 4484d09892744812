import { Children, type ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { FONTS, TEXT_VARIANTS, type ColorName, type TextVariant } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { detectLanguage } from '../../utils/detectLanguage';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

/** A larger heading does not fit a word such as "misappropriation" on a 320 dp screen. */
const MAX_HEADING_FONT_SIZE = 32;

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

function getMaxFontScale(variant: TextVariant): number {
  const { fontFamily, fontSize } = TEXT_VARIANTS[variant];
  return fontFamily === FONTS.heavy ? MAX_HEADING_FONT_SIZE / fontSize : 2;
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
    (child) => typeof child === 'string' && detectLanguage(child) === 'hi',
  );
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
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
