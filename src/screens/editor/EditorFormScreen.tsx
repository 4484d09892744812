import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PlaceholderScreen } from '../../components/layout/PlaceholderScreen';
import { ScrollBody, type ScrollBodyHandle } from '../../components/layout/ScrollBody';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import {
  deleteFormGroup,
  refetchFormGroup,
  submitForm,
  useFormGroup,
} from '../../hooks/useEditorForms';
import { useEditorialActions } from '../../hooks/useEditorial';
import { useIdempotentCall } from '../../hooks/useIdempotentCall';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import type { ScreenProps } from '../../navigation/types';
import { formatFormVersion } from '../../utils/formatVersions';
import type { FormGroup } from '../../utils/formGroups';
import {
  legalFormSchema,
  type EditorForm,
  type LegalFormValues,
} from '../../validation/publishing';
import { DuplicateFormNotice } from './publishing/DuplicateFormNotice';
import { EditorialScreen } from './publishing/EditorialScreen';
import { FormDetailFields } from './publishing/FormDetailFields';
import { FormFileField } from './publishing/FormFileField';

function getInitialValues(storedForm: FormGroup | undefined): LegalFormValues {
  return {
    hasStoredFile: storedForm !== undefined,
    file: null,
    title: storedForm?.title ?? '',
    category: storedForm?.category ?? '',
    description: storedForm?.description ?? '',
    practiceAreas: storedForm?.practiceAreas ?? [],
    awaitingReview: storedForm?.awaitingReview ?? true,
  };
}

function FormEditor({ storedForm }: { storedForm: FormGroup | undefined }): ReactElement {
  const { t } = useTranslation();
  const bodyRef = useRef<ScrollBodyHandle>(null);
  const [uploadedFraction, setUploadedFraction] = useState<number | null>(null);
  const form = useValidatedForm<LegalFormValues>(legalFormSchema, getInitialValues(storedForm));
  const { allowLeave } = useDiscardGuard(form.formState.isDirty);
  const { callIdempotently } = useIdempotentCall();
  const isNewUpload = ({ fileId }: EditorForm): boolean =>
    !storedForm?.files.some((file) => file.fileId === fileId);
  const actions = useEditorialActions({
    form,
    allowLeave,
    callIdempotently,
    item: storedForm,
    refetchItem: refetchFormGroup,
    convertItem: getInitialValues,
    formatVersion: (values, getLabel, { files }) =>
      formatFormVersion(values, getLabel, files.filter(isNewUpload)),
    submitItem: (values, options) =>
      submitForm(values, options, setUploadedFraction).finally(() => setUploadedFraction(null)),
    deleteItem: deleteFormGroup,
    deleteTitle: t('forms.editor.deleteTitle'),
    // The file field cannot take focus, so nothing else would bring its error into view.
    onInvalid: () => bodyRef.current?.scrollToOffset(0),
  });

  return (
    <EditorialScreen
      title={t(storedForm ? 'forms.editor.editTitle' : 'forms.editor.newTitle')}
      isNew={!storedForm}
      actions={actions}
      progress={
        uploadedFraction !== null && (
          <ProgressBar fraction={uploadedFraction} label={t('forms.editor.uploading')} />
        )
      }
    >
      <ScrollBody ref={bodyRef}>
        <FormFileField form={form} storedForm={storedForm} />
        {!storedForm && <DuplicateFormNotice form={form} />}
        <FormDetailFields form={form} />
      </ScrollBody>
    </EditorialScreen>
  );
}

export function EditorFormScreen({ route }: ScreenProps<'EditorForm'>): ReactElement {
  const { t } = useTranslation();
  const query = useFormGroup(route.params?.formId);
  if (route.params && !query.data)
    return <PlaceholderScreen title={t('forms.editor.editTitle')} query={query} />;
  return <FormEditor storedForm={query.data} />;
}
