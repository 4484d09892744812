import { formatIncompletePhoneNumber } from 'libphonenumber-js/min';
import { useTranslation } from 'react-i18next';

import { hasAdvocateTitle } from '../../server/src/shared/honorifics';
import { buildDeepLink } from '../navigation/deepLinks';
import { getServices } from '../services/registry';
import { showError } from '../stores/feedbackStore';
import { formatEnrolmentNumber } from '../utils/formatEnrolmentNumber';
import { formatLocation } from '../utils/formatLocation';
import type { Profile } from './useOwnProfile';
import { useReferenceLabel } from './useReferenceData';

type SharedField = 'accountId' | 'displayName' | 'practiceAreas' | 'city' | 'state' | 'enrolmentNo';

/** Holds `phone` and `officeEmail` only if the advocate shows them. */
type PublicProfile = Pick<Profile, SharedField> & Partial<Pick<Profile, 'phone' | 'officeEmail'>>;

/** Returns a function that shares a profile as text, which a person without the app can use. */
export function useShareProfile(): (profile: PublicProfile) => void {
  const { t } = useTranslation();
  const getLabel = useReferenceLabel();

  return ({
    accountId,
    displayName,
    practiceAreas,
    city,
    state,
    enrolmentNo,
    phone,
    officeEmail,
  }) => {
    const link = buildDeepLink({ name: 'AdvocateDetail', params: { accountId } });
    const lines = [
      hasAdvocateTitle(displayName) ? displayName : t('profile.share.name', { name: displayName }),
      getLabel('practiceAreas', practiceAreas),
      formatLocation(city, getLabel('states', state)),
      `${t('profile.fields.enrolmentNo')}: ${formatEnrolmentNumber(enrolmentNo)}`,
      phone && `${t('profile.fields.phone')}: ${formatIncompletePhoneNumber(phone)}`,
      officeEmail && `${t('profile.fields.officeEmail')}: ${officeEmail}`,
      `${t('profile.share.link')}: ${link}`,
    ];
    getServices().sharing.shareText(lines.filter(Boolean).join('\n')).catch(showError);
  };
}
