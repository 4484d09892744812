import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { openDownload, startDownload, useDownload, useTransfer } from '../../hooks/useForms';
import { cancelDownload, type LegalForm } from '../../stores/formDownloadStore';
import { formatFileSize } from '../../utils/formatFileSize';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { ProgressBar } from '../ui/ProgressBar';
import { Column } from '../ui/Stack';
import { getFormLabel } from './FileTypeTile';

/** Shows that a download has started before its first bytes arrive. */
const MIN_SHOWN_FRACTION = 0.05;

const STATE_APPEARANCE = {
  available: { variant: 'tonal', icon: 'download-outline', needsConnection: true },
  downloading: { variant: 'tonal', icon: 'close' },
  failed: { variant: 'dangerTonal', icon: 'refresh', needsConnection: true },
  saved: { variant: 'successTonal', icon: 'checkmark-circle' },
  outdated: { variant: 'tonal', icon: 'refresh', needsConnection: true },
} as const;

type FileState = keyof typeof STATE_APPEARANCE;

function StateButton({ form, state }: { form: LegalForm; state: FileState }): ReactElement {
  const { t } = useTranslation();
  const size = formatFileSize(form.sizeBytes);

  function handlePress(): void {
    if (state === 'saved') openDownload(form.id);
    else if (state === 'downloading') cancelDownload(form.id);
    else void startDownload(form);
  }

  return (
    <Button
      isCompact
      {...STATE_APPEARANCE[state]}
      label={t(`forms.fileButtons.${state}`, { type: form.fileType.toUpperCase(), size })}
      accessibilityLabel={t(`forms.fileActions.${state}`, { name: getFormLabel(form) })}
      accessibilityHint={size}
      onPress={handlePress}
    />
  );
}

/** Downloads or opens one file. It subscribes to its own transfer, so progress renders nothing else. */
export const FormFileButton = memo(function FormFileButton({
  form,
}: {
  form: LegalForm;
}): ReactElement {
  const { t } = useTranslation();
  const download = useDownload(form.id);
  const savedForm = download?.form;
  const transfer = useTransfer(form.id);
  const failure = transfer?.status === 'failed' ? t('forms.failed') : undefined;
  useAnnouncement(failure);
  // A saved article can list an older file than the downloaded one.
  const isCurrent =
    savedForm && (savedForm.fileId === form.fileId || savedForm.updatedAt >= form.updatedAt);
  // A `form` that is newer than the last check has been published again.
  const isWithdrawn = (download?.withdrawalCheckedAt ?? '') >= form.updatedAt;

  return (
    <Column gap="xs" style={styles.column}>
      {savedForm && <StateButton form={savedForm} state="saved" />}
      {!isCurrent && (
        <StateButton
          form={form}
          state={transfer?.status ?? (savedForm ? 'outdated' : 'available')}
        />
      )}
      {transfer?.status === 'downloading' && (
        <ProgressBar
          fraction={Math.max(transfer.fraction, MIN_SHOWN_FRACTION)}
          label={t('forms.downloading', { name: getFormLabel(form) })}
        />
      )}
      {isWithdrawn && <Notice tone="warning" message={t('forms.withdrawn')} />}
      {failure ? (
        <AppText variant="caption" color="error" isCentered>
          {failure}
        </AppText>
      ) : null}
    </Column>
  );
});

const styles = StyleSheet.create({ column: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' } });
