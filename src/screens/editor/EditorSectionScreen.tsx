import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PlaceholderScreen } from '../../components/layout/PlaceholderScreen';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { SubmitFooter } from '../../components/layout/SubmitFooter';
import { TopBar } from '../../components/layout/TopBar';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import {
  useDeleteSection,
  useSaveSection,
  useSectionVersions,
  type EditorSection,
  type SectionVersions,
} from '../../hooks/useEditorSections';
import { showFieldErrors, useValidatedForm } from '../../hooks/useValidatedForm';
import type { ScreenProps } from '../../navigation/types';
import { showError, showSuccess } from '../../stores/feedbackStore';
import {
  convertSectionToValues,
  convertValuesToSection,
  sectionSchema,
} from '../../validation/sections';
import { DeleteButton } from './acts/DeleteButton';
import { SectionDifferences } from './acts/SectionDifferences';
import { SectionFields } from './acts/SectionFields';
import { SectionNoteFields } from './acts/SectionNoteFields';

type SectionFormProps = ScreenProps<'EditorSection'> & SectionVersions;

function SectionForm({
  navigation,
  route,
  editable,
  superseded,
  nextSectionId,
}: SectionFormProps): ReactElement {
  const { t } = useTranslation();
  const { actId, isEdition, suggestedNotice, suggestedNumber } = route.params;
  const target = { actId, isEdition, sectionId: editable?.id };
  const section = editable ?? superseded;
  const form = useValidatedForm(
    sectionSchema,
    convertSectionToValues({
      number: suggestedNumber,
      ...section,
      notice: section?.notice ?? suggestedNotice,
    }),
  );
  const { allowLeave } = useDiscardGuard(form.formState.isDirty);
  const saveSection = useSaveSection(target);
  const deleteSection = useDeleteSection(target);

  function closeForm(successText: string): void {
    showSuccess(successText);
    allowLeave();
    navigation.goBack();
  }

  const submitForm = form.handleSubmit((values) =>
    saveSection.mutate(convertValuesToSection(values), {
      onSuccess: () => closeForm(t('editorActs.sectionSaved')),
      onError: (error) => showFieldErrors(form, error),
    }),
  );

  function saveWording({ heading, text }: EditorSection): void {
    form.setValue('heading', heading);
    form.setValue('text', text);
    void submitForm();
  }

  const deleteButton = editable && (
    <DeleteButton
      title={t('editorActs.deleteSectionTitle')}
      message={t('editorActs.deleteSectionMessage')}
      onConfirm={() =>
        deleteSection.mutate(editable.id, {
          onSuccess: () => closeForm(t('editorActs.sectionDeleted')),
          onError: showError,
        })
      }
    />
  );

  const nextButton = nextSectionId ? (
    <Button
      variant="text"
      label={t('editorActs.next')}
      accessibilityLabel={t('editorActs.nextChange')}
      onPress={() => navigation.replace('EditorSection', { ...target, sectionId: nextSectionId })}
    />
  ) : null;

  return (
    <Screen>
      <TopBar
        title={t(section ? 'editorActs.editSection' : 'editorActs.addSection')}
        subtitle={section ? `${section.number}. ${section.heading}` : undefined}
        actions={
          <>
            {deleteButton}
            {nextButton}
          </>
        }
      />
      <ScrollBody>
        {superseded && !editable && (
          <Notice tone="warning" message={t('editorActs.removedSection')} />
        )}
        {superseded && editable && (
          <SectionDifferences
            current={superseded}
            pending={editable}
            onKeepCurrent={() => saveWording(superseded)}
          />
        )}
        <SectionFields form={form} isNewSection={!editable} />
        <SectionNoteFields form={form} />
      </ScrollBody>
      <SubmitFooter
        form={form}
        label={t('common.save')}
        mutation={saveSection}
        onPress={submitForm}
      />
    </Screen>
  );
}

export function EditorSectionScreen(props: ScreenProps<'EditorSection'>): ReactElement {
  const { t } = useTranslation();
  const query = useSectionVersions(props.route.params);
  if (!query.data) return <PlaceholderScreen title={t('editorActs.editSection')} query={query} />;
  return <SectionForm {...props} {...query.data} />;
}
