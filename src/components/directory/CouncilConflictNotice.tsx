import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Profile } from '../../hooks/useOwnProfile';
import { useReferenceLabel } from '../../hooks/useReferenceData';
import { Notice } from '../ui/Notice';

export function CouncilConflictNotice({ profile }: { profile: Profile }): ReactElement | null {
  const { t } = useTranslation();
  const getLabel = useReferenceLabel();
  const { conflictingBarCouncil, barCouncil } = profile;
  if (!conflictingBarCouncil || !barCouncil) return null;
  return (
    <Notice
      tone="warning"
      title={t('verification.councilConflictTitle')}
      message={t('verification.councilConflict', {
        numberCouncil: getLabel('barCouncils', conflictingBarCouncil),
        barCouncil: getLabel('barCouncils', barCouncil),
      })}
    />
  );
}
