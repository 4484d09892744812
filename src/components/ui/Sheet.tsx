import { useIsFocused } from '@react-navigation/native';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../constants/theme';
import { confirmDiscard } from '../../hooks/useDiscardGuard';
import { useFocusedFieldScroll } from '../../hooks/useFocusedFieldScroll';
import { useBottomInset } from '../../hooks/useInsets';
import { useFeedbackStore } from '../../stores/feedbackStore';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Column, Row } from './Stack';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Asks before closing. */
  hasUnsavedChanges?: boolean;
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** Stays below the scrolling content, and above the keyboard. */
  footer?: ReactNode;
  /** Keeps one height while the content changes, as a filtered list needs. */
  isTall?: boolean;
  children: ReactNode;
}

/**
 * A bottom sheet, open for as long as it is rendered. Its content is drawn through a portal, one
 * render late, so a text field's state must live in the content (FormTextField does that).
 */
export function Sheet({
  title,
  onClose,
  hasUnsavedChanges,
  header,
  footer,
  isTall,
  children,
}: SheetProps): ReactElement | null {
  const { t } = useTranslation();
  const paddingBottom = useBottomInset() + SPACING.md;
  const hasConfirmation = useFeedbackStore((feedback) => feedback.confirmation !== null);
  const scrollRef = useRef<ScrollView>(null);
  const { viewportProps, recordOffset } = useFocusedFieldScroll({
    isInOverlay: true,
    scrollTo: (position) => scrollRef.current?.scrollTo(position),
  });
  // The portal is above every screen, including one that a deep link opens over this sheet's own.
  if (!useIsFocused()) return null;

  async function requestClose(): Promise<void> {
    if (!hasUnsavedChanges || (await confirmDiscard())) onClose();
  }

  return (
    <Overlay
      label={title}
      position="flex-end"
      isCovered={hasConfirmation}
      onClose={() => void requestClose()}
      panelStyle={[styles.panel, isTall && styles.tall, { paddingBottom }]}
    >
      <Row style={styles.titleRow}>
        <AppText role="heading" variant="heading" maxFontSizeMultiplier={1.4} style={styles.title}>
          {title}
        </AppText>
        <IconButton icon="close" label={t('common.close')} onPress={() => void requestClose()} />
      </Row>
      {header ? <Column style={styles.section}>{header}</Column> : null}
      <View {...viewportProps} style={styles.viewport}>
        <ScrollView
          ref={scrollRef}
          onScroll={recordOffset}
          scrollEventThrottle={32}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.section}
        >
          {children}
        </ScrollView>
      </View>
      {footer ? <Column style={styles.section}>{footer}</Column> : null}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  panel: { borderTopLeftRadius: RADII.header, borderTopRightRadius: RADII.header },
  tall: { height: 640 },
  titleRow: { paddingTop: SPACING.md, paddingLeft: SPACING.xl, paddingRight: SPACING.sm },
  title: { flex: 1 },
  viewport: { flexGrow: 1, flexShrink: 1 },
  section: { gap: SPACING.md, paddingHorizontal: SPACING.xl, paddingVertical: SPACING.sm },
});
