import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PlaceholderScreen } from '../../components/layout/PlaceholderScreen';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { SubmitFooter } from '../../components/layout/SubmitFooter';
import { TopBar } from '../../components/layout/TopBar';
import { Card } from '../../components/ui/Card';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import {
  useDeleteSchedule,
  useEditorSchedule,
  useSaveSchedule,
  type EditorSchedule,
} from '../../hooks/useEditorSchedules';
import { showFieldErrors, useValidatedForm } from '../../hooks/useValidatedForm';
import type { ScreenProps } from '../../navigation/types';
import { showError, showSuccess } from '../../stores/feedbackStore';
import { scheduleSchema } from '../../validation/acts';
import { DeleteButton } from './acts/DeleteButton';
import { EditionDifferences } from './acts/EditionDifferences';
import { ScheduleFields } from './acts/ScheduleFields';

interface ScheduleFormProps extends ScreenProps<'EditorSchedule'> {
  schedule: EditorSchedule;
}

function ScheduleForm({ navigation, route, schedule }: ScheduleFormProps): ReactElement {
  const { t } = useTranslation();
  // A refetch must not replace the checksum of the text that the form started from.
  const [baseSchedule] = useState(schedule);
  const { title, text, checksum, superseded } = baseSchedule;
  const form = useValidatedForm(scheduleSchema, { title, text });
  const { allowLeave } = useDiscardGuard(form.formState.isDirty);
  const saveSchedule = useSaveSchedule(route.params, baseSchedule);
  const deleteSchedule = useDeleteSchedule(route.params);

  function closeForm(successText: string): void {
    showSuccess(successText);
    allowLeave();
    navigation.goBack();
  }

  const submitForm = form.handleSubmit((values) =>
    saveSchedule.mutate(values, {
      onSuccess: (saved) => saved && closeForm(t('editorActs.scheduleSaved')),
      onError: (error) => showFieldErrors(form, error),
    }),
  );

  function saveWording(current: { title: string; text: string }): void {
    form.setValue('title', current.title);
    form.setValue('text', current.text);
    void submitForm();
  }

  const deleteButton = (
    <DeleteButton
      title={t('editorActs.deleteScheduleTitle')}
      message={t('editorActs.deleteScheduleMessage', { title })}
      onConfirm={() =>
        deleteSchedule.mutate(checksum, {
          onSuccess: () => closeForm(t('editorActs.scheduleDeleted')),
          onError: showError,
        })
      }
    />
  );

  return (
    <Screen>
      <TopBar title={t('editorActs.editSchedule')} actions={deleteButton} />
      <ScrollBody>
        {superseded && (
          <EditionDifferences
            currentText={`${superseded.title}\n${superseded.text}`}
            pendingText={`${title}\n${text}`}
            onKeepCurrent={() => saveWording(superseded)}
          />
        )}
        <Card>
          <ScheduleFields form={form} />
        </Card>
      </ScrollBody>
      <SubmitFooter
        form={form}
        label={t('common.save')}
        mutation={saveSchedule}
        onPress={submitForm}
      />
    </Screen>
  );
}

export function EditorScheduleScreen(props: ScreenProps<'EditorSchedule'>): ReactElement {
  const { t } = useTranslation();
  const query = useEditorSchedule(props.route.params);
  if (!query.data) return <PlaceholderScreen title={t('editorActs.editSchedule')} query={query} />;
  return <ScheduleForm {...props} schedule={query.data} />;
}
