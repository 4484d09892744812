import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { RADII, SPACING } from '../../constants/theme';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useFeedbackStore } from '../../stores/feedbackStore';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Divider } from '../ui/Card';
import { Overlay } from '../ui/Overlay';
import { Column, Row } from '../ui/Stack';
import { TextDifferences } from '../ui/TextDifferences';

export function ConfirmationHost(): ReactElement | null {
  const { t } = useTranslation();
  const confirmation = useFeedbackStore((feedback) => feedback.confirmation);
  const hasLargeText = useHasLargeText();
  if (!confirmation) return null;
  const { title, message, confirmLabel, cancelLabel, isDestructive, alternative, onAnswer } =
    confirmation;

  function chooseAlternative(): void {
    onAnswer(false);
    alternative?.onPress();
  }

  return (
    <Overlay
      label={title}
      position="center"
      onClose={() => onAnswer(false)}
      panelStyle={[styles.panel, hasLargeText && styles.widePanel]}
    >
      <ScrollView persistentScrollbar contentContainerStyle={styles.content}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText color="textSecondary">{message}</AppText>
        {confirmation.comparison && (
          <>
            <Divider />
            <TextDifferences {...confirmation.comparison} />
          </>
        )}
      </ScrollView>
      <Column gap="sm">
        {alternative && <Button label={alternative.label} onPress={chooseAlternative} />}
        <Row wrap>
          <Button
            fill
            variant="tonal"
            label={cancelLabel ?? t('common.cancel')}
            onPress={() => onAnswer(false)}
          />
          <Button
            fill
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => onAnswer(true)}
          />
        </Row>
      </Column>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.xl, margin: SPACING.xxl, padding: SPACING.xxl, borderRadius: RADII.header },
  widePanel: { gap: SPACING.md, margin: SPACING.sm, padding: SPACING.xl },
  content: { gap: SPACING.sm },
});
