import { Fragment, type ReactElement } from 'react';
import { useFieldArray, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui/Button';
import { Card, Divider } from '../../../components/ui/Card';
import { FormTextField } from '../../../components/ui/TextField';
import type { SectionValues } from '../../../validation/sections';

/** A section's amendment notes and state amendments. */
export function SectionNoteFields({ form }: { form: UseFormReturn<SectionValues> }): ReactElement {
  const { t } = useTranslation();
  const { fields, append } = useFieldArray({ control: form.control, name: 'stateAmendments' });
  return (
    <Card>
      <FormTextField
        form={form}
        name="amendmentNotes"
        multiline
        autoCorrect={false}
        label={t('editorActs.fields.amendmentNotes')}
        hint={t('editorActs.hints.amendmentNotes')}
      />
      {fields.map(({ id }, index) => (
        <Fragment key={id}>
          <Divider />
          <FormTextField
            form={form}
            name={`stateAmendments.${index}.state`}
            nextField={`stateAmendments.${index}.text`}
            autoCapitalize="words"
            label={t('editorActs.fields.amendmentState', { position: index + 1 })}
          />
          <FormTextField
            form={form}
            name={`stateAmendments.${index}.text`}
            multiline
            autoCorrect={false}
            label={t('editorActs.fields.amendmentText', { position: index + 1 })}
            hint={t('editorActs.hints.amendmentText')}
          />
        </Fragment>
      ))}
      <Button
        variant="text"
        icon="add"
        label={t('editorActs.addStateAmendment')}
        onPress={() => append({ state: '', text: '' })}
      />
    </Card>
  );
}
