import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RemovableRow } from '../../../components/publishing/RemovableRow';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { FieldCaption } from '../../../components/ui/FieldCaption';
import { SectionTitle } from '../../../components/ui/SectionTitle';
import { Column } from '../../../components/ui/Stack';
import { FORM_MIME_TYPES, MAX_FORM_MEGABYTES } from '../../../constants/publishing';
import { getServices } from '../../../services/registry';
import { showError } from '../../../stores/feedbackStore';
import { suggestTitle } from '../../../utils/fileNames';
import { formatFileSize } from '../../../utils/formatFileSize';
import type { FormGroup } from '../../../utils/formGroups';
import type { LegalFormValues } from '../../../validation/publishing';
import { StoredFileRow } from './StoredFileRow';

interface FormFileFieldProps {
  form: UseFormReturn<LegalFormValues>;
  storedForm: FormGroup | undefined;
}

function getPickLabelKey(
  storedForm: FormGroup | undefined,
): `forms.editor.${'chooseFile' | 'addOrReplaceFile' | 'replaceFile'}` {
  if (!storedForm) return 'forms.editor.chooseFile';
  return storedForm.files.length > 1 ? 'forms.editor.replaceFile' : 'forms.editor.addOrReplaceFile';
}

export function FormFileField({ form, storedForm }: FormFileFieldProps): ReactElement {
  const { t } = useTranslation();
  const {
    field: { value: file, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'file' });

  async function pickFile(): Promise<void> {
    const pickedFile = await getServices().pickers.pickDocument(Object.values(FORM_MIME_TYPES));
    if (!pickedFile) return;
    onChange(pickedFile);
    const hasTypedTitle = !['', suggestTitle(file?.name ?? '')].includes(form.getValues('title'));
    if (!hasTypedTitle) form.setValue('title', suggestTitle(pickedFile.name));
    await form.trigger(['file', 'title']);
  }

  return (
    <Card>
      <SectionTitle title={t(storedForm ? 'forms.editor.files' : 'forms.editor.file')} />
      <Column gap="sm">
        {storedForm?.files.map((storedFile) => (
          <StoredFileRow key={storedFile.id} group={storedForm} file={storedFile} />
        ))}
        {file && (
          <RemovableRow
            icon="document-attach-outline"
            title={file.name}
            subtitle={file.sizeBytes === null ? undefined : formatFileSize(file.sizeBytes)}
            removeIcon="close"
            onRemove={() => onChange(null)}
          />
        )}
        <Button
          isCompact
          variant="tonal"
          icon="cloud-upload-outline"
          label={file ? t('editorActs.chooseAnotherFile') : t(getPickLabelKey(storedForm))}
          onPress={() => pickFile().catch(showError)}
        />
        <FieldCaption
          fieldLabel={t('forms.editor.file')}
          error={fieldState.error?.message}
          hint={t(storedForm ? 'forms.editor.storedFileHint' : 'forms.editor.fileHint', {
            max: MAX_FORM_MEGABYTES,
          })}
        />
      </Column>
    </Card>
  );
}
