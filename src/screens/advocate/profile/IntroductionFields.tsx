import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/ui/Card';
import { FormTextField } from '../../../components/ui/TextField';
import { MAX_BIO_LENGTH } from '../../../constants/profile';
import { PhotoPicker } from './PhotoPicker';
import type { FieldGroupProps } from './types';

export function IntroductionFields({ form, profile }: FieldGroupProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <PhotoPicker profile={profile} />
      <FormTextField
        form={form}
        name="displayName"
        nextField="bio"
        kind="name"
        label={t('profile.fields.displayName')}
        hint={t(
          profile.status === 'verified'
            ? 'profile.hints.verifiedName'
            : 'profile.hints.displayName',
        )}
      />
      <FormTextField
        form={form}
        name="bio"
        multiline
        label={t('profile.fields.bio')}
        hint={t('profile.hints.bio')}
        characterLimit={MAX_BIO_LENGTH}
      />
    </Card>
  );
}
