import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { SPACING, type Tone } from '../../constants/theme';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { getServices } from '../../services/registry';
import { AppText } from './AppText';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column, Row } from './Stack';
import { Touchable } from './Touchable';

interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** With large text, `leading` and `trailing` move above the text. `indicator` stays beside it. */
function RowContent({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  indicator,
}: RowContentProps & { indicator?: ReactNode }): ReactElement {
  const isStacked = useHasLargeText() && Boolean(leading || trailing);
  return (
    <Row gap="md" style={styles.row}>
      {icon ? <IconTile icon={icon} tone={tone} /> : !isStacked && leading}
      <Column fill>
        {isStacked && (
          <Row wrap style={styles.stackedParts}>
            {leading}
            {trailing}
          </Row>
        )}
        <AppText variant="subheading">{title}</AppText>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      {!isStacked && trailing}
      {indicator}
    </Row>
  );
}

interface ListRowProps extends RowContentProps {
  onPress?: () => unknown;
  /** Shown after `trailing` on a pressable row. */
  actionIcon?: IconName | null;
  badgeCount?: number;
  /** Set on a row that shows or hides the rows below it. */
  isExpanded?: boolean;
  disabled?: boolean;
}

function getChevronName(isExpanded: boolean | undefined): IconName {
  if (isExpanded === undefined) return 'chevron-forward';
  return isExpanded ? 'chevron-up' : 'chevron-down';
}

/** A row of a RowGroup. */
export function ListRow({
  onPress,
  isExpanded,
  actionIcon = getChevronName(isExpanded),
  badgeCount = 0,
  disabled,
  ...content
}: ListRowProps): ReactElement {
  if (!onPress) return <RowContent {...content} />;
  const indicator = (
    <>
      <CountBadge count={badgeCount} />
      {actionIcon && <Icon name={actionIcon} size={18} />}
    </>
  );
  return (
    <Touchable
      label={[content.title, content.subtitle, badgeCount].filter(Boolean).join(', ')}
      aria-expanded={isExpanded}
      onPress={() => void onPress()}
      disabled={disabled}
    >
      <RowContent {...content} indicator={indicator} />
    </Touchable>
  );
}

interface SwitchRowProps extends Omit<RowContentProps, 'trailing'> {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the control, because a platform switch is smaller than the minimum target. */
export function SwitchRow({ value, onChange, disabled, ...content }: SwitchRowProps): ReactElement {
  function toggleValue(): void {
    getServices().playHaptic('selection');
    onChange(!value);
  }
  const indicator = (
    <View aria-hidden style={styles.indicator}>
      <Switch value={value} disabled={disabled} />
    </View>
  );
  return (
    <Touchable
      role="switch"
      label={content.title}
      accessibilityHint={content.subtitle}
      aria-checked={value}
      disabled={disabled}
      onPress={toggleValue}
      style={styles.switchRow}
    >
      <RowContent {...content} indicator={indicator} />
    </Touchable>
  );
}

interface FactRowProps {
  icon: IconName;
  label: string;
  value: string | null;
}

/** A labelled value. Renders nothing for an empty one. */
export function FactRow({ icon, label, value }: FactRowProps): ReactElement | null {
  if (!value) return null;
  return (
    <Row gap="md">
      <IconTile icon={icon} />
      <Column fill>
        <AppText variant="caption" color="textSecondary">
          {label}
        </AppText>
        <AppText variant="label" selectable>
          {value}
        </AppText>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
  stackedParts: { marginBottom: SPACING.xs },
  // The subtitle says why a switch is disabled, so only the switch itself is dimmed.
  switchRow: { opacity: 1 },
  indicator: { pointerEvents: 'none' },
});
