import Color from 'color';
import { AVATAR_COLORS, DARK_THEME, HEADER_GRADIENT, LIGHT_THEME } from '../src/constants/theme';

const TEXT_CONTRAST = 4.5;
const CONTROL_CONTRAST = 3;

function getContrast(foreground: string, background: string) {
  return Color(foreground).contrast(Color(background));
}

describe.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('the %s theme', (_name, { colors, tones }) => {
  const textNames = ['text', 'textSecondary', 'primary', 'success', 'error'] as const;
  const backgroundNames = ['background', 'surface', 'inset', 'primaryTint'] as const;

  test.each([
    ...textNames.flatMap((text) =>
      backgroundNames.map((background) => [text, background] as const),
    ),
    ['onPrimary', 'primary'],
    ['onAccent', 'accent'],
    ['onError', 'error'],
    ['text', 'highlight'],
    ['onHeader', 'snackbar'],
    ['snackbarAction', 'snackbar'],
  ] as const)('%s on %s meets WCAG AA', (text, background) => {
    expect(getContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(TEXT_CONTRAST);
  });

  test.each(Object.entries(tones))('the %s tone meets WCAG AA', (_tone, { text, tint }) => {
    expect(getContrast(text, tint)).toBeGreaterThanOrEqual(TEXT_CONTRAST);
  });

  test.each(HEADER_GRADIENT)('secondary header text on %s meets WCAG AA', (background) => {
    expect(getContrast(colors.onHeaderSecondary, background)).toBeGreaterThanOrEqual(TEXT_CONTRAST);
  });

  test("a field's outline meets WCAG AA", () => {
    expect(getContrast(colors.outline, colors.surface)).toBeGreaterThanOrEqual(CONTROL_CONTRAST);
  });
});

test.each(AVATAR_COLORS)('initials in $text on $tint meet WCAG AA', ({ text, tint }) => {
  expect(getContrast(text, tint)).toBeGreaterThanOrEqual(TEXT_CONTRAST);
});
