import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { StyleSheet, type ViewStyle } from 'react-native';

type HostElement = typeof screen.root;

const MIN_TARGET_SIZE = 48;

const REQUIRED_STATE_BY_ROLE: Record<string, string> = {
  checkbox: 'checked',
  radio: 'checked',
  switch: 'checked',
  togglebutton: 'checked',
  tab: 'selected',
};

function isHostElement(element: HostElement): boolean {
  return typeof element.type === 'string';
}

function isTextInput(element: HostElement): boolean {
  return String(element.type) === 'TextInput';
}

function isText(element: HostElement): boolean {
  return String(element.type) === 'Text';
}

function isNativeSwitch(element: HostElement): boolean {
  return String(element.type).endsWith('Switch');
}

function isControl(element: HostElement): boolean {
  if (!isHostElement(element) || element.props.accessible === false) return false;
  // Pressable and the touchables give their host view an onClick handler.
  const isPressable = Boolean(element.props.onClick ?? element.props.onPress);
  return (
    (isPressable || isTextInput(element) || isNativeSwitch(element)) &&
    !isHiddenFromAccessibility(element)
  );
}

function listHostChildren(element: HostElement): HostElement[] {
  return element.children.flatMap((child: HostElement | string) => {
    if (typeof child === 'string') return [];
    return isHostElement(child) ? [child] : listHostChildren(child);
  });
}

function getTextContent(node: HostElement | string): string {
  return typeof node === 'string' ? node : node.children.map(getTextContent).join('');
}

function getLabel(element: HostElement): string {
  const label =
    element.props['aria-label'] ?? element.props.accessibilityLabel ?? getTextContent(element);
  // An icon font's glyphs are private-use characters, which a screen reader does not speak.
  return label.replace(/\p{Private_Use}/gu, '').trim();
}

function toNumber(value: unknown): number {
  return typeof value === 'number' ? value : 0;
}

function sumVerticalSpacing(style: ViewStyle, kind: 'padding' | 'margin'): number {
  const fallback = style[`${kind}Vertical`] ?? style[kind];
  return toNumber(style[`${kind}Top`] ?? fallback) + toNumber(style[`${kind}Bottom`] ?? fallback);
}

function getStyle(element: HostElement) {
  return StyleSheet.flatten(element.props.style) ?? {};
}

/** Jest runs no layout, so this derives a lower bound from styles, with one line for each text. */
function getMinHeight(element: HostElement): number {
  const style = getStyle(element);
  if (typeof style.height === 'number') return Math.max(style.height, toNumber(style.minHeight));

  const childHeights = listHostChildren(element)
    .filter((child) => getStyle(child).position !== 'absolute')
    .map((child) => getMinHeight(child) + sumVerticalSpacing(getStyle(child), 'margin'));
  let contentHeight = Math.max(0, ...childHeights);
  if (isText(element) || isTextInput(element)) {
    contentHeight = toNumber(style.lineHeight ?? style.fontSize);
  } else if (style.flexDirection !== 'row' && childHeights.length > 0) {
    contentHeight = childHeights.reduce(
      (total, height) => total + toNumber(style.rowGap ?? style.gap) + height,
    );
  }
  const edgeHeight = sumVerticalSpacing(style, 'padding') + 2 * toNumber(style.borderWidth);
  return Math.max(toNumber(style.minHeight), contentHeight + edgeHeight);
}

function sumHitSlop({ props: { hitSlop } }: HostElement, sides: string[]): number {
  return sides.reduce((total, side) => total + toNumber(hitSlop?.[side] ?? hitSlop), 0);
}

function listSizeProblems(element: HostElement): string[] {
  const style = getStyle(element);
  const fillsParent = style.position === 'absolute' && style.top === 0 && style.bottom === 0;
  // WCAG 2.5.8 exempts links in a sentence and controls that the platform sizes.
  if (isText(element) || isNativeSwitch(element) || fillsParent) return [];

  const sizes = {
    height: getMinHeight(element) + sumHitSlop(element, ['top', 'bottom']),
    // A width that is not fixed depends on text and on the parent.
    width: (toNumber(style.width) || Infinity) + sumHitSlop(element, ['left', 'right']),
  };
  return Object.entries(sizes)
    .filter(([, size]) => size < MIN_TARGET_SIZE)
    .map(([dimension, size]) => `target ${dimension} is ${size} dp, under ${MIN_TARGET_SIZE}`);
}

function listProblems(element: HostElement): string[] {
  const { props } = element;
  const role: string | undefined = props.role ?? props.accessibilityRole;
  const stateName = REQUIRED_STATE_BY_ROLE[role ?? ''];
  const problems = listSizeProblems(element);

  if (!getLabel(element)) problems.push('no label');
  // The platform supplies the role and state of its own controls.
  if (!isTextInput(element) && !isNativeSwitch(element)) {
    if (!role) problems.push('no role');
    if (
      stateName &&
      (props[`aria-${stateName}`] ?? props.accessibilityState?.[stateName]) === undefined
    ) {
      problems.push(`no "${stateName}" state`);
    }
  }
  return problems.map((problem) => `${role ?? element.type} "${getLabel(element)}": ${problem}`);
}

/** A phone neither shows nor speaks a string outside <Text>. The test renderer accepts it. */
function listBareStrings(element: HostElement, hostParent = element): string[] {
  const parent = typeof element.type === 'string' ? element : hostParent;
  return element.children.flatMap((child) => {
    if (typeof child !== 'string') return listBareStrings(child, parent);
    return isText(parent) ? [] : `"${child}" is outside <Text>`;
  });
}

/** Returns a line for each missing role, label or state, target under 48 dp and bare string. */
export function listAccessibilityProblems(): string[] {
  const controls = screen.UNSAFE_root.findAll(isControl);
  if (controls.length === 0) return ['the screen has no control'];
  return [...controls.flatMap(listProblems), ...listBareStrings(screen.UNSAFE_root)];
}

export function expectAccessibleControls(): void {
  expect(listAccessibilityProblems()).toEqual([]);
}
