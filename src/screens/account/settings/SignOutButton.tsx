import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui/Button';
import { signOut } from '../../../hooks/useAuth';
import { countPendingBookmarkChanges } from '../../../stores/bookmarkStore';
import { countDrafts } from '../../../stores/draftStore';
import { askConfirmation, showError } from '../../../stores/feedbackStore';
import { countOutboxMessages } from '../../../stores/outboxStore';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();

  /** Returns a line for each kind of data that exists only on this phone. */
  async function listUnsentData(): Promise<string[]> {
    const counts = [
      ['messages', await countOutboxMessages()],
      ['drafts', await countDrafts()],
      ['bookmarkChanges', await countPendingBookmarkChanges()],
    ] as const;
    return counts
      .filter(([, count]) => count > 0)
      .map(([kind, count]) => `• ${t(`account.unsent.${kind}`, { count })}`);
  }

  async function confirmSignOut(): Promise<void> {
    const unsentLines = await listUnsentData();
    const hasUnsentData = unsentLines.length > 0;
    const warningLines = hasUnsentData ? [t('account.unsent.warning'), ...unsentLines, ''] : [];
    const isConfirmed = await askConfirmation({
      title: t('account.signOutTitle'),
      message: [...warningLines, t('account.signOutMessage')].join('\n'),
      confirmLabel: t('account.signOut'),
      isDestructive: hasUnsentData,
    });
    if (isConfirmed) await signOut();
  }

  return (
    <Button
      variant="tonal"
      icon="log-out-outline"
      label={t('account.signOut')}
      onPress={() => confirmSignOut().catch(showError)}
    />
  );
}
