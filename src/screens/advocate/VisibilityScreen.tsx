import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AdvocateCard } from '../../components/directory/AdvocateCard';
import { ProfileStatusPill } from '../../components/directory/ProfileStatusPill';
import { PlaceholderScreen } from '../../components/layout/PlaceholderScreen';
import { Footer, Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { TopBar } from '../../components/layout/TopBar';
import { SuspensionNotice } from '../../components/SuspensionNotice';
import { Button } from '../../components/ui/Button';
import { Card, RowGroup } from '../../components/ui/Card';
import { SwitchRow } from '../../components/ui/ListRow';
import { ErrorNotice } from '../../components/ui/Notice';
import { Pill } from '../../components/ui/Pill';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { Row } from '../../components/ui/Stack';
import { SPACING } from '../../constants/theme';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useIsSuspended } from '../../hooks/useIsSuspended';
import { useOwnProfile, useSetVisibility } from '../../hooks/useOwnProfile';
import { useShareProfile } from '../../hooks/useShareProfile';
import type { ScreenProps } from '../../navigation/types';
import { VerificationSteps } from './profile/VerificationSteps';

const APPEARANCES = {
  visible: { icon: 'eye-outline', tone: 'success' },
  hidden: { icon: 'eye-off-outline', tone: 'neutral' },
} as const;

export function VisibilityScreen({ navigation }: ScreenProps<'Visibility'>): ReactElement {
  const { t } = useTranslation();
  const isSuspended = useIsSuspended();
  const isOnline = useIsOnline();
  const query = useOwnProfile();
  const setVisibility = useSetVisibility();
  const shareProfile = useShareProfile();
  if (!query.data) return <PlaceholderScreen title={t('profile.visibilityTitle')} query={query} />;

  const profile = query.data;
  const { accountId, status, visible } = profile;
  const hiddenHint = t(status === 'verified' ? 'profile.hiddenHint' : 'profile.lockedHint');
  const appearance = APPEARANCES[visible ? 'visible' : 'hidden'];
  const needsEdit = status === 'draft' || status === 'rejected';

  function shareOwnProfile(): void {
    shareProfile({
      ...profile,
      phone: profile.showPhone ? profile.phone : null,
      officeEmail: profile.showEmail ? profile.officeEmail : null,
    });
  }

  return (
    <Screen>
      <TopBar
        title={t('profile.visibilityTitle')}
        actions={
          <View style={{ marginRight: SPACING.sm }}>
            <Pill {...appearance} label={t(visible ? 'profile.visible' : 'profile.hidden')} />
          </View>
        }
      />
      <ScrollBody onRefresh={query.refetch}>
        {isSuspended && <SuspensionNotice />}
        <Card>
          <SectionTitle
            title={t('profile.verification')}
            trailing={<ProfileStatusPill status={status} />}
          />
          <VerificationSteps profile={profile} />
        </Card>
        <RowGroup>
          <SwitchRow
            {...appearance}
            title={t('profile.showInSearch')}
            subtitle={visible ? t('profile.visibleHint') : hiddenHint}
            value={setVisibility.isPending ? setVisibility.variables : visible}
            onChange={setVisibility.mutate}
            disabled={status !== 'verified' || isSuspended || !isOnline || setVisibility.isPending}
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
        <Row wrap>
          <Button
            fill
            variant={needsEdit ? 'primary' : 'tonal'}
            icon="create-outline"
            label={t('profile.editProfile')}
            onPress={() => navigation.navigate('ProfileEditor')}
          />
          {visible && (
            <Button
              fill
              icon="share-social-outline"
              label={t('profile.share.action')}
              onPress={shareOwnProfile}
            />
          )}
        </Row>
      </Footer>
    </Screen>
  );
}
