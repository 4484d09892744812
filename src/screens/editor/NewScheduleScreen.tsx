import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PlaceholderScreen } from '../../components/layout/PlaceholderScreen';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { SubmitFooter } from '../../components/layout/SubmitFooter';
import { TopBar } from '../../components/layout/TopBar';
import { Card } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { SelectField } from '../../components/ui/SelectField';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import {
  useAddSchedule,
  useEditorSchedule,
  type EditorSchedule,
} from '../../hooks/useEditorSchedules';
import { showFieldErrors, useValidatedForm } from '../../hooks/useValidatedForm';
import type { ScreenProps } from '../../navigation/types';
import { showSuccess } from '../../stores/feedbackStore';
import { scheduleSchema } from '../../validation/acts';
import { ScheduleFields } from './acts/ScheduleFields';

type NewScheduleProps = ScreenProps<'NewSchedule'>;

function NewScheduleForm({
  navigation,
  route,
  copiedSchedule,
}: NewScheduleProps & { copiedSchedule?: EditorSchedule }): ReactElement {
  const { t } = useTranslation();
  const { scheduleTitles, copiedIndex = Infinity } = route.params;
  const [scheduleIndex, setScheduleIndex] = useState(Math.min(copiedIndex, scheduleTitles.length));
  const { title = '', text = '', amendmentNotes } = copiedSchedule ?? {};
  const form = useValidatedForm(scheduleSchema, { title, text });
  const { allowLeave } = useDiscardGuard(form.formState.isDirty);
  const addSchedule = useAddSchedule(route.params);
  const positionOptions = [
    t('editorActs.firstPosition'),
    ...scheduleTitles.map((title) => t('editorActs.positionAfter', { title })),
  ].map((label, index) => ({ id: String(index), label }));

  function handleAdded(): void {
    showSuccess(t('editorActs.scheduleSaved'));
    allowLeave();
    navigation.goBack();
  }

  const submitForm = form.handleSubmit((values) =>
    addSchedule.mutate(
      { ...values, amendmentNotes, scheduleIndex },
      { onSuccess: handleAdded, onError: (error) => showFieldErrors(form, error) },
    ),
  );

  return (
    <Screen>
      <TopBar title={t('editorActs.addSchedule')} />
      <ScrollBody>
        {copiedSchedule && <Notice tone="warning" message={t('editorActs.removedSchedule')} />}
        <Card>
          {scheduleTitles.length > 0 && (
            <SelectField
              label={t('editorActs.fields.position')}
              options={positionOptions}
              selectedIds={[String(scheduleIndex)]}
              onChange={([id]) => setScheduleIndex(Number(id))}
            />
          )}
          <ScheduleFields form={form} />
        </Card>
      </ScrollBody>
      <SubmitFooter
        form={form}
        label={t('common.save')}
        mutation={addSchedule}
        onPress={submitForm}
      />
    </Screen>
  );
}

function CopiedScheduleForm({
  scheduleIndex,
  ...props
}: NewScheduleProps & { scheduleIndex: number }): ReactElement {
  const { t } = useTranslation();
  const { actId } = props.route.params;
  const query = useEditorSchedule({ actId, scheduleIndex, isEdition: false });
  if (!query.data) return <PlaceholderScreen title={t('editorActs.addSchedule')} query={query} />;
  return <NewScheduleForm {...props} copiedSchedule={query.data} />;
}

export function NewScheduleScreen(props: NewScheduleProps): ReactElement {
  const { copiedIndex } = props.route.params;
  if (copiedIndex === undefined) return <NewScheduleForm {...props} />;
  return <CopiedScheduleForm {...props} scheduleIndex={copiedIndex} />;
}
