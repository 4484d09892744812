import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { SectionTitle } from '../../../components/ui/SectionTitle';
import { useOwnProfile } from '../../../hooks/useOwnProfile';
import { useRefetchOnFocus } from '../../../hooks/useRefetchOnFocus';

export function PracticeLinks({ unreadCount }: { unreadCount: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: profile, refetch } = useOwnProfile();
  useRefetchOnFocus(refetch);
  const visibility =
    profile &&
    `${t(`profile.status.${profile.status}`)} · ${t(profile.visible ? 'profile.visible' : 'profile.hidden')}`;

  return (
    <>
      <SectionTitle title={t('account.groups.practice')} />
      <RowGroup>
        <ListRow
          icon="file-tray-outline"
          title={t('account.links.Inbox')}
          badgeCount={unreadCount}
          onPress={() => navigation.navigate('Inbox')}
        />
        <ListRow
          icon="id-card-outline"
          title={t('profile.editProfile')}
          onPress={() => navigation.navigate('ProfileEditor')}
        />
        <ListRow
          icon="eye-outline"
          title={t('profile.visibilityTitle')}
          subtitle={visibility}
          onPress={() => navigation.navigate('Visibility')}
        />
      </RowGroup>
    </>
  );
}
