import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/ui/ListRow';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useIsSuspended } from '../../../hooks/useIsSuspended';
import {
  useDeclineRequest,
  useSetRequestArchived,
  type ContactRequest,
} from '../../../hooks/useRequests';
import { returnToList } from '../../../navigation/requestActions';
import { askConfirmation, showError, showSuccess } from '../../../stores/feedbackStore';
import { isUnanswered } from '../../../utils/requestState';

interface ArchiveRowProps {
  request: ContactRequest;
  /** The screen then stays open after archiving, so that its footer can offer that request. */
  hasNextRequest: boolean;
}

/** Moves a received request between the Inbox and its Archived filter. */
export function ArchiveRow({ request, hasNextRequest }: ArchiveRowProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isSuspended = useIsSuspended();
  const setArchived = useSetRequestArchived(request.id);
  const decline = useDeclineRequest(request.id);
  const { isArchived } = request;

  function restoreRequest(): void {
    setArchived.mutate(false, { onSuccess: () => showSuccess(t('requests.archive.restored')) });
  }

  function archiveRequest(successText: string, onUndo?: () => void): void {
    setArchived.mutate(true, {
      onSuccess: () => {
        showSuccess(successText, onUndo && { label: t('common.undo'), onPress: onUndo });
        if (!hasNextRequest) returnToList('Inbox');
      },
    });
  }

  function declineAndArchive(): void {
    decline.mutate(
      { note: '' },
      {
        onSuccess: () => archiveRequest(t('requests.archive.declined')),
        onError: (error) => showError(error),
      },
    );
  }

  function confirmUnanswered(): Promise<boolean> {
    return askConfirmation({
      title: t('requests.archive.unansweredTitle'),
      message: t('requests.archive.unansweredMessage', { name: request.requester.name }),
      confirmLabel: t('requests.archive.confirm'),
      isDestructive: true,
      alternative: { label: t('requests.archive.decline'), onPress: declineAndArchive },
    });
  }

  async function startArchiving(): Promise<void> {
    const canAnswer = isUnanswered(request) && request.contactState === 'open' && !isSuspended;
    if (canAnswer && !(await confirmUnanswered())) return;
    archiveRequest(t('requests.archive.archived'), restoreRequest);
  }

  return (
    <ListRow
      icon={isArchived ? 'file-tray-outline' : 'archive-outline'}
      tone="neutral"
      title={t(isArchived ? 'requests.archive.restore' : 'requests.archive.action')}
      subtitle={t(isArchived ? 'requests.archive.restoreHint' : 'requests.archive.hint')}
      disabled={!isOnline || setArchived.isPending || decline.isPending}
      onPress={isArchived ? restoreRequest : startArchiving}
    />
  );
}
