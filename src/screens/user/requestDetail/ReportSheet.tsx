import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '../../../components/ui/Button';
import { Divider } from '../../../components/ui/Card';
import { FieldCaption } from '../../../components/ui/FieldCaption';
import { ErrorNotice, Notice } from '../../../components/ui/Notice';
import { OptionRow } from '../../../components/ui/OptionSheet';
import { Sheet } from '../../../components/ui/Sheet';
import { Column } from '../../../components/ui/Stack';
import { FormTextField } from '../../../components/ui/TextField';
import { MAX_REPORT_DETAILS_LENGTH, REPORT_REASONS } from '../../../constants/requests';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { useReportCounterpart } from '../../../hooks/useReports';
import type { ContactRequest } from '../../../hooks/useRequests';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import { showSuccess } from '../../../stores/feedbackStore';
import { getCounterpart } from '../../../utils/counterpart';
import { reportSchema } from '../../../validation/requests';

interface ReportSheetProps {
  request: ContactRequest;
  /** Called after the report is sent, if the person also chose to block. */
  onBlock: () => void;
  onClose: () => void;
}

export function ReportSheet({ request, onBlock, onClose }: ReportSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useValidatedForm(reportSchema, { details: '' });
  const { field: reason, fieldState } = useController({ control: form.control, name: 'reason' });
  const report = useReportCounterpart(request.id);
  const [shouldBlock, setShouldBlock] = useState(false);
  const [isChoosingReason, setIsChoosingReason] = useState(true);
  // In a compact layout, the whole list of reasons would hide the text field below it.
  const isListCollapsed = useIsCompactLayout() && !isChoosingReason;
  const shownReasons = isListCollapsed ? [reason.value] : REPORT_REASONS;

  function chooseReason(id: (typeof REPORT_REASONS)[number]): void {
    reason.onChange(id);
    setIsChoosingReason(false);
  }

  function handleSuccess(): void {
    showSuccess(t('requests.report.sent'));
    if (shouldBlock) onBlock();
    onClose();
  }
  const submitForm = form.handleSubmit(
    (values) => report.mutate(values, { onSuccess: handleSuccess }),
    () => Keyboard.dismiss(),
  );

  return (
    <Sheet
      title={t('requests.report.title', { name: getCounterpart(request).name })}
      hasUnsavedChanges={form.formState.dirtyFields.details}
      onClose={onClose}
      footer={
        <>
          <Divider />
          {/* The footer stays in view on a small phone, whatever the scroll offset. */}
          <FieldCaption
            fieldLabel={t('requests.report.reason')}
            error={fieldState.error?.message}
          />
          <ErrorNotice error={report.error} />
          {request.contactState !== 'blocked' && (
            <OptionRow
              role="checkbox"
              label={t('requests.report.alsoBlock')}
              isSelected={shouldBlock}
              disabled={report.isPending}
              onPress={() => setShouldBlock(!shouldBlock)}
            />
          )}
          <Button
            needsConnection
            label={t('requests.report.send')}
            isLoading={report.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <Notice icon="eye-outline" message={t('requests.report.disclosure')} />
      <Column role="radiogroup" aria-label={t('requests.report.reason')}>
        {shownReasons.map((id) => (
          <OptionRow
            key={id}
            role="radio"
            label={t(`requests.report.reasons.${id}`)}
            isSelected={id === reason.value}
            onPress={() => chooseReason(id)}
          />
        ))}
        {isListCollapsed && (
          <Button
            variant="text"
            icon="chevron-down"
            label={t('requests.report.changeReason')}
            onPress={() => setIsChoosingReason(true)}
          />
        )}
      </Column>
      <FormTextField
        multiline
        form={form}
        name="details"
        label={t('requests.report.details')}
        characterLimit={MAX_REPORT_DETAILS_LENGTH}
      />
    </Sheet>
  );
}
