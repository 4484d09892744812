import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Profile } from '../../hooks/useOwnProfile';
import { Notice } from '../ui/Notice';

export function YearConflictNotice({ profile }: { profile: Profile }): ReactElement | null {
  const { t } = useTranslation();
  const { conflictingYear, enrolmentYear } = profile;
  if (conflictingYear === null || enrolmentYear === null) return null;
  return (
    <Notice
      tone="warning"
      title={t('verification.yearConflictTitle')}
      message={t('verification.yearConflict', { numberYear: conflictingYear, enrolmentYear })}
    />
  );
}
