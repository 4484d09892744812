import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { postAllFailedMessages } from '../../services/requests/unsentReminder';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

/** Sends the failed messages of every conversation. `count` is from `useRetryableCount`. */
export function SendUnsentRow({ count }: { count: number }): ReactElement | null {
  const { t } = useTranslation();
  if (count === 0) return null;
  return (
    <RowGroup>
      <ListRow
        icon="alert-circle-outline"
        tone="error"
        title={t('conversation.sendAll', { count })}
        actionIcon="send-outline"
        onPress={postAllFailedMessages}
      />
    </RowGroup>
  );
}
