import type { ReactElement } from 'react';
import { useController, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/ui/Card';
import { Chip } from '../../../components/ui/Chip';
import { SelectField } from '../../../components/ui/SelectField';
import { Row } from '../../../components/ui/Stack';
import { FormTextField } from '../../../components/ui/TextField';
import { useFormCategories } from '../../../hooks/useEditorForms';
import { useReferenceData } from '../../../hooks/useReferenceData';
import type { LegalFormValues } from '../../../validation/publishing';
import { ReviewSwitch } from './ReviewSwitch';

const MAX_SUGGESTION_COUNT = 6;

interface FieldsProps {
  form: UseFormReturn<LegalFormValues>;
}

function CategorySuggestions({ form }: FieldsProps): ReactElement | null {
  const typedText = useWatch({ control: form.control, name: 'category' });
  const suggestions = useFormCategories()
    .filter(
      (category) =>
        category !== typedText && category.toLowerCase().includes(typedText.trim().toLowerCase()),
    )
    .slice(0, MAX_SUGGESTION_COUNT);
  if (suggestions.length === 0) return null;
  return (
    <Row wrap style={{ rowGap: 0 }}>
      {suggestions.map((category) => (
        <Chip
          key={category}
          label={category}
          onPress={() =>
            form.setValue('category', category, { shouldDirty: true, shouldValidate: true })
          }
        />
      ))}
    </Row>
  );
}

export function FormDetailFields({ form }: FieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const { value: areaIds, onChange: setAreaIds } = useController({
    control,
    name: 'practiceAreas',
  }).field;
  const { value: awaitingReview, onChange: setAwaitingReview } = useController({
    control,
    name: 'awaitingReview',
  }).field;
  const practiceAreas = useReferenceData().data?.practiceAreas ?? [];
  return (
    <>
      <Card>
        <FormTextField
          form={form}
          name="title"
          nextField="category"
          label={t('blogs.editorial.title')}
        />
        <FormTextField
          form={form}
          name="category"
          nextField="description"
          label={t('forms.editor.category')}
        />
        <CategorySuggestions form={form} />
        <FormTextField
          form={form}
          name="description"
          multiline
          label={t('forms.editor.description')}
          hint={t('forms.editor.descriptionHint')}
        />
        <SelectField
          label={t('forms.editor.areas')}
          hint={t('forms.editor.areasHint')}
          options={practiceAreas}
          maxCount={practiceAreas.length}
          selectedIds={areaIds}
          onChange={setAreaIds}
        />
      </Card>
      <ReviewSwitch value={awaitingReview} onChange={setAwaitingReview} />
    </>
  );
}
