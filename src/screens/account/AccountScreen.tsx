import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GradientHeader } from '../../components/layout/GradientHeader';
import { HeaderChip } from '../../components/layout/HeaderChip';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { SuspensionNotice } from '../../components/SuspensionNotice';
import { RowGroup } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { useAccount } from '../../hooks/useAuth';
import { useQueuedItemCount } from '../../hooks/useEditorSummary';
import { useUnreadCounts } from '../../hooks/useUnreadCounts';
import type { TabScreenProps } from '../../navigation/types';
import { IdentityCard } from './settings/IdentityCard';
import { PracticeLinks } from './settings/PracticeLinks';
import { PreferenceSettings } from './settings/PreferenceSettings';
import { PrivacyActions } from './settings/PrivacyActions';
import { SignOutButton } from './settings/SignOutButton';

export function AccountScreen({ navigation }: TabScreenProps<'Account'>): ReactElement | null {
  const { t } = useTranslation();
  const account = useAccount();
  const unreadCounts = useUnreadCounts();
  const queuedItemCount = useQueuedItemCount();
  // The screen stays mounted during the transition to Sign in.
  if (!account) return null;

  return (
    <Screen>
      <ScrollBody
        hero={
          <GradientHeader
            isHero
            title={t('common.tabs.Account')}
            actions={
              <HeaderChip
                icon="call"
                label={t('help.title')}
                onPress={() => navigation.navigate('HelpNow')}
              />
            }
          />
        }
      >
        <IdentityCard account={account} />
        {account.suspended && <SuspensionNotice />}
        {account.isEditor && (
          <RowGroup>
            <ListRow
              icon="construct-outline"
              tone="pending"
              title={t('verification.editorTitle')}
              subtitle={t('verification.editorSubtitle')}
              badgeCount={queuedItemCount}
              onPress={() => navigation.navigate('EditorHome')}
            />
          </RowGroup>
        )}
        {account.role === 'advocate' && <PracticeLinks unreadCount={unreadCounts.inbox} />}
        <SectionTitle title={t('account.groups.activity')} />
        <RowGroup>
          <ListRow
            icon="chatbubbles-outline"
            title={t('account.links.MyRequests')}
            badgeCount={unreadCounts.mine}
            onPress={() => navigation.navigate('MyRequests')}
          />
          <ListRow
            icon="bookmark-outline"
            title={t('account.links.Bookmarks')}
            onPress={() => navigation.navigate('Bookmarks')}
          />
          <ListRow
            icon="download-outline"
            title={t('account.links.Downloads')}
            subtitle={t('account.downloadsHint')}
            onPress={() => navigation.navigate('Downloads')}
          />
        </RowGroup>
        <PreferenceSettings />
        <PrivacyActions />
        <RowGroup>
          <ListRow
            icon="information-circle-outline"
            title={t('account.about.title')}
            onPress={() => navigation.navigate('About')}
          />
        </RowGroup>
        <SignOutButton />
      </ScrollBody>
    </Screen>
  );
}
