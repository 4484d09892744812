import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../../components/ui/TextField';
import type { ScheduleValues } from '../../../validation/acts';

export function ScheduleFields({ form }: { form: UseFormReturn<ScheduleValues> }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        form={form}
        name="title"
        nextField="text"
        label={t('editorActs.fields.title')}
      />
      <FormTextField
        form={form}
        name="text"
        isLongText
        autoCorrect={false}
        label={t('editorActs.fields.text')}
        hint={t('editorActs.hints.scheduleText')}
      />
    </>
  );
}
