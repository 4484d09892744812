import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { RADII, SPACING } from '../../constants/theme';
import { useFeedbackStore } from '../../stores/feedbackStore';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Overlay } from '../ui/Overlay';
import { Column, Row } from '../ui/Stack';

export function ConfirmationHost(): ReactElement | null {
  const { t } = useTranslation();
  const confirmation = useFeedbackStore((feedback) => feedback.confirmation);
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
      panelStyle={styles.panel}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText color="textSecondary">{message}</AppText>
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
  content: { gap: SPACING.sm },
});
