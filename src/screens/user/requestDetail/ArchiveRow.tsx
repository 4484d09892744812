import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/ui/ListRow';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useSetRequestArchived, type ContactRequest } from '../../../hooks/useRequests';
import { returnToList } from '../../../navigation/requestActions';
import { showSuccess } from '../../../stores/feedbackStore';

/** Moves a received request between the Inbox and its Archived filter. */
export function ArchiveRow({ request }: { request: ContactRequest }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const setArchived = useSetRequestArchived(request.id);
  const { isArchived } = request;

  function handleSuccess(result: ContactRequest): void {
    showSuccess(t(result.isArchived ? 'requests.archive.archived' : 'requests.archive.restored'));
    if (result.isArchived) returnToList('Inbox');
  }

  return (
    <ListRow
      icon={isArchived ? 'file-tray-outline' : 'archive-outline'}
      tone="neutral"
      title={t(isArchived ? 'requests.archive.restore' : 'requests.archive.action')}
      subtitle={t(isArchived ? 'requests.archive.restoreHint' : 'requests.archive.hint')}
      disabled={!isOnline || setArchived.isPending}
      onPress={() => setArchived.mutate(!isArchived, { onSuccess: handleSuccess })}
    />
  );
}
