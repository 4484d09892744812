import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RemovableRow } from '../../../components/publishing/RemovableRow';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { SectionTitle } from '../../../components/ui/SectionTitle';
import { SelectField } from '../../../components/ui/SelectField';
import { Column } from '../../../components/ui/Stack';
import { MAX_LINK_COUNT } from '../../../constants/publishing';
import { useReferenceData } from '../../../hooks/useReferenceData';
import {
  formatFormCaption,
  isFileOf,
  listFormGroups,
  type FormGroup,
} from '../../../utils/formGroups';
import {
  describeSectionLink,
  getSectionLinkKey,
  type SectionLink,
} from '../../../utils/sectionLinks';
import type { BlogValues } from '../../../validation/publishing';
import { FormPickerSheet } from './FormPickerSheet';
import { SectionPickerSheet } from './SectionPickerSheet';

interface FieldProps {
  control: Control<BlogValues>;
}

function PracticeAreaField({ control }: FieldProps): ReactElement {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'practiceArea' }).field;
  const practiceAreas = useReferenceData().data?.practiceAreas ?? [];
  return (
    <SelectField
      label={t('blogs.editor.area')}
      hint={t('blogs.editor.areaHint')}
      options={[{ id: '', label: t('blogs.editor.noArea') }, ...practiceAreas]}
      selectedIds={value ? [value] : []}
      onChange={([id]) => onChange(id || null)}
    />
  );
}

function SectionLinksField({ control }: FieldProps): ReactElement {
  const { t } = useTranslation();
  const { value: links, onChange } = useController({ control, name: 'sectionLinks' }).field;
  const [isPicking, setIsPicking] = useState(false);

  function omitLink(link: SectionLink): SectionLink[] {
    return links.filter((other) => getSectionLinkKey(other) !== getSectionLinkKey(link));
  }

  function addLink(link: SectionLink): void {
    onChange([...omitLink(link), link]);
    setIsPicking(false);
  }

  return (
    <Column>
      {links.map((link) => (
        <RemovableRow
          key={getSectionLinkKey(link)}
          icon="library-outline"
          {...describeSectionLink(link)}
          removeIcon="close"
          onRemove={() => onChange(omitLink(link))}
        />
      ))}
      <Button
        isCompact
        variant="tonal"
        icon="add"
        label={t('blogs.editor.addSection')}
        disabled={links.length >= MAX_LINK_COUNT}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && <SectionPickerSheet onPick={addLink} onClose={() => setIsPicking(false)} />}
    </Column>
  );
}

function FormLinksField({ control }: FieldProps): ReactElement {
  const { t } = useTranslation();
  const { value: forms, onChange } = useController({ control, name: 'forms' }).field;
  const [isPicking, setIsPicking] = useState(false);

  function toggleForm(form: FormGroup): void {
    const others = forms.filter((file) => !isFileOf(form, file));
    onChange(others.length < forms.length ? others : [...forms, ...form.files]);
  }

  return (
    <Column>
      {listFormGroups(forms).map((form) => (
        <RemovableRow
          key={form.id}
          icon="document-text-outline"
          tone="warning"
          title={form.title}
          subtitle={form.published ? formatFormCaption(form) : t('blogs.editor.draftForm')}
          removeIcon="close"
          onRemove={() => toggleForm(form)}
        />
      ))}
      <Button
        isCompact
        variant="tonal"
        icon="add"
        label={t('blogs.editor.addForms')}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <FormPickerSheet
          selectedForms={forms}
          onToggle={toggleForm}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Column>
  );
}

export function BlogLinkFields({ control }: FieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <SectionTitle title={t('blogs.editor.links')} />
      <PracticeAreaField control={control} />
      <SectionLinksField control={control} />
      <FormLinksField control={control} />
    </Card>
  );
}
