import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SuspensionNotice } from '../../../components/SuspensionNotice';
import { Notice } from '../../../components/ui/Notice';
import { useIsSuspended } from '../../../hooks/useIsSuspended';
import { useOwnProfile } from '../../../hooks/useOwnProfile';

const BANNERS = {
  draft: { tone: 'warning', icon: 'create-outline', screen: 'ProfileEditor' },
  pending: { tone: 'pending', icon: 'time-outline', screen: 'Visibility' },
  rejected: { tone: 'error', icon: 'alert-circle-outline', screen: 'ProfileEditor' },
  verified: { tone: 'primary', icon: 'eye-off-outline', screen: 'Visibility' },
} as const;

/** Shows an advocate the next step before people can find them. */
export function ProfileBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useOwnProfile().data;
  if (useIsSuspended()) return <SuspensionNotice />;
  if (!profile || profile.visible) return null;

  const { screen, ...appearance } = BANNERS[profile.status];
  return (
    <Notice
      {...appearance}
      title={t(`profile.banner.${profile.status}.title`)}
      message={t(`profile.banner.${profile.status}.message`)}
      onPress={() => navigation.navigate(screen)}
    />
  );
}
