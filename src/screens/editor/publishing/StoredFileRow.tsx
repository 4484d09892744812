import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getFormLabel } from '../../../components/publishing/FileTypeTile';
import { FormFileButton } from '../../../components/publishing/FormFileButton';
import { AppText } from '../../../components/ui/AppText';
import { Column, Row } from '../../../components/ui/Stack';
import { deleteFormFile } from '../../../hooks/useEditorForms';
import { showError, showSnackbar, showSuccess } from '../../../stores/feedbackStore';
import type { FormGroup } from '../../../utils/formGroups';
import type { EditorForm } from '../../../validation/publishing';
import { DeleteButton } from '../acts/DeleteButton';

interface StoredFileRowProps {
  group: FormGroup;
  file: EditorForm;
}

/** A form's only file has no delete button, because deleting it would delete the form. */
export function StoredFileRow({ group, file }: StoredFileRowProps): ReactElement {
  const { t } = useTranslation();
  const deletion = useMutation({
    mutationFn: deleteFormFile,
    onSuccess: (isDeleted) =>
      isDeleted
        ? showSuccess(t('forms.editor.fileDeleted'))
        : showSnackbar({ kind: 'error', text: t('forms.editor.onlyFileKept') }),
    onError: showError,
  });
  return (
    <Column gap="xs">
      <Row>
        <Column fill>
          <FormFileButton form={file} />
        </Column>
        {group.files.length > 1 && (
          <DeleteButton
            label={t('common.removeItem', { name: getFormLabel(file) })}
            title={t('forms.editor.deleteFileTitle', { format: file.fileType.toUpperCase() })}
            message={t('forms.editor.deleteFileMessage', { title: group.title })}
            onConfirm={() => deletion.mutate(file.id)}
          />
        )}
      </Row>
      {group.published && !file.published && (
        <AppText variant="caption" color="textSecondary">
          {t('forms.editor.draftFile')}
        </AppText>
      )}
    </Column>
  );
}
