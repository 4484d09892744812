import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { SubmitFooter } from '../../components/layout/SubmitFooter';
import { TopBar } from '../../components/layout/TopBar';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { StateCard } from '../../components/ui/StateCard';
import { FormTextField } from '../../components/ui/TextField';
import { useImportAct } from '../../hooks/useActEditions';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { showFieldErrors, useValidatedForm } from '../../hooks/useValidatedForm';
import type { ScreenProps } from '../../navigation/types';
import { ApiError } from '../../services/api/ApiError';
import type { PickedFile } from '../../services/device/types';
import { getServices } from '../../services/registry';
import { showError } from '../../stores/feedbackStore';
import { actImportSchema } from '../../validation/acts';

const SOURCE_KINDS = ['file', 'text'] as const;

export function ActImportScreen({ navigation, route }: ScreenProps<'ActImport'>): ReactElement {
  const { t } = useTranslation();
  const [sourceKind, setSourceKind] = useState<(typeof SOURCE_KINDS)[number]>('file');
  const [file, setFile] = useState<PickedFile | null>(null);
  const [uploadedFraction, setUploadedFraction] = useState(0);
  const form = useValidatedForm(actImportSchema, {
    text: '',
    title: '',
    year: '',
    ...route.params,
  });
  const { allowLeave } = useDiscardGuard(form.formState.isDirty);
  const {
    mutate: importAct,
    isPending,
    error,
    reset: resetImport,
  } = useImportAct(setUploadedFraction);

  function openPreview({ actId }: { actId: string }): void {
    allowLeave();
    navigation.replace('EditionPreview', { actId });
  }

  /** Imports `sourceFile` or, without one, the pasted text. */
  function submitSource(sourceFile: PickedFile | null): Promise<void> {
    return form.handleSubmit(({ text, ...identity }) => {
      const source = sourceFile ?? text;
      if (!source) return form.setError('text', { message: t('common.required') });
      setUploadedFraction(0);
      importAct(
        { source, ...identity },
        { onSuccess: openPreview, onError: (failure) => showFieldErrors(form, failure) },
      );
    })();
  }

  async function chooseFile(): Promise<void> {
    // Android gives CSV, JSON and XML files varying media types, so the server judges the content.
    const pickedFile = await getServices().pickers.pickDocument(['*/*']);
    if (!pickedFile) return;
    setFile(pickedFile);
    resetImport();
    await submitSource(pickedFile);
  }

  const chooseAction = {
    label: t(file ? 'editorActs.chooseAnotherFile' : 'editorActs.chooseFile'),
    onPress: (): Promise<void> => chooseFile().catch(showError),
  };
  const submitAction = {
    label: t('editorActs.readAct'),
    onPress: (): Promise<void> => submitSource(sourceKind === 'file' ? file : null),
  };
  // Any other failure may pass with the same file, after a retry or with a title or year.
  const needsFile = !file || (error instanceof ApiError && 'file' in error.fieldErrors);
  const mainAction = sourceKind === 'file' && needsFile ? chooseAction : submitAction;
  const progressLabel = t(uploadedFraction < 1 ? 'editorActs.uploading' : 'editorActs.parsing');

  return (
    <Screen>
      <TopBar title={t(route.params ? 'editorActs.uploadEdition' : 'editorActs.importTitle')} />
      <ScrollBody>
        <SegmentedControl
          label={t('editorActs.importFrom')}
          options={SOURCE_KINDS.map((id) => ({ id, label: t(`editorActs.sources.${id}`) }))}
          value={sourceKind}
          onChange={setSourceKind}
        />
        {sourceKind === 'file' ? (
          <StateCard
            icon="document-text-outline"
            title={file?.name ?? t('editorActs.fileTitle')}
            message={file ? undefined : t('editorActs.fileHint')}
            action={
              needsFile
                ? undefined
                : { ...chooseAction, needsConnection: true, disabled: isPending }
            }
          />
        ) : (
          <Card>
            <FormTextField form={form} name="text" isLongText label={t('editorActs.pastedText')} />
          </Card>
        )}
        <Card>
          <FormTextField
            form={form}
            name="title"
            nextField="year"
            autoCapitalize="words"
            label={t('editorActs.fields.title')}
          />
          <FormTextField
            form={form}
            name="year"
            kind="number"
            label={t('editorActs.fields.year')}
          />
          <AppText variant="caption" color="textSecondary">
            {t('editorActs.identityHint')}
          </AppText>
        </Card>
      </ScrollBody>
      {isPending && <ProgressBar fraction={uploadedFraction} label={t('editorActs.uploading')} />}
      <SubmitFooter
        form={form}
        label={isPending ? progressLabel : mainAction.label}
        mutation={{ error, isPending }}
        onPress={mainAction.onPress}
      />
    </Screen>
  );
}
