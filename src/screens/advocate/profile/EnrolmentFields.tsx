import type { ReactElement } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CouncilConflictNotice } from '../../../components/directory/CouncilConflictNotice';
import { YearConflictNotice } from '../../../components/directory/YearConflictNotice';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { SectionTitle } from '../../../components/ui/SectionTitle';
import { SelectField } from '../../../components/ui/SelectField';
import { FormTextField } from '../../../components/ui/TextField';
import { suggestEnrolmentYear } from '../../../validation/profile';
import { CertificatePicker } from './CertificatePicker';
import type { FieldGroupProps } from './types';

export function EnrolmentFields({ form, profile, referenceData }: FieldGroupProps): ReactElement {
  const { t } = useTranslation();
  const barCouncil = useController({ control: form.control, name: 'barCouncil' });
  const numberField = useController({ control: form.control, name: 'enrolmentNo' }).field;
  const { dirtyFields } = useFormState({ control: form.control });
  const areCouncilsSaved = !dirtyFields.enrolmentNo && !dirtyFields.barCouncil;
  const areYearsSaved = !dirtyFields.enrolmentNo && !dirtyFields.enrolmentYear;

  /** The year follows the number, unless the advocate has entered another one. */
  function changeNumber(enrolmentNo: string): void {
    const { enrolmentNo: previousNumber, enrolmentYear } = form.getValues();
    const isYearDerived =
      !enrolmentYear || enrolmentYear === suggestEnrolmentYear(previousNumber, profile);
    const suggestedYear = suggestEnrolmentYear(enrolmentNo, profile);
    numberField.onChange(enrolmentNo);
    if (isYearDerived && suggestedYear !== enrolmentYear)
      form.setValue('enrolmentYear', suggestedYear, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <Card>
      <SectionTitle title={t('profile.sections.enrolment')} />
      {profile.status === 'verified' && (
        <AppText variant="caption" color="textSecondary">
          {t('profile.hints.verifiedEnrolment')}
        </AppText>
      )}
      <SelectField
        label={t('profile.fields.barCouncil')}
        hint={t('profile.hints.barCouncil')}
        options={referenceData.barCouncils}
        selectedIds={barCouncil.field.value ? [barCouncil.field.value] : []}
        onChange={([id]) => barCouncil.field.onChange(id)}
        error={barCouncil.fieldState.error?.message}
      />
      <FormTextField
        form={form}
        name="enrolmentNo"
        nextField="enrolmentYear"
        autoCapitalize="characters"
        autoCorrect={false}
        label={t('profile.fields.enrolmentNo')}
        hint={t('profile.hints.enrolmentNo')}
        onChangeText={changeNumber}
      />
      <FormTextField
        form={form}
        name="enrolmentYear"
        nextField="phone"
        kind="number"
        maxLength={4}
        label={t('profile.fields.enrolmentYear')}
        hint={profile.enrolmentYear === null ? t('profile.hints.enrolmentYear') : undefined}
      />
      {areCouncilsSaved && <CouncilConflictNotice profile={profile} />}
      {areYearsSaved && <YearConflictNotice profile={profile} />}
      <CertificatePicker certificate={profile.certificate} />
    </Card>
  );
}
