import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/ui/Card';
import { SectionTitle } from '../../../components/ui/SectionTitle';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { SelectField } from '../../../components/ui/SelectField';
import { FormTextField } from '../../../components/ui/TextField';
import { useReferenceData } from '../../../hooks/useReferenceData';
import { ACT_STATUSES, MAX_SUMMARY_LENGTH, type ActDetailValues } from '../../../validation/acts';

interface FieldsProps {
  form: UseFormReturn<ActDetailValues>;
}

/** The details that belong to an edition of the text, and not to the act. */
export function EditionFields({ form }: FieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        form={form}
        name="source"
        nextField="asOfDate"
        label={t('editorActs.fields.source')}
        hint={t('editorActs.hints.source')}
      />
      <FormTextField
        form={form}
        name="asOfDate"
        label={t('editorActs.fields.asOfDate')}
        hint={t('editorActs.hints.date')}
      />
    </>
  );
}

export function ActDetailFields({ form }: FieldsProps): ReactElement {
  const { t } = useTranslation();
  const practiceAreas = useReferenceData().data?.practiceAreas ?? [];
  const { value: area, onChange: setArea } = useController({
    control: form.control,
    name: 'practiceArea',
  }).field;
  const { value: status, onChange: setStatus } = useController({
    control: form.control,
    name: 'status',
  }).field;

  return (
    <>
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
          nextField="shortDescription"
          kind="number"
          label={t('editorActs.fields.year')}
        />
        <FormTextField
          form={form}
          name="shortDescription"
          multiline
          characterLimit={MAX_SUMMARY_LENGTH}
          label={t('editorActs.fields.shortDescription')}
        />
        <FormTextField
          form={form}
          name="shortNames"
          nextField="source"
          autoCorrect={false}
          label={t('editorActs.fields.shortNames')}
          hint={t('editorActs.hints.shortNames')}
        />
        <EditionFields form={form} />
        <SelectField
          label={t('editorActs.fields.practiceArea')}
          options={[{ id: '', label: t('editorActs.none') }, ...practiceAreas]}
          selectedIds={area ? [area] : []}
          onChange={([id]) => setArea(id)}
        />
      </Card>
      <Card>
        <SectionTitle title={t('editorActs.fields.status')} />
        <SegmentedControl
          label={t('editorActs.fields.status')}
          options={ACT_STATUSES.map((id) => ({ id, label: t(`acts.status.${id}`) }))}
          value={status}
          onChange={setStatus}
        />
        {status === 'repealed' && (
          <>
            <FormTextField
              form={form}
              name="repealedOn"
              nextField="replacedBy"
              label={t('editorActs.fields.repealedOn')}
              hint={t('editorActs.hints.date')}
            />
            <FormTextField
              form={form}
              name="replacedBy"
              autoCapitalize="words"
              label={t('editorActs.fields.replacedBy')}
              hint={t('editorActs.hints.replacedBy')}
            />
          </>
        )}
      </Card>
    </>
  );
}
