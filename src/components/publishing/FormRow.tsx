import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import type { FormFiles } from '../../utils/groupFormFiles';
import { AppText } from '../ui/AppText';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/Stack';
import { FormFileButton } from './FormFileButton';

/** A row of a RowGroup: a form's title and description, and a button for each of its files. */
export function FormRow({ files }: { files: FormFiles }): ReactElement {
  const { t } = useTranslation();
  const description = files.map((form) => form.description).find(Boolean);
  return (
    <Column gap="md" style={styles.row}>
      <Row gap="md">
        <IconTile icon="document-text-outline" tone="warning" />
        <Column fill>
          <AppText variant="subheading">{files[0].title}</AppText>
          {files.some(({ awaitingReview }) => awaitingReview) && (
            <AppText variant="caption" color="textSecondary">
              {t('forms.unreviewed')}
            </AppText>
          )}
        </Column>
      </Row>
      {description ? (
        <AppText variant="caption" color="textSecondary">
          {description}
        </AppText>
      ) : null}
      <Row wrap style={styles.buttons}>
        {files.map((form) => (
          <FormFileButton key={form.id} form={form} />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
  buttons: { alignItems: 'flex-start' },
});
