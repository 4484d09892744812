import { formatIncompletePhoneNumber } from 'libphonenumber-js/min';
import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { SectionTitle } from '../../../components/ui/SectionTitle';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { FormTextField } from '../../../components/ui/TextField';
import { CONTACT_METHODS } from '../../../constants/requests';
import { useAccount } from '../../../hooks/useAuth';
import type { ContactRequestValues } from '../../../validation/requests';

interface ContactMethodCardProps {
  form: UseFormReturn<ContactRequestValues>;
  /** Fills the empty phone field when that method is chosen. */
  knownPhone?: string;
}

export function ContactMethodCard({ form, knownPhone }: ContactMethodCardProps): ReactElement {
  const { t } = useTranslation();
  const email = useAccount()?.email;
  const { field: method } = useController({ control: form.control, name: 'preferredMethod' });
  const needsPhone = method.value === 'phone';

  function chooseMethod(id: ContactRequestValues['preferredMethod']): void {
    if (id === 'phone' && knownPhone && !form.getValues('phone')) {
      form.setValue('phone', formatIncompletePhoneNumber(knownPhone));
    }
    method.onChange(id);
  }

  return (
    <Card>
      <SectionTitle title={t('requests.form.methodQuestion')} />
      <SegmentedControl
        label={t('requests.form.methodQuestion')}
        options={CONTACT_METHODS.map((id) => ({ id, label: t(`requests.methods.${id}`) }))}
        value={method.value}
        onChange={chooseMethod}
      />
      {needsPhone && (
        <FormTextField
          autoFocus={!form.getValues('phone')}
          form={form}
          name="phone"
          kind="phone"
          icon="call-outline"
          label={t('requests.form.phone')}
        />
      )}
      <AppText variant="caption" color="textSecondary">
        {t(needsPhone ? 'requests.form.revealsEmailAndPhone' : 'requests.form.revealsEmail', {
          email,
        })}
      </AppText>
    </Card>
  );
}
