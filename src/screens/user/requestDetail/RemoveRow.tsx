import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/ui/ListRow';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useRemoveRequest, type ContactRequest } from '../../../hooks/useRequests';
import { returnToList } from '../../../navigation/requestActions';
import { askConfirmation, showSuccess } from '../../../stores/feedbackStore';

function describeRemoval({ status, contactState }: ContactRequest, t: TFunction): string {
  const isBlocked = contactState === 'blocked';
  const isFinal = status === 'declined' || status === 'withdrawn';
  const sentences = [
    t('requests.remove.message'),
    t(
      status === 'withdrawn'
        ? 'requests.remove.advocateMayKeepCopy'
        : 'requests.remove.advocateKeepsCopy',
    ),
    !isBlocked && !isFinal && t('requests.remove.mayReturn'),
    isBlocked && t('requests.remove.staysBlocked'),
    t('requests.remove.signOutHint'),
  ];
  return sentences.filter(Boolean).join(' ');
}

/** Takes a sent request off My requests and off the phone. */
export function RemoveRow({ request }: { request: ContactRequest }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const removal = useRemoveRequest(request.id);

  function handleSuccess(): void {
    showSuccess(t('requests.remove.removed'));
    returnToList('MyRequests');
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('requests.remove.title'),
      message: describeRemoval(request, t),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) removal.mutate(undefined, { onSuccess: handleSuccess });
  }

  return (
    <ListRow
      icon="eye-off-outline"
      tone="neutral"
      title={t('requests.remove.action')}
      subtitle={t('requests.remove.hint')}
      disabled={!isOnline || removal.isPending}
      onPress={confirmRemoval}
    />
  );
}
