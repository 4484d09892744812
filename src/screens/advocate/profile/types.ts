import type { UseFormReturn } from 'react-hook-form';

import type { Profile } from '../../../hooks/useOwnProfile';
import type { ReferenceData } from '../../../hooks/useReferenceData';
import type { ProfileValues } from '../../../validation/profile';

export interface FieldGroupProps {
  form: UseFormReturn<ProfileValues>;
  /** The profile as the server last saved it. */
  profile: Profile;
  referenceData: ReferenceData;
}
