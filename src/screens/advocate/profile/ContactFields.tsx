import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/ui/Card';
import { SwitchRow } from '../../../components/ui/ListRow';
import { SectionTitle } from '../../../components/ui/SectionTitle';
import { Column } from '../../../components/ui/Stack';
import { FormTextField } from '../../../components/ui/TextField';
import type { FieldGroupProps } from './types';

interface DisclosureSwitchProps extends Pick<FieldGroupProps, 'form'> {
  name: 'showPhone' | 'showEmail';
  /** The text field that the switch makes public, and therefore required. */
  disclosedName: 'phone' | 'officeEmail';
}

function DisclosureSwitch({ form, name, disclosedName }: DisclosureSwitchProps): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name, rules: { deps: disclosedName } });

  function changeDisclosure(isShown: boolean): void {
    field.onChange(isShown);
    if (isShown && !form.getValues(disclosedName)) form.setFocus(disclosedName);
  }

  return (
    <SwitchRow
      title={t(`profile.fields.${name}`)}
      subtitle={t(`profile.hints.${name}`)}
      value={field.value}
      onChange={changeDisclosure}
    />
  );
}

export function ContactFields({ form }: FieldGroupProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <SectionTitle title={t('profile.sections.contact')} />
      <Column>
        <FormTextField
          form={form}
          name="phone"
          nextField="officeEmail"
          kind="phone"
          icon="call-outline"
          label={t('profile.fields.phone')}
        />
        <DisclosureSwitch form={form} name="showPhone" disclosedName="phone" />
        <FormTextField
          form={form}
          name="officeEmail"
          kind="email"
          icon="mail-outline"
          returnKeyType="done"
          label={t('profile.fields.officeEmail')}
        />
        <DisclosureSwitch form={form} name="showEmail" disclosedName="officeEmail" />
      </Column>
    </Card>
  );
}
