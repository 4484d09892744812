import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/ui/Notice';
import { useOwnProfile } from '../../../hooks/useOwnProfile';

const BANNERS = {
  draft: { tone: 'warning', icon: 'create-outline', screen: 'ProfileEditor' },
  rejected: { tone: 'error', icon: 'alert-circle-outline', screen: 'ProfileEditor' },
  verified: { tone: 'primary', icon: 'eye-off-outline', screen: 'Visibility' },
} as const;

/** Shows an advocate the step that is theirs to take before people can find them. */
export function ProfileBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useOwnProfile().data;
  if (!profile || profile.visible || profile.status === 'pending') return null;

  const { screen, ...appearance } = BANNERS[profile.status];
  return (
    <Notice
      {...appearance}
      title={t(`directory.banner.${profile.status}.title`)}
      message={t(`directory.banner.${profile.status}.message`)}
      onPress={() => navigation.navigate(screen)}
    />
  );
}
