import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useTopInset } from '../../hooks/useInsets';
import { AppText } from '../ui/AppText';
import { Column, Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';
import { BackButton } from './BackButton';
import { ScreenStatusBar } from './ScreenStatusBar';

interface TopBarProps {
  title: string;
  subtitle?: string;
  /** Shown before the title, such as an avatar. */
  leading?: ReactNode;
  actions?: ReactNode;
  /** Makes `leading`, the title and the subtitle one button. */
  onTitlePress?: () => void;
}

/** The plain header of a stacked screen. */
export function TopBar({
  title,
  subtitle,
  leading,
  actions,
  onTitlePress,
}: TopBarProps): ReactElement {
  const heading = (
    <>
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
    </>
  );
  return (
    <Row style={[styles.bar, { paddingTop: useTopInset() + SPACING.xs }]}>
      <ScreenStatusBar />
      <BackButton />
      {onTitlePress ? (
        <Touchable
          label={[title, subtitle].filter(Boolean).join(', ')}
          onPress={onTitlePress}
          style={styles.titleButton}
        >
          {heading}
        </Touchable>
      ) : (
        heading
      )}
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 0, paddingHorizontal: SPACING.sm, paddingBottom: SPACING.xs },
  leading: { paddingRight: SPACING.sm },
  titleButton: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  titles: { padding: SPACING.xs },
});
