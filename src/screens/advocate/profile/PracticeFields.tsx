import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CitySheet, type ChosenCity } from '../../../components/directory/CitySheet';
import { Card } from '../../../components/ui/Card';
import { SectionTitle } from '../../../components/ui/SectionTitle';
import { PickerField, SelectField } from '../../../components/ui/SelectField';
import { FormTextField } from '../../../components/ui/TextField';
import { MAX_LANGUAGES, MAX_PRACTICE_AREAS } from '../../../constants/profile';
import { usePracticeAreaSearch } from '../../../hooks/usePracticeAreaSearch';
import type { FieldGroupProps } from './types';

export function PracticeFields({ form, referenceData }: FieldGroupProps): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const areas = useController({ control, name: 'practiceAreas' });
  const languages = useController({ control, name: 'languages' });
  const city = useController({ control, name: 'city' });
  const state = useController({ control, name: 'state' });
  const areaSearch = usePracticeAreaSearch();
  const [isCitySheetOpen, setIsCitySheetOpen] = useState(false);

  /** The first state suggests the bar council. A later move does not change where one enrolled. */
  function chooseState(stateId: ChosenCity['state']): void {
    const chosenState = referenceData.states.find(({ id }) => id === stateId);
    if (!chosenState) return;
    state.field.onChange(chosenState.id);
    if (!form.getValues('barCouncil')) form.setValue('barCouncil', chosenState.barCouncil);
  }

  function chooseCity(chosenCity: ChosenCity): void {
    city.field.onChange(chosenCity.name);
    chooseState(chosenCity.state);
  }

  return (
    <Card>
      <SectionTitle title={t('profile.sections.practice')} />
      <SelectField
        {...areaSearch}
        label={t('profile.fields.practiceAreas')}
        hint={t('profile.hints.practiceAreas', { max: MAX_PRACTICE_AREAS })}
        options={referenceData.practiceAreas}
        maxCount={MAX_PRACTICE_AREAS}
        selectedIds={areas.field.value}
        onChange={areas.field.onChange}
        error={areas.fieldState.error?.message}
      />
      <PickerField
        label={t('profile.fields.city')}
        valueText={city.field.value}
        error={city.fieldState.error?.message}
        onPress={() => setIsCitySheetOpen(true)}
      />
      <SelectField
        label={t('profile.fields.state')}
        options={referenceData.states}
        selectedIds={state.field.value ? [state.field.value] : []}
        onChange={([stateId]) => chooseState(stateId)}
        error={state.fieldState.error?.message}
      />
      <SelectField
        label={t('profile.fields.languages')}
        options={referenceData.languages}
        maxCount={MAX_LANGUAGES}
        selectedIds={languages.field.value}
        onChange={languages.field.onChange}
      />
      <FormTextField
        form={form}
        name="courts"
        multiline
        autoCapitalize="words"
        label={t('profile.fields.courts')}
        hint={t('profile.hints.courts')}
      />
      {isCitySheetOpen && (
        <CitySheet onChoose={chooseCity} onClose={() => setIsCitySheetOpen(false)} />
      )}
    </Card>
  );
}
