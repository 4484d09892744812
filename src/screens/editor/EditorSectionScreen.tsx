import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PlaceholderScreen } from '../../components/layout/PlaceholderScreen';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { SubmitFooter } from '../../components/layout/SubmitFooter';
import { TopBar } from '../../components/layout/TopBar';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import {
  useDeleteSection,
  useSaveSection,
  useSectionVersions,
  type EditorSection,
  type SectionVersions,
} from '../../hooks/useEditorSections';
import { useFormDraft } from '../../hooks/useFormDraft';
import { useTouchedNames } from '../../hooks/useTouchedNames';
import { showFieldErrors, useValidatedForm } from '../../hooks/useValidatedForm';
import type { ScreenProps } from '../../navigation/types';
import { showError, showSuccess } from '../../stores/feedbackStore';
import {
  convertSectionToBody,
  convertSectionToValues,
  convertValuesToSection,
  pickEditedValues,
  sectionSchema,
} from '../../validation/sections';
import { DeleteButton } from './acts/DeleteButton';
import { EditionDifferences } from './acts/EditionDifferences';
import { SectionFields } from './acts/SectionFields';
import { SectionNoteFields } from './acts/SectionNoteFields';

const WORDING_FIELDS = ['heading', 'text'] as const;
const CORRECTABLE_FIELDS = [
  ...WORDING_FIELDS,
  'chapterLabel',
  'chapterTitle',
  'isRepealed',
  'amendmentNotes',
  'stateAmendments',
] as const;

type SectionFormProps = ScreenProps<'EditorSection'> & SectionVersions;

function formatComparedText(section: EditorSection, includesChapter: boolean): string {
  const { chapter, heading, text, amendmentNotes, stateAmendments } = section;
  return [
    ...(includesChapter && chapter ? [`${chapter.label} ${chapter.title}`] : []),
    heading,
    text,
    ...amendmentNotes,
    ...stateAmendments.map((amendment) => `${amendment.state}: ${amendment.text}`),
  ].join('\n');
}

function SectionForm({
  navigation,
  route,
  editable,
  superseded,
  nextSectionId,
}: SectionFormProps): ReactElement {
  const { t } = useTranslation();
  const { actId, sectionId, isEdition, unitName, suggestedNotice, suggestedNumber } = route.params;
  const target = { actId, isEdition, sectionId: editable?.id };
  const section = editable ?? superseded;
  const form = useValidatedForm(sectionSchema, {
    ...convertSectionToValues({
      number: suggestedNumber,
      ...section,
      notice: section?.notice ?? suggestedNotice,
    }),
    base: convertSectionToBody({ ...section }),
  });
  const draftKey = `${isEdition ? 'edition' : 'act'}/${actId}/${sectionId ?? suggestedNumber ?? 'new'}`;
  const { allowLeave } = useFormDraft(form, draftKey, { pickRestoredValues: pickEditedValues });
  const listTouchedNames = useTouchedNames(form, convertValuesToSection);
  const saveSection = useSaveSection(target);
  const deleteSection = useDeleteSection(target);

  function closeForm(successText: string): void {
    showSuccess(successText);
    allowLeave();
    navigation.goBack();
  }

  const submitForm = form.handleSubmit(({ base, ...values }) =>
    saveSection.mutate(
      { base, edited: convertValuesToSection(values), touchedNames: listTouchedNames() },
      {
        onSuccess: (saved) => saved && closeForm(t(`editorActs.${unitName}.saved`)),
        onError: (error) => showFieldErrors(form, error),
      },
    ),
  );

  function saveWording(current: EditorSection): void {
    const values = convertSectionToValues(current);
    for (const name of current.isCorrected ? CORRECTABLE_FIELDS : WORDING_FIELDS)
      form.setValue(name, values[name]);
    void submitForm();
  }

  const deleteButton = editable && (
    <DeleteButton
      title={t(`editorActs.${unitName}.deleteTitle`, { number: editable.number })}
      message={t(`editorActs.${unitName}.${isEdition ? 'deleteImportedMessage' : 'deleteMessage'}`)}
      onConfirm={() =>
        deleteSection.mutate(editable.id, {
          onSuccess: () => closeForm(t(`editorActs.${unitName}.deleted`)),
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
      onPress={() =>
        navigation.replace('EditorSection', { ...target, unitName, sectionId: nextSectionId })
      }
    />
  ) : null;

  return (
    <Screen>
      <TopBar
        title={t(`editorActs.${unitName}.${section ? 'edit' : 'add'}`)}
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
          <Notice tone="warning" message={t(`editorActs.${unitName}.removed`)} />
        )}
        {superseded && editable && (
          <EditionDifferences
            currentText={formatComparedText(superseded, superseded.isCorrected)}
            pendingText={formatComparedText(editable, superseded.isCorrected)}
            onKeepCurrent={() => saveWording(superseded)}
          />
        )}
        <SectionFields
          form={form}
          unitName={unitName}
          isNewSection={!editable}
          isNoticeFirst={Boolean(suggestedNotice)}
        />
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
  const title = t(`editorActs.${props.route.params.unitName}.edit`);
  if (!query.data) return <PlaceholderScreen title={title} query={query} />;
  return <SectionForm {...props} {...query.data} />;
}
