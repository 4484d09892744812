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
  actions?: ReactNode;
}

/** The plain header of a stacked screen. */
export function TopBar({ title, subtitle, actions }: TopBarProps): ReactElement {
  return (
    <Row style={[styles.bar, { paddingTop: useTopInset() + SPACING.xs }]}>
      <ScreenStatusBar />
      <BackButton />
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
  titles: { paddingHorizontal: SPACING.xs },
});
