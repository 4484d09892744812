import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useTopInset } from '../../hooks/useInsets';
import { AppText } from '../ui/AppText';
import { Column, Row } from '../ui/Stack';
import { BackButton } from './BackButton';
import { ScreenStatusBar } from './ScreenStatusBar';

interface TopBarProps {
  title: string;
  subtitle?: string;
  /** Shown before the title, such as an avatar. */
  leading?: ReactNode;
  actions?: ReactNode;
}

/** The plain header of a stacked screen. */
export function TopBar({ title, subtitle, leading, actions }: TopBarProps): ReactElement {
  return (
    <Row style={[styles.bar, { paddingTop: useTopInset() + SPACING.xs }]}>
      <ScreenStatusBar />
      <BackButton />
      {leading ? <Column style={styles.leading}>{leading}</Column> : null}
      <Column fill style={styles.titles}>
        <AppText role="heading" variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
          >
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 0, paddingHorizontal: SPACING.sm, paddingBottom: SPACING.xs },
  leading: { paddingRight: SPACING.sm },
  titles: { padding: SPACING.xs },
});
