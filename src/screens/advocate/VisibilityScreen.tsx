import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AdvocateCard } from '../../components/directory/AdvocateCard';
import { ProfileStatusPill } from '../../components/directory/ProfileStatusPill';
import { PlaceholderScreen } from '../../components/layout/PlaceholderScreen';
import { Footer, Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { TopBar } from '../../components/layout/TopBar';
import { Button } from '../../components/ui/Button';
import { Card, RowGroup } from '../../components/ui/Card';
import { SwitchRow } from '../../components/ui/ListRow';
import { ErrorNotice } from '../../components/ui/Notice';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useOwnProfile, useSetVisibility } from '../../hooks/useOwnProfile';
import type { ScreenProps } from '../../navigation/types';
import { VerificationSteps } from './profile/VerificationSteps';

export function VisibilityScreen({ navigation }: ScreenProps<'Visibility'>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const query = useOwnProfile();
  const setVisibility = useSetVisibility();
  if (!query.data) return <PlaceholderScreen title={t('profile.visibilityTitle')} query={query} />;

  const profile = query.data;
  const { accountId, status, visible } = profile;
  const hiddenHint = t(status === 'verified' ? 'profile.hiddenHint' : 'profile.lockedHint');
  const needsEdit = status === 'draft' || status === 'rejected';

  return (
    <Screen>
      <TopBar title={t('profile.visibilityTitle')} />
      <ScrollBody onRefresh={query.refetch}>
        <Card>
          <SectionTitle
            title={t('profile.verification')}
            trailing={<ProfileStatusPill status={status} />}
          />
          <VerificationSteps profile={profile} />
        </Card>
        <RowGroup>
          <SwitchRow
            icon={visible ? 'eye-outline' : 'eye-off-outline'}
            tone={visible ? 'success' : 'neutral'}
            title={t(visible ? 'profile.visible' : 'profile.hidden')}
            subtitle={visible ? t('profile.visibleHint') : hiddenHint}
            value={setVisibility.isPending ? setVisibility.variables : visible}
            onChange={setVisibility.mutate}
            disabled={status !== 'verified' || !isOnline || setVisibility.isPending}
          />
        </RowGroup>
        <ErrorNotice error={setVisibility.error} />
        <SectionTitle title={t('profile.previewTitle')} />
        <AdvocateCard
          advocate={profile}
          onPress={
            visible ? (): void => navigation.navigate('AdvocateDetail', { accountId }) : undefined
          }
        />
      </ScrollBody>
      <Footer>
        <Button
          variant={needsEdit ? 'primary' : 'tonal'}
          icon="create-outline"
          label={t('profile.editProfile')}
          onPress={() => navigation.navigate('ProfileEditor')}
        />
      </Footer>
    </Screen>
  );
}
