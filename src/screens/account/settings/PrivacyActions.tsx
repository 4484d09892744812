import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { SectionTitle } from '../../../components/ui/SectionTitle';
import {
  useExportAccountData,
  useRequestDeletion,
  useSignOutOtherDevices,
} from '../../../hooks/useAccountSettings';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { askConfirmation, showError, showSuccess } from '../../../stores/feedbackStore';
import { ChangeEmailSheet } from './ChangeEmailSheet';
import { PasswordSheet } from './PasswordSheet';

export function PrivacyActions(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const signOutOthers = useSignOutOtherDevices();
  const exportData = useExportAccountData();
  const requestDeletion = useRequestDeletion();
  const [openSheet, setOpenSheet] = useState<'email' | 'export' | 'deletion' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  async function confirmSignOutOthers(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('account.signOutOthers'),
      message: t('account.signOutOthersMessage'),
      confirmLabel: t('account.signOut'),
    });
    if (isConfirmed)
      signOutOthers.mutate(undefined, {
        onSuccess: () => showSuccess(t('account.signedOutOthers')),
        onError: showError,
      });
  }

  return (
    <>
      <SectionTitle title={t('account.groups.privacy')} />
      <RowGroup>
        <ListRow
          icon="key-outline"
          title={t('account.changePassword')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <ListRow
          icon="mail-outline"
          title={t('account.changeEmail')}
          onPress={() => setOpenSheet('email')}
        />
        <ListRow
          icon="ban-outline"
          title={t('requests.block.listTitle')}
          onPress={() => navigation.navigate('BlockedPeople')}
        />
        <ListRow
          icon="phone-portrait-outline"
          title={t('account.signOutOthers')}
          actionIcon={null}
          disabled={!isOnline || signOutOthers.isPending}
          onPress={confirmSignOutOthers}
        />
        <ListRow
          icon="share-outline"
          title={t('account.exportData')}
          subtitle={t('account.exportDataHint')}
          actionIcon={null}
          disabled={!isOnline}
          onPress={() => setOpenSheet('export')}
        />
        <ListRow
          icon="trash-outline"
          tone="error"
          title={t('account.requestDeletion')}
          actionIcon={null}
          disabled={!isOnline}
          onPress={() => setOpenSheet('deletion')}
        />
      </RowGroup>
      {openSheet === 'email' && <ChangeEmailSheet onClose={closeSheet} />}
      {openSheet === 'export' && (
        <PasswordSheet
          title={t('account.exportData')}
          message={t('account.exportMessage')}
          confirmLabel={t('account.exportConfirm')}
          mutation={exportData}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'deletion' && (
        <PasswordSheet
          isDestructive
          title={t('account.deletionTitle')}
          message={t('account.deletionMessage')}
          confirmLabel={t('account.deletionConfirm')}
          mutation={requestDeletion}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
