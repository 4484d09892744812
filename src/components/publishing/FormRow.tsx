import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { openDownload, startDownload, useDownload, useTransfer } from '../../hooks/useForms';
import { useIsOnline } from '../../hooks/useIsOnline';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { cancelDownload, type LegalForm } from '../../stores/formDownloadStore';
import { formatFileSize } from '../../utils/formatFileSize';
import { AppText } from '../ui/AppText';
import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { ProgressBar } from '../ui/ProgressBar';
import { Column, Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';
import { FileTypeTile, getFormLabel } from './FileTypeTile';

/** Shows that a download has started before its first bytes arrive. */
const MIN_SHOWN_FRACTION = 0.05;

interface FormRowProps {
  form: LegalForm;
}

interface RowLayoutProps extends FormRowProps {
  trailing?: ReactNode;
  children: ReactNode;
}

function RowLayout({ form, trailing, children }: RowLayoutProps): ReactElement {
  const styles = useStyles();
  return (
    <Row wrap gap="md" style={styles.row}>
      <FileTypeTile fileType={form.fileType} />
      <Column fill style={styles.texts}>
        <AppText variant="subheading">{form.title}</AppText>
        {children}
      </Column>
      {trailing}
    </Row>
  );
}

function DetailCaption({ form, status }: FormRowProps & { status?: string }): ReactElement {
  const { t } = useTranslation();
  const details = [
    formatFileSize(form.sizeBytes),
    status,
    form.awaitingReview && t('forms.unreviewed'),
  ];
  return (
    <AppText variant="caption" color="textSecondary">
      {details.filter(Boolean).join(' · ')}
    </AppText>
  );
}

function FailureCaption(): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(t('forms.failed'));
  return (
    <AppText variant="caption" color="error">
      {t('forms.failed')}
    </AppText>
  );
}

function AvailableRow({ form }: FormRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const size = formatFileSize(form.sizeBytes);
  const icon = (
    <View style={[styles.indicator, isOnline && styles.tinted]}>
      <Icon
        name={isOnline ? 'download-outline' : 'cloud-offline-outline'}
        size={22}
        color={colors.primary}
      />
    </View>
  );
  return (
    <Touchable
      label={t('forms.download', { name: getFormLabel(form) })}
      accessibilityHint={form.awaitingReview ? `${size}, ${t('forms.awaitingReview')}` : size}
      disabled={!isOnline}
      onPress={() => void startDownload(form)}
    >
      <RowLayout form={form} trailing={icon}>
        <DetailCaption form={form} />
      </RowLayout>
    </Touchable>
  );
}

function DownloadingRow({ form, fraction }: FormRowProps & { fraction: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = getFormLabel(form);
  const cancelButton = (
    <IconButton
      icon="close"
      label={t('forms.cancelDownload', { name })}
      onPress={() => cancelDownload(form.id)}
    />
  );
  return (
    <RowLayout form={form} trailing={cancelButton}>
      <View style={styles.progress}>
        <ProgressBar
          fraction={Math.max(fraction, MIN_SHOWN_FRACTION)}
          label={t('forms.downloading', { name })}
        />
      </View>
    </RowLayout>
  );
}

function DownloadChip({ form, label }: FormRowProps & { label: string }): ReactElement {
  return (
    <Chip
      icon="refresh"
      label={label}
      accessibilityLabel={`${label}: ${getFormLabel(form)}`}
      disabled={!useIsOnline()}
      onPress={() => void startDownload(form)}
    />
  );
}

function FailedRow({ form }: FormRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <RowLayout form={form} trailing={<DownloadChip form={form} label={t('forms.retry')} />}>
      <FailureCaption />
    </RowLayout>
  );
}

function DownloadedRow({ form }: FormRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const tick = (
    <View style={styles.indicator}>
      <Icon name="checkmark-circle" size={28} color={colors.success} />
    </View>
  );
  return (
    <Touchable
      label={t('forms.open', { name: getFormLabel(form) })}
      accessibilityHint={t('forms.onThisPhone')}
      onPress={() => openDownload(form.id)}
    >
      <RowLayout form={form} trailing={tick}>
        <DetailCaption form={form} status={t('forms.onThisPhone')} />
      </RowLayout>
    </Touchable>
  );
}

function UpdateOffer({ form, hasFailed }: FormRowProps & { hasFailed: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row style={useStyles().offer}>
      <Column fill>
        {hasFailed ? (
          <FailureCaption />
        ) : (
          <AppText variant="caption" color="primary">
            {t('forms.newerFile')}
          </AppText>
        )}
      </Column>
      <DownloadChip form={form} label={t(hasFailed ? 'forms.retry' : 'forms.update')} />
    </Row>
  );
}

/** A row of a RowGroup. It subscribes to its own download, so progress renders this row only. */
export const FormRow = memo(function FormRow({ form }: FormRowProps): ReactElement {
  const download = useDownload(form.id);
  const transfer = useTransfer(form.id);
  const hasFailed = transfer?.status === 'failed';

  if (transfer?.status === 'downloading')
    return <DownloadingRow form={form} fraction={transfer.fraction} />;
  if (!download) return hasFailed ? <FailedRow form={form} /> : <AvailableRow form={form} />;

  // A saved article can list an older file than the downloaded one.
  const hasNewerFile =
    form.fileId !== download.form.fileId && form.updatedAt > download.form.updatedAt;
  if (!hasNewerFile) return <DownloadedRow form={form} />;
  return (
    <View>
      <DownloadedRow form={download.form} />
      <UpdateOffer form={form} hasFailed={hasFailed} />
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: { justifyContent: 'flex-end', paddingVertical: SPACING.md },
  // With large text or on a narrow phone, Retry wraps to a line of its own.
  texts: { minWidth: '50%' },
  indicator: {
    width: MIN_TOUCH_SIZE - 6,
    height: MIN_TOUCH_SIZE - 6,
    marginRight: 3,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  tinted: { backgroundColor: colors.primaryTint },
  // The height of the caption that the bar replaces, so that the row keeps its size.
  progress: { height: 19, justifyContent: 'center' },
  offer: {
    marginBottom: SPACING.md,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.field,
    backgroundColor: colors.primaryTint,
  },
}));
