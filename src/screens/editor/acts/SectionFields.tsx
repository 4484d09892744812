import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/ui/Card';
import { SwitchRow } from '../../../components/ui/ListRow';
import { SelectField } from '../../../components/ui/SelectField';
import { FormTextField } from '../../../components/ui/TextField';
import type { Act } from '../../../services/acts/types';
import { NOTICE_KINDS, type SectionValues } from '../../../validation/sections';

interface SectionFieldsProps {
  form: UseFormReturn<SectionValues>;
  unitName: Act['unitName'];
  isNewSection: boolean;
  /** Keeps a prefilled notice in view, since Save publishes it. */
  isNoticeFirst: boolean;
}

export function SectionFields({
  form,
  unitName,
  isNewSection,
  isNoticeFirst,
}: SectionFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { value: noticeKind, onChange: setNoticeKind } = useController({
    control: form.control,
    name: 'noticeKind',
  }).field;
  const { value: isRepealed, onChange: setIsRepealed } = useController({
    control: form.control,
    name: 'isRepealed',
  }).field;
  const noticeOptions = NOTICE_KINDS.map((id) => ({ id, label: t(`acts.notices.${id}`) }));

  const noticeCard = (
    <Card>
      <SelectField
        label={t('editorActs.fields.noticeKind')}
        hint={t('editorActs.hints.noticeKind')}
        options={[{ id: 'none', label: t('editorActs.none') }, ...noticeOptions]}
        selectedIds={[noticeKind]}
        onChange={([id]) => setNoticeKind(id)}
      />
      {noticeKind !== 'none' && (
        <FormTextField
          form={form}
          name="noticeText"
          multiline
          label={t('editorActs.fields.noticeText')}
        />
      )}
    </Card>
  );

  return (
    <>
      {isNoticeFirst && noticeCard}
      <Card>
        <FormTextField
          form={form}
          name="number"
          nextField="heading"
          autoCapitalize="characters"
          autoCorrect={false}
          label={t('editorActs.fields.number')}
        />
        <FormTextField
          form={form}
          name="heading"
          nextField="text"
          label={t('editorActs.fields.heading')}
        />
        <FormTextField
          form={form}
          name="text"
          isLongText
          autoCorrect={false}
          label={t('editorActs.fields.text')}
          hint={t('editorActs.hints.text')}
        />
      </Card>
      {!isNoticeFirst && noticeCard}
      <Card>
        <FormTextField
          form={form}
          name="chapterLabel"
          nextField="chapterTitle"
          label={t('editorActs.fields.chapterLabel')}
          hint={t('editorActs.hints.chapterLabel')}
        />
        <FormTextField
          form={form}
          name="chapterTitle"
          label={t('editorActs.fields.chapterTitle')}
          hint={t(`editorActs.hints.${isNewSection ? 'newSectionChapter' : 'chapterTitle'}`)}
        />
        <SwitchRow
          title={t(`editorActs.${unitName}.isRepealed`)}
          value={isRepealed}
          onChange={setIsRepealed}
        />
      </Card>
    </>
  );
}
